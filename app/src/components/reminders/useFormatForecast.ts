import type { SupplySummary } from '@/domain/reminders/supplyForecast';
import { formatForecast } from '@/domain/reminders/supplyText';
import { useToday } from '@/stores/clock';
import { useServices } from '@/stores/useServices';

export function useFormatForecast(): (supply: SupplySummary) => string {
  const { dateFormatter } = useServices();
  const today = useToday();
  return (supply) => formatForecast(supply, today, dateFormatter);
}
