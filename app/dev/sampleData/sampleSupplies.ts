import { addDays, toInstant, toLocalDate } from '@/domain/dates/localDate';
import type { Draft } from '@/domain/records/record';
import type { CountEntry } from '@/domain/reminders/supplyEntry';

const COUNT_AGE_DAYS = 10;

/** The doses since these counts leave metformin low, and atorvastatin well stocked. */
export function createSupplyCounts(now: Date): Draft<CountEntry>[] {
  const localDate = addDays(toLocalDate(now), -COUNT_AGE_DAYS);
  const countedAt = toInstant(localDate, '07:00').toISOString();
  return [
    { reminderId: 'sample-metformin', quantity: 30 },
    { reminderId: 'sample-atorvastatin', quantity: 56 },
  ].map((count) => ({
    ...count,
    id: `${count.reminderId}-count-1`,
    kind: 'count',
    unit: 'tablet',
    amountPerDose: 1,
    localDate,
    countedAt,
    createdAt: countedAt,
    takenDoseKeys: [],
  }));
}
