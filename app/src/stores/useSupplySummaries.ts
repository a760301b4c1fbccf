import { useMemo } from 'react';

import { listSupplySummaries, type SupplySummary } from '@/domain/reminders/supplyForecast';

import { useNow } from './clock';
import { useReminderRecords } from './useReminderRecords';
import { useServices } from './useServices';
import { useSnapshot } from './useSnapshot';

/** Returns each tracked supply, the first to run out first. */
export function useSupplySummaries(): SupplySummary[] {
  const records = useReminderRecords();
  const supplyEntries = useSnapshot(useServices().database.supplyEntries);
  const now = useNow();
  return useMemo(
    () => listSupplySummaries({ ...records, supplyEntries }, now),
    [now, records, supplyEntries],
  );
}
