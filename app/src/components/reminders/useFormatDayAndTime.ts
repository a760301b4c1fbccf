import type { DoseSlot } from '@/domain/reminders/adherenceEvent';
import { useToday } from '@/stores/clock';
import { useServices } from '@/stores/useServices';

/** Returns a function that formats a date and time as "Tomorrow, 08:00". */
export function useFormatDayAndTime(): (slot: Pick<DoseSlot, 'localDate' | 'time'>) => string {
  const { formatRelativeDay, formatTime } = useServices().dateFormatter;
  const today = useToday();
  return ({ localDate, time }) => `${formatRelativeDay(localDate, today)}, ${formatTime(time)}`;
}
