import { toInstant, type LocalDate } from '../dates/localDate';

import { createRefillContent } from './notificationContent';
import type { NotificationRequest } from './notificationRequest';
import type { ReminderDetails } from './reminder';
import type { SupplyRecords } from './reminderRecords';
import { listSupplySummaries } from './supplyForecast';

/** Within the opening hours of a pharmacy, and apart from the usual dose times. */
const REFILL_ALERT_TIME = '11:00';

/** The medicines whose warning starts on one date. */
interface RefillAlert {
  at: Date;
  items: ReminderDetails[];
}

/** Returns the alerts after `now`, earliest first. */
export function listRefillAlerts(records: SupplyRecords, now: Date): RefillAlert[] {
  const itemsByDate = new Map<LocalDate, ReminderDetails[]>();
  for (const { forecast, reminder } of listSupplySummaries(records, now)) {
    if (forecast.kind !== 'runsOut') continue;
    const items = itemsByDate.get(forecast.warningDate) ?? [];
    itemsByDate.set(forecast.warningDate, [...items, reminder.current.details]);
  }
  return [...itemsByDate]
    .map(([date, items]) => ({ at: toInstant(date, REFILL_ALERT_TIME), items }))
    .filter(({ at }) => at > now);
}

export function createRefillRequest(
  { at, items }: RefillAlert,
  showsNames: boolean,
): NotificationRequest {
  return {
    ...createRefillContent(items, showsNames),
    id: `refill-at-${at.getTime()}`,
    trigger: { kind: 'date', at: at.toISOString() },
    slots: [],
  };
}
