import { createDoseService, type DoseService } from './dose.service';
import { createDoseActionLogService } from './doseActionLogs.service';
import { createNotificationService, type NotificationService } from './notification.service';
import {
  createNotificationResponseService,
  type NotificationResponseService,
} from './notificationResponse.service';
import { createReminderService, type ReminderService } from './reminder.service';
import type { ReminderDependencies } from './reminderDependencies';
import { createSupplyService, type SupplyService } from './supply.service';
import { createTimeZoneNoticeService, type TimeZoneNoticeService } from './timeZoneNotice.service';

export interface ReminderServices {
  doses: DoseService;
  notifications: NotificationService;
  responses: NotificationResponseService;
  schedules: ReminderService;
  supplies: SupplyService;
  timeZoneNotice: TimeZoneNoticeService;
  /** Requires an open store. Resolves after the first reconciliation. Listeners are added once. */
  start(): Promise<void>;
}

export function createReminderServices(dependencies: ReminderDependencies): ReminderServices {
  const { appLifecycle, database } = dependencies;
  const doseActionLogs = createDoseActionLogService(dependencies);
  const doses = createDoseService(dependencies, doseActionLogs);
  const notifications = createNotificationService(dependencies);
  const responses = createNotificationResponseService(dependencies, { doses, notifications });
  const schedules = createReminderService(dependencies, notifications);
  const supplies = createSupplyService(dependencies);
  const timeZoneNotice = createTimeZoneNoticeService(dependencies);
  let hasListeners = false;

  async function refreshState(): Promise<void> {
    // Queued first, so that a storage failure below cannot prevent it.
    const reconciliation = notifications.rescheduleAll();
    doseActionLogs.completePendingWrite();
    timeZoneNotice.checkTimeZone();
    supplies.updateCheckpoints();
    await reconciliation;
  }

  function addListeners(): void {
    // Observing the data covers every writer: the services, a restore and an erase.
    const { reminderVersions, adherenceEvents, reminderSettings, supplyEntries } = database;
    for (const source of [reminderVersions, adherenceEvents, reminderSettings, supplyEntries]) {
      source.subscribe(() => void notifications.reconcileRequests());
    }
    appLifecycle.addForegroundListener(() => void refreshState());
    dependencies.notifications.addResponseListener(responses.handleResponse);
  }

  return {
    doses,
    notifications,
    responses,
    schedules,
    supplies,
    timeZoneNotice,

    start() {
      if (!hasListeners) addListeners();
      hasListeners = true;
      return refreshState();
    },
  };
}
