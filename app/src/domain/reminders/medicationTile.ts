import { toLocalDate, type LocalDate } from '../dates/localDate';

import { isDoseDue, isDoseRecorded, isMedicationDose, type Dose } from './dose';
import { listDosesOnDate, listTodayDoses } from './doseQueries';
import type { ReminderRecords } from './reminderRecords';

export interface MedicationTile {
  /** The rows of the checklist. */
  doses: Dose[];
  /** The dose that a press records: today's only due dose, or an earlier day's only dose. */
  targetDose: Dose | undefined;
  /** Both counts cover the doses dated on the tile's day, as in "1 of 2 taken". */
  takenCount: number;
  scheduledCount: number;
}

function findTargetDose(candidates: Dose[]): Dose | undefined {
  return candidates.length === 1 ? candidates.find((dose) => !isDoseRecorded(dose)) : undefined;
}

export function getMedicationTile(
  records: ReminderRecords,
  date: LocalDate,
  now: Date,
): MedicationTile {
  const isToday = date === toLocalDate(now);
  const allDoses = isToday ? listTodayDoses(records, now) : listDosesOnDate(records, date, now);
  const doses = allDoses.filter(isMedicationDose);
  const dayDoses = doses.filter(({ localDate }) => localDate === date);
  return {
    doses,
    targetDose: findTargetDose(isToday ? doses.filter(isDoseDue) : doses),
    takenCount: dayDoses.filter(({ status }) => status === 'taken').length,
    scheduledCount: dayDoses.length,
  };
}
