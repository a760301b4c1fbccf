import { useMemo } from 'react';

import type { LocalDate } from '@/domain/dates/localDate';
import { getMedicationTile, type MedicationTile } from '@/domain/reminders/medicationTile';
import { useNow } from '@/stores/clock';
import { useReminderRecords } from '@/stores/useReminderRecords';

export function useMedicationTile(date: LocalDate): MedicationTile {
  const records = useReminderRecords();
  const now = useNow();
  return useMemo(() => getMedicationTile(records, date, now), [date, now, records]);
}
