import { useMemo } from 'react';

import { calculateRecentAdherence, type Adherence } from '@/domain/reminders/adherence';
import { useNow } from '@/stores/clock';
import { useReminderRecords } from '@/stores/useReminderRecords';

export function useRecentAdherence(dayCount: number): Adherence {
  const records = useReminderRecords();
  const now = useNow();
  return useMemo(() => calculateRecentAdherence(records, dayCount, now), [dayCount, now, records]);
}
