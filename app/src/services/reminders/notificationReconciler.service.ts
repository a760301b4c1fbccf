import { getWeekday } from '@/domain/dates/localDate';
import { isDoseRecorded } from '@/domain/reminders/dose';
import { listNotificationDoses } from '@/domain/reminders/notificationDoses';
import { planNotifications } from '@/domain/reminders/notificationPlan';
import {
  serializeRequest,
  type DeliveredNotification,
  type NotificationRequest,
} from '@/domain/reminders/notificationRequest';

import type { ReminderDependencies } from './reminderDependencies';

/** iOS truncates a date to whole seconds, and rejects one that has passed. */
const IMMINENT_TRIGGER_MILLISECONDS = 1000;

interface ReconciliationResult {
  hasFailed: boolean;
  /** Whether `reschedulesAll` skipped a repeating request, which a later call must replace. */
  hasSkippedRequests: boolean;
  expiresAt: Date | null;
}

interface NotificationReconciler {
  /**
   * Makes the system's requests match the plan. Calls must not overlap. `reschedulesAll` also
   * replaces unchanged requests: Android lists a request even after its alarm was cancelled.
   */
  applyPlan(options: { reschedulesAll: boolean }): Promise<ReconciliationResult>;
}

export function createNotificationReconciler({
  clock,
  database,
  notifications,
}: ReminderDependencies): NotificationReconciler {
  /** An inexact Android alarm can be pending after its time. It must still fire for an open dose. */
  function isDatedRequestOverdue(request: NotificationRequest, now: Date): boolean {
    if (request.trigger.kind !== 'date') return false;
    const deliveredAt = new Date(request.trigger.at);
    return (
      deliveredAt <= now &&
      listNotificationDoses(database, { request, deliveredAt }, now).some(
        (dose) => !isDoseRecorded(dose) && dose.status !== 'missed',
      )
    );
  }

  /** Replacing a repeating request moves its alarm to the next occurrence, even if it has not fired. */
  function isRepeatingRequestOverdue(
    request: NotificationRequest,
    deliveredNotifications: DeliveredNotification[],
    now: Date,
  ): boolean {
    const { id, trigger } = request;
    if (trigger.kind !== 'daily' && trigger.kind !== 'weekly') return false;
    const deliveries = deliveredNotifications.filter((delivery) => delivery.request.id === id);
    return listNotificationDoses(database, { request, deliveredAt: now }, now).some(
      ({ status, localDate, dueAt }) =>
        status === 'due' &&
        (trigger.kind === 'daily' || trigger.weekday === getWeekday(localDate)) &&
        !deliveries.some(({ deliveredAt }) => deliveredAt >= dueAt),
    );
  }

  async function scheduleRequest(request: NotificationRequest): Promise<void> {
    try {
      await notifications.schedule(request);
    } catch (error) {
      const { trigger } = request;
      const imminentTime = clock.getNow().getTime() + IMMINENT_TRIGGER_MILLISECONDS;
      if (trigger.kind !== 'date' || Date.parse(trigger.at) > imminentTime) throw error;
      await notifications.schedule({ ...request, trigger: { kind: 'immediate' } });
    }
  }

  /** A notification left on screen for a recorded or removed dose would suggest an extra dose. */
  async function dismissObsoleteNotifications(): Promise<void> {
    for (const notification of await notifications.listDelivered()) {
      const { id, slots } = notification.request;
      const doses = listNotificationDoses(database, notification, clock.getNow());
      if (slots.length > 0 && doses.every(isDoseRecorded)) await notifications.dismiss(id);
    }
  }

  return {
    async applyPlan({ reschedulesAll }) {
      const scheduledRequests = await notifications.listScheduled();
      const deliveredNotifications = await notifications.listDelivered();
      const now = clock.getNow();
      const { showsNames } = database.reminderSettings.getSnapshot();
      const { requests, expiresAt } = planNotifications(database, { now, showsNames });

      const plannedIds = new Set(requests.map(({ id }) => id));
      const retainedRequests = scheduledRequests.filter(
        (request) =>
          !reschedulesAll || isRepeatingRequestOverdue(request, deliveredNotifications, now),
      );
      const retainedTexts = new Set(retainedRequests.map(serializeRequest));
      const obsoleteRequests = scheduledRequests.filter(
        (request) => !plannedIds.has(request.id) && !isDatedRequestOverdue(request, now),
      );
      const newRequests = requests.filter(
        (request) => !retainedTexts.has(serializeRequest(request)),
      );

      // Cancelling first keeps the count within the system's limit. One failure stops no other call.
      const results = [
        ...(await Promise.allSettled(obsoleteRequests.map(({ id }) => notifications.cancel(id)))),
        ...(await Promise.allSettled(newRequests.map(scheduleRequest))),
      ];
      await dismissObsoleteNotifications();
      return {
        hasFailed: results.some(({ status }) => status === 'rejected'),
        hasSkippedRequests: reschedulesAll && newRequests.length < requests.length,
        expiresAt,
      };
    },
  };
}
