import { getTrailingRange, toLocalDate, type DateRange, type LocalDate } from '../dates/localDate';
import { groupItems } from '../lists/groupItems';

import { isMedicationDose, type Dose } from './dose';
import { listDoses } from './doseQueries';
import type { ReminderDetails } from './reminder';
import type { ReminderRecords } from './reminderRecords';

export interface AdherenceSummary {
  takenCount: number;
  skippedCount: number;
  missedCount: number;
  /** Taken, skipped and missed. A dose that is still open is not counted. */
  totalCount: number;
  /** A whole number, or null when `totalCount` is 0. */
  percentage: number | null;
}

interface MedicineAdherence extends AdherenceSummary {
  reminderId: string;
  /** Those of the medicine's last dose in the period. */
  details: ReminderDetails;
}

interface DayAdherence extends AdherenceSummary {
  localDate: LocalDate;
  doses: Dose[];
}

export interface Adherence {
  overall: AdherenceSummary;
  medicines: MedicineAdherence[];
  /** The days that have a medication dose, oldest first. */
  days: DayAdherence[];
}

/** Rounding never yields 100 when a dose was not taken, or 0 when one was. */
function calculatePercentage(takenCount: number, totalCount: number): number | null {
  if (totalCount === 0) return null;
  const minimum = takenCount > 0 ? 1 : 0;
  const maximum = takenCount < totalCount ? 99 : 100;
  return Math.min(maximum, Math.max(minimum, Math.round((takenCount * 100) / totalCount)));
}

function summarizeDoses(doses: Dose[]): AdherenceSummary {
  const takenCount = doses.filter(({ status }) => status === 'taken').length;
  const skippedCount = doses.filter(({ status }) => status === 'skipped').length;
  const missedCount = doses.filter(({ status }) => status === 'missed').length;
  const totalCount = takenCount + skippedCount + missedCount;
  const percentage = calculatePercentage(takenCount, totalCount);
  return { takenCount, skippedCount, missedCount, totalCount, percentage };
}

/** Covers the medication doses of `allDoses`, which must be ordered earliest first. */
export function summarizeAdherence(allDoses: Dose[]): Adherence {
  const doses = allDoses.filter(isMedicationDose);
  return {
    overall: summarizeDoses(doses),
    medicines: [...groupItems(doses, (dose) => dose.reminderId)].flatMap(([reminderId, group]) => {
      const details = group.at(-1)?.version.details;
      return details ? { reminderId, details, ...summarizeDoses(group) } : [];
    }),
    days: [...groupItems(doses, (dose) => dose.localDate)].map(([localDate, group]) => ({
      localDate,
      doses: group,
      ...summarizeDoses(group),
    })),
  };
}

/** Covers medication reminders only, and reads only the events of `range`. */
export function calculateAdherence(
  records: ReminderRecords,
  range: DateRange,
  now: Date,
): Adherence {
  return summarizeAdherence(listDoses(records, range, now));
}

/** Returns the adherence of the `dayCount` days that end today. */
export function calculateRecentAdherence(
  records: ReminderRecords,
  dayCount: number,
  now: Date,
): Adherence {
  return calculateAdherence(records, getTrailingRange(toLocalDate(now), dayCount), now);
}

/** `pending`: no dose is skipped or missed, and at least one is still open. */
export type DayStatus = 'allTaken' | 'someTaken' | 'noneTaken' | 'pending';

export function getDayStatus({ doses, takenCount, totalCount }: DayAdherence): DayStatus {
  if (takenCount === doses.length) return 'allTaken';
  if (takenCount === totalCount) return 'pending';
  return takenCount > 0 ? 'someTaken' : 'noneTaken';
}
