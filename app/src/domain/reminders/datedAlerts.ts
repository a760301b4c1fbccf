import { addDays, toInstant, type LocalTime } from '../dates/localDate';

import { isDoseMissed, isDoseRecorded, isMedicationDose, type Dose } from './dose';
import { createDayBeforeContent, createDueContent } from './notificationContent';
import type { NotificationRequest } from './notificationRequest';
import { hasDayBeforeAlert } from './reminder';

/** The doses that one dated request announces. */
export interface DatedAlert {
  purpose: 'dose' | 'task' | 'day-before';
  at: Date;
  doses: Dose[];
}

/** Returns the alerts after `now` for the doses of one reminder, except those that repeat. */
export function listDatedAlerts(
  doses: Dose[],
  { repeatingTimes, now }: { repeatingTimes: LocalTime[]; now: Date },
): DatedAlert[] {
  const alerts: DatedAlert[] = [];
  let previousDate: string | undefined;
  for (const dose of doses) {
    if (isDoseRecorded(dose)) continue;
    const purpose = isMedicationDose(dose) ? 'dose' : 'task';
    if (dose.snoozedUntil) alerts.push({ purpose, at: dose.snoozedUntil, doses: [dose] });
    if (!repeatingTimes.includes(dose.time)) {
      alerts.push({ purpose, at: dose.dueAt, doses: [dose] });
    }
    if (hasDayBeforeAlert(dose.version.details) && dose.localDate !== previousDate) {
      const at = toInstant(addDays(dose.localDate, -1), dose.time);
      alerts.push({ purpose: 'day-before', at, doses: [dose] });
    }
    previousDate = dose.localDate;
  }
  return alerts.filter(({ at }) => at.getTime() > now.getTime());
}

function getAlertId({ purpose, at }: DatedAlert): string {
  return `${purpose}-at-${at.getTime()}`;
}

/** Combines the alerts that have the same purpose and instant. Returns them earliest first. */
export function mergeAlerts(alerts: DatedAlert[]): DatedAlert[] {
  const alertsById = new Map<string, DatedAlert>();
  for (const alert of alerts) {
    const id = getAlertId(alert);
    alertsById.set(id, { ...alert, doses: [...(alertsById.get(id)?.doses ?? []), ...alert.doses] });
  }
  return [...alertsById.values()].sort((first, second) => first.at.getTime() - second.at.getTime());
}

export function createDatedRequest(alert: DatedAlert, showsNames: boolean): NotificationRequest {
  const { purpose, at, doses } = alert;
  const items = doses.map(({ version }) => version.details);
  const createContent = purpose === 'day-before' ? createDayBeforeContent : createDueContent;
  const content = createContent(items, showsNames);
  // A snooze can end after its dose is missed, when the buttons would record nothing.
  const isStale = doses.every(({ dueAt }) => isDoseMissed(dueAt, at));
  return {
    ...content,
    id: getAlertId(alert),
    categoryId: isStale ? null : content.categoryId,
    trigger: { kind: 'date', at: at.toISOString() },
    slots: doses.map(({ reminderId, localDate, time }) => ({ reminderId, localDate, time })),
  };
}
