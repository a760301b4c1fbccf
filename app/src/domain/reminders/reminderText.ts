import type { DateFormatter } from '../dates/dateFormatter';
import { formatCount } from '../text/formatCount';

import type { AdherenceSummary } from './adherence';
import { isDosePending, isMedicationDose, isMissedMedication, type Dose } from './dose';
import type { ReminderDetails } from './reminder';
import type { Schedule } from './schedule';

const NO_DOSES_TEXT = 'No doses yet';

/** Returns the weekdays in display order. 0 is Sunday. */
export function listWeekdays(firstWeekday: number): number[] {
  return Array.from({ length: 7 }, (_, index) => (firstWeekday + index) % 7);
}

/** Formats "Every day", "Every Mon, Thu", "Every 3 days" or "Once". */
export function formatRepetition(
  { kind, days = [], intervalDays = 1 }: Schedule,
  dateFormatter: DateFormatter,
  firstWeekday: number,
): string {
  switch (kind) {
    case 'daily':
      return 'Every day';
    case 'weekly': {
      const width = days.length === 1 ? 'long' : 'short';
      const weekdays = listWeekdays(firstWeekday).filter((weekday) => days.includes(weekday));
      return `Every ${weekdays.map((weekday) => dateFormatter.formatWeekday(weekday, width)).join(', ')}`;
    }
    case 'interval':
      return `Every ${formatCount(intervalDays, 'day')}`;
    case 'once':
      return 'Once';
  }
}

/** Formats " (still 20 mg)" if `nextDose` keeps an amount that `details` has replaced, otherwise "". */
export function formatRetainedAmount(nextDose: Dose, details: ReminderDetails): string {
  const { dose } = nextDose.version.details;
  return dose === null || dose === details.dose ? '' : ` (still ${dose})`;
}

/** Splits "8:00 AM" into "8:00" and "AM". Text without a match is returned whole as `digits`. */
export function splitDayPeriod(timeText: string): { digits: string; dayPeriod: string } {
  const digits = /\d+[:.]\d+/.exec(timeText)?.[0] ?? timeText;
  return { digits, dayPeriod: timeText.replace(digits, '').trim() };
}

export function formatPercentage({ percentage }: Pick<AdherenceSummary, 'percentage'>): string {
  return percentage === null ? NO_DOSES_TEXT : `${percentage}%`;
}

/** Formats "13 of 14 doses taken". */
export function formatTakenCount({ takenCount, totalCount }: AdherenceSummary): string {
  if (totalCount === 0) return NO_DOSES_TEXT;
  return `${takenCount} of ${formatCount(totalCount, 'dose')} taken`;
}

/** Formats "2 doses left today", or "1 dose missed today" when none is left. */
export function formatDayCaption(todayDoses: Dose[]): string {
  const medicationDoses = todayDoses.filter(isMedicationDose);
  if (medicationDoses.length === 0) return 'Your schedule';
  const pendingCount = medicationDoses.filter(isDosePending).length;
  if (pendingCount > 0) return `${formatCount(pendingCount, 'dose')} left today`;
  const missedCount = medicationDoses.filter(isMissedMedication).length;
  return missedCount > 0
    ? `${formatCount(missedCount, 'dose')} missed today`
    : 'No doses left today';
}
