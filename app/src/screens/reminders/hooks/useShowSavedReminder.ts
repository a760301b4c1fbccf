import { useShowToast } from '@/components/feedback/useShowToast';
import { useFormatDayAndTime } from '@/components/reminders/useFormatDayAndTime';
import type { SavedReminder } from '@/services/reminders/reminder.service';

/** Returns a function that confirms a write, such as "Saved", and says when the reminder is next due. */
export function useShowSavedReminder(): (confirmation: string, reminder: SavedReminder) => void {
  const showToast = useShowToast();
  const formatDayAndTime = useFormatDayAndTime();

  return (confirmation, { isDeferred, nextDose }) => {
    const sentences = [confirmation];
    if (isDeferred) sentences.push('The change starts tomorrow');
    if (nextDose) sentences.push(`Next: ${formatDayAndTime(nextDose)}`);
    showToast(sentences.join('. '));
  };
}
