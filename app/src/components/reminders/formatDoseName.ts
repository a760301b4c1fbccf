import { formatReminderName, type ReminderDetails } from '@/domain/reminders/reminder';

/** Returns "Metformin 500 mg" with a no-break space after each number, so that "500 mg" never wraps. */
export function formatDoseName(details: ReminderDetails): string {
  return formatReminderName(details).replace(/(\d) /g, '$1\u00a0');
}
