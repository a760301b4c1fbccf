import { createStore } from 'zustand/vanilla';

import { isDoseRecorded } from '@/domain/reminders/dose';
import { NOT_RECORDED_NOTIFICATION } from '@/domain/reminders/notificationContent';
import { listNotificationDoses } from '@/domain/reminders/notificationDoses';
import type {
  DeliveredNotification,
  NotificationAction,
} from '@/domain/reminders/notificationRequest';
import type { NotificationResponse } from '@/platform/notifications';
import type { Observable } from '@/storage/observable';

import type { DoseService } from './dose.service';
import type { NotificationService } from './notification.service';
import type { ReminderDependencies } from './reminderDependencies';

const MAX_HANDLED_RESPONSE_KEYS = 20;

export interface NotificationResponseService {
  /** True from a press that opened the app until `acknowledgeOpen`. The UI then shows Reminders. */
  wasOpened: Observable<boolean>;
  acknowledgeOpen(): void;
  /** Opens the store itself, so a background task can call it before `start`. Never rejects. */
  handleResponse(response: NotificationResponse): Promise<void>;
}

export function createNotificationResponseService(
  { clock, connection, database, notifications }: ReminderDependencies,
  services: { doses: DoseService; notifications: NotificationService },
): NotificationResponseService {
  const openStore = createStore<boolean>(() => false);

  /** Returns false if the log does not show what the user pressed, for any of the doses. */
  function applyAction(notification: DeliveredNotification, action: NotificationAction): boolean {
    const doses = listNotificationDoses(database, notification, clock.getNow());
    const results = doses.map((dose) => {
      if (isDoseRecorded(dose)) return action === 'snoozed' || dose.status === action;
      if (dose.status === 'missed') return false;
      if (action === 'snoozed') return services.doses.snoozeDose(dose) !== null;
      return services.doses.recordDose(dose, action) !== null;
    });
    return results.length > 0 && results.every(Boolean);
  }

  /** Is synchronous, so two reports of one response cannot both pass the duplicate check. */
  function recordResponse(response: NotificationResponse): boolean {
    const { request, deliveredAt, action } = response;
    const key = `${request.id}/${deliveredAt.getTime()}/${action}`;
    const handledKeys = database.handledResponseKeys.getSnapshot();
    if (handledKeys.includes(key)) return true;

    if (response.opensApp) openStore.setState(true);
    const isRecorded = action === 'open' || applyAction(response, action);
    database.handledResponseKeys.setValue([...handledKeys, key].slice(-MAX_HANDLED_RESPONSE_KEYS));
    return isRecorded;
  }

  async function reportNotRecorded(): Promise<void> {
    await Promise.allSettled([notifications.schedule(NOT_RECORDED_NOTIFICATION)]);
  }

  /** Android leaves a notification on screen after a button press. A later one can share its id. */
  async function dismissNotification({
    request,
    deliveredAt,
  }: NotificationResponse): Promise<void> {
    const isOnScreen = (await notifications.listDelivered()).some(
      (notification) =>
        notification.request.id === request.id && notification.deliveredAt <= deliveredAt,
    );
    if (isOnScreen) await notifications.dismiss(request.id);
  }

  return {
    wasOpened: { getSnapshot: openStore.getState, subscribe: openStore.subscribe },
    acknowledgeOpen: () => openStore.setState(false),

    async handleResponse(response) {
      try {
        await connection.open();
        if (!recordResponse(response)) await reportNotRecorded();
      } catch {
        // The notification stays on screen, so that its button can be pressed again.
        if (response.action !== 'open') await reportNotRecorded();
        return;
      }
      await Promise.allSettled([
        dismissNotification(response),
        services.notifications.reconcileRequests(),
      ]);
    },
  };
}
