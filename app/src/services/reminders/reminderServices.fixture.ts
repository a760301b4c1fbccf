import { setImmediate as flushPromises } from 'node:timers/promises';
import type { FakeAdapters } from '@dev/fakes/createFakeAdapters';
import type { FakeNotifications } from '@dev/fakes/fakeNotifications';
import { createTestAdapters, type TestAdapterOptions } from '@dev/testing/createTestAdapters';

import { toLocalDate, toLocalTime } from '@/domain/dates/localDate';
import type { ReminderDetails } from '@/domain/reminders/reminder';
import { createDetails } from '@/domain/reminders/reminders.fixture';
import type { NotificationResponse } from '@/platform/notifications';
import { createDatabase, type Database } from '@/storage/database';
import { createStoreConnection, type StoreConnection } from '@/storage/storeConnection';

import { createReminderServices, type ReminderServices } from './createReminderServices';
import type { NotificationProblem } from './notification.service';

interface ReminderAppOptions extends TestAdapterOptions {
  hasExactAlarmSetting?: boolean;
}

interface ReminderApp extends ReminderServices {
  adapters: FakeAdapters;
  connection: StoreConnection;
  database: Database;
  /** The operating system's side of notifications. */
  system: FakeNotifications;
  /** `now` is a local date and time, such as "2027-06-07T09:00". */
  setNow(now: string): void;
  listTrayTitles(): string[];
  pressLatest(action: NotificationResponse['action']): Promise<NotificationResponse>;
  getProblem(): NotificationProblem | null;
  /** Returns the reminder's id. The default is daily at 08:00. */
  addReminder(details?: ReminderDetails): Promise<string>;
  /** Moves the clock, and returns the local delivery times in the tray, newest first. */
  advanceClockTo(now: string): Promise<string[]>;
  emitForeground(): Promise<void>;
}

/**
 * Creates the services as a headless launch does: the store is closed and nothing is started.
 * The default time is Monday 7 June 2027 at 07:00.
 */
export function createReminderApp({
  hasExactAlarmSetting = false,
  ...options
}: ReminderAppOptions = {}): ReminderApp {
  const adapters = createTestAdapters({ now: '2027-06-07T07:00', ...options });
  const connection = createStoreConnection(adapters);
  const database = createDatabase(connection);
  const system = { ...adapters.notifications, hasExactAlarmSetting };
  const services = createReminderServices({
    ...adapters,
    connection,
    database,
    notifications: system,
  });

  return {
    ...services,
    adapters,
    connection,
    database,
    system,
    setNow: (now) => adapters.clock.setNow(new Date(now)),
    listTrayTitles: () => system.deliverDue().map(({ request }) => request.title),
    pressLatest: (action) => system.press(system.deliverDue()[0]?.request.id ?? '', action),
    getProblem: () => services.notifications.status.getSnapshot().problem,
    async addReminder(details = createDetails()) {
      const { id } = services.schedules.createReminder(details);
      await flushPromises();
      return id;
    },
    async advanceClockTo(now) {
      await flushPromises();
      adapters.clock.setNow(new Date(now));
      return system
        .deliverDue()
        .map(({ deliveredAt }) => `${toLocalDate(deliveredAt)}T${toLocalTime(deliveredAt)}`);
    },
    async emitForeground() {
      adapters.appLifecycle.emitForeground();
      await flushPromises();
    },
  };
}

export async function launchReminderApp(options?: ReminderAppOptions): Promise<ReminderApp> {
  const app = createReminderApp(options);
  await app.connection.open();
  await app.start();
  return app;
}
