import { useMemo } from 'react';

import { listSupplySummaries, type SupplySummary } from '@/domain/reminders/supplyForecast';

import { useNow } from './clock';
import { useReminderRecords } from './useReminderRecords';
import { useServices } from './useServices';
import { useSnapshot } from './useSnapshot';

/** Returns each tracked supply, the first to run out first. */
export function useSupplySummaries(): SupplySummary[] {
  const records = useReminderRecords();
  const { database } = useServices();
  // A checkpoint changes no result, so it needs no subscription.
  const { supplyCheckpoints } = database;
  const supplyEntries = useSnapshot(database.supplyEntries);
  const now = useNow();
  return useMemo(
    () => listSupplySummaries({ ...records, supplyCheckpoints, supplyEntries }, now),
    [now, records, supplyCheckpoints, supplyEntries],
  );
}
