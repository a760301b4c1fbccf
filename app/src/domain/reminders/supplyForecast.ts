import { addDays, toLocalDate, type LocalDate } from '../dates/localDate';
import { compareIsoStrings } from '../records/record';

import { isDosePending } from './dose';
import { createUpcomingDoseReader, type DoseReader } from './doseQueries';
import type { SupplyRecords } from './reminderRecords';
import { findNextSlotDate } from './scheduledSlots';
import { listSupplies, type Supply } from './supply';

const WARNING_DAY_COUNT = 7;
const FORECAST_DAY_COUNT = 366;

export type SupplyForecast =
  /** `date` is that of the first dose that the supply does not cover. */
  | { kind: 'runsOut'; date: LocalDate; warningDate: LocalDate }
  | { kind: 'paused' | 'coversCourse' | 'exceedsYear' };

export interface SupplySummary extends Supply {
  forecast: SupplyForecast;
  /** True from WARNING_DAY_COUNT days before the supply runs out. */
  isLow: boolean;
}

/** Assumes that every pending dose will be taken. */
function forecastSupply(
  { reminder, remainingQuantity, amountPerDose }: Supply,
  readDoses: DoseReader,
  today: LocalDate,
): SupplyForecast {
  if (reminder.current.state === 'paused') return { kind: 'paused' };
  const lastDate = addDays(today, FORECAST_DAY_COUNT);
  let quantity = remainingQuantity;
  let date = findNextSlotDate(reminder, addDays(today, -1));

  while (date !== undefined) {
    quantity -= readDoses(reminder, date).filter(isDosePending).length * amountPerDose;
    if (quantity < 0) {
      return { kind: 'runsOut', date, warningDate: addDays(date, -WARNING_DAY_COUNT) };
    }
    if (date > lastDate) return { kind: 'exceedsYear' };
    date = findNextSlotDate(reminder, addDays(date, 1));
  }
  return { kind: 'coversCourse' };
}

function compareByRunOutDate(
  { forecast: first }: SupplySummary,
  { forecast: second }: SupplySummary,
): number {
  if (first.kind === 'runsOut' && second.kind === 'runsOut') {
    return compareIsoStrings(first.date, second.date);
  }
  return Number(second.kind === 'runsOut') - Number(first.kind === 'runsOut');
}

/** Returns each tracked supply with its forecast, the first to run out first. */
export function listSupplySummaries(records: SupplyRecords, now: Date): SupplySummary[] {
  const today = toLocalDate(now);
  const readDoses = createUpcomingDoseReader(records, now);
  return listSupplies(records, now)
    .map((supply) => {
      const forecast = forecastSupply(supply, readDoses, today);
      const isLow = forecast.kind === 'runsOut' && forecast.warningDate <= today;
      return { ...supply, forecast, isLow };
    })
    .sort(compareByRunOutDate);
}
