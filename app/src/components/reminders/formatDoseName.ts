import { formatReminderName, type ReminderDetails } from '@/domain/reminders/reminder';
import { preventBreaksAfterNumbers } from '@/domain/text/preventBreaksAfterNumbers';

/** Returns "Metformin 500 mg" for a row, where it can wrap. */
export function formatDoseName(details: ReminderDetails): string {
  return preventBreaksAfterNumbers(formatReminderName(details));
}
