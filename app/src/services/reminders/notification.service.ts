import { createStore } from 'zustand/vanilla';

import { TEST_NOTIFICATION } from '@/domain/reminders/notificationContent';
import { listReminders } from '@/domain/reminders/reminderQueries';
import type { ReminderSettings } from '@/domain/reminders/reminderSettings';
import type { NotificationPermission } from '@/platform/notifications';
import type { Observable } from '@/storage/observable';

import { createNotificationReconciler } from './notificationReconciler.service';
import type { ReminderDependencies } from './reminderDependencies';

/** The causes of late or failed delivery for an active reminder, most severe first. */
export type NotificationProblem =
  'permissionDenied' | 'permissionUndetermined' | 'schedulingFailed' | 'exactAlarmsUnconfirmed';

interface NotificationStatus {
  /** Null until it is first read. */
  permission: NotificationPermission | null;
  /** The banner to show. Null while no reminder is active. */
  problem: NotificationProblem | null;
  /** The app must be opened before this instant for notifications to stay complete. */
  expiresAt: Date | null;
}

export interface NotificationService {
  status: Observable<NotificationStatus>;
  hasExactAlarmSetting: boolean;
  /** Applies the differences from the plan. Never rejects: a failure appears in `status`. */
  reconcileRequests(): Promise<void>;
  /** Like `reconcileRequests`, and replaces unchanged requests too. It is the retry after a failure. */
  rescheduleAll(): Promise<void>;
  /** Shows the system prompt if the permission is undetermined. Never rejects. */
  requestPermission(): Promise<void>;
  openSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
  setShowsNames(showsNames: boolean): void;
  /** Resolves to false if notifications are not allowed. */
  sendTestNotification(): Promise<boolean>;
}

export function createNotificationService(dependencies: ReminderDependencies): NotificationService {
  const { clock, database, notifications } = dependencies;
  const { hasExactAlarmSetting } = notifications;
  const reconciler = createNotificationReconciler(dependencies);
  const statusStore = createStore<NotificationStatus>(() => ({
    permission: null,
    problem: null,
    expiresAt: null,
  }));
  let lastRun = Promise.resolve();
  let isRunQueued = false;
  let shouldRescheduleAll = false;

  function findProblem(
    permission: NotificationPermission,
    hasFailed: boolean,
  ): NotificationProblem | null {
    const reminders = listReminders(database, clock.getNow());
    if (!reminders.some(({ state }) => state === 'active')) return null;
    if (permission === 'denied') return 'permissionDenied';
    if (permission === 'undetermined') return 'permissionUndetermined';
    if (hasFailed) return 'schedulingFailed';
    const { hasOpenedExactAlarmSettings } = database.reminderSettings.getSnapshot();
    return hasExactAlarmSetting && !hasOpenedExactAlarmSettings ? 'exactAlarmsUnconfirmed' : null;
  }

  async function runReconciliation(): Promise<void> {
    const reschedulesAll = shouldRescheduleAll;
    isRunQueued = false;
    shouldRescheduleAll = false;
    try {
      // Requests are scheduled without permission too, so they fire as soon as it is granted.
      const { hasFailed, hasSkippedRequests, expiresAt } = await reconciler.applyPlan({
        reschedulesAll,
      });
      const permission = await notifications.getPermission();
      statusStore.setState({ permission, expiresAt, problem: findProblem(permission, hasFailed) });
      shouldRescheduleAll ||= hasFailed || hasSkippedRequests;
    } catch {
      statusStore.setState({ problem: 'schedulingFailed' });
      shouldRescheduleAll = true;
    }
  }

  /** Runs are serialized, and all calls made before a run starts share it. */
  function reconcileRequests(): Promise<void> {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(runReconciliation);
    }
    return lastRun;
  }

  function rescheduleAll(): Promise<void> {
    shouldRescheduleAll = true;
    return reconcileRequests();
  }

  async function requestPermission(): Promise<void> {
    try {
      if ((await notifications.getPermission()) !== 'undetermined') {
        return await reconcileRequests();
      }
      await notifications.requestPermission();
      await rescheduleAll();
    } catch {
      statusStore.setState({ problem: 'schedulingFailed' });
    }
  }

  function updateSettings(changes: Partial<ReminderSettings>): void {
    database.reminderSettings.setValue({ ...database.reminderSettings.getSnapshot(), ...changes });
  }

  return {
    status: { getSnapshot: statusStore.getState, subscribe: statusStore.subscribe },
    hasExactAlarmSetting,
    reconcileRequests,
    rescheduleAll,
    requestPermission,
    openSettings: () => notifications.openSettings(),
    setShowsNames: (showsNames) => updateSettings({ showsNames }),

    async openExactAlarmSettings() {
      await notifications.openExactAlarmSettings();
      updateSettings({ hasOpenedExactAlarmSettings: true });
      await rescheduleAll();
    },

    async sendTestNotification() {
      await requestPermission();
      if ((await notifications.getPermission()) !== 'granted') return false;
      await notifications.schedule(TEST_NOTIFICATION);
      return true;
    },
  };
}
