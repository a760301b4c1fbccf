import type { DateFormatter } from '../dates/dateFormatter';
import { countDaysBetween, type LocalDate } from '../dates/localDate';
import { formatCount } from '../text/formatCount';

import type { Supply } from './supply';
import type { SupplyUnit } from './supplyEntry';
import type { SupplyForecast } from './supplyForecast';

export const SUPPLY_UNIT_NAMES: Record<
  SupplyUnit,
  { label: string; singular: string; plural: string }
> = {
  tablet: { label: 'Tablets', singular: 'tablet', plural: 'tablets' },
  capsule: { label: 'Capsules', singular: 'capsule', plural: 'capsules' },
  millilitre: { label: 'ml', singular: 'ml', plural: 'ml' },
  sachet: { label: 'Sachets', singular: 'sachet', plural: 'sachets' },
  dose: { label: 'Doses', singular: 'dose', plural: 'doses' },
};

/** Formats "1 tablet" or "8.5 tablets". */
export function formatSupplyQuantity(quantity: number, unit: SupplyUnit): string {
  const { singular, plural } = SUPPLY_UNIT_NAMES[unit];
  return formatCount(quantity, singular, plural);
}

/** Formats "9 tablets left" or "None left". */
export function formatRemainder({ remainingQuantity, unit }: Supply): string {
  if (remainingQuantity === 0) return 'None left';
  return `${formatSupplyQuantity(remainingQuantity, unit)} left`;
}

function formatRunOutDay(date: LocalDate, today: LocalDate, dateFormatter: DateFormatter): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount <= 0) return 'today';
  return dayCount === 1 ? 'tomorrow' : dateFormatter.formatRelativeDay(date, today);
}

/** Formats "Runs out Tue 19 Jan", or the reason that the supply has no such date. */
export function formatForecast(
  { forecast, remainingQuantity }: { forecast: SupplyForecast; remainingQuantity: number },
  today: LocalDate,
  dateFormatter: DateFormatter,
): string {
  switch (forecast.kind) {
    case 'runsOut': {
      const day = formatRunOutDay(forecast.date, today, dateFormatter);
      return remainingQuantity === 0 ? `Next needed ${day}` : `Runs out ${day}`;
    }
    case 'paused':
      return 'Reminder paused';
    case 'coversCourse':
      return 'No refill needed for this course';
    case 'exceedsYear':
      return 'Enough for over a year';
  }
}
