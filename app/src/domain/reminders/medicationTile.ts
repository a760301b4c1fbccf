import { toLocalDate } from '../dates/localDate';

import { isDoseDue, isMedicationDose, type Dose } from './dose';
import { listTodayDoses } from './doseQueries';
import type { ReminderRecords } from './reminderRecords';

export interface MedicationTile {
  /** The rows of the checklist. */
  doses: Dose[];
  dueDoses: Dose[];
  /** Both counts cover the doses dated today, as in "1 of 2 taken". */
  takenCount: number;
  scheduledCount: number;
}

export function getMedicationTile(records: ReminderRecords, now: Date): MedicationTile {
  const today = toLocalDate(now);
  const doses = listTodayDoses(records, now).filter(isMedicationDose);
  const todayDoses = doses.filter(({ localDate }) => localDate === today);
  return {
    doses,
    dueDoses: doses.filter(isDoseDue),
    takenCount: todayDoses.filter(({ status }) => status === 'taken').length,
    scheduledCount: todayDoses.length,
  };
}
