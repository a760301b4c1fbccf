import { createDateFormatter, type DateFormatter } from '@/domain/dates/dateFormatter';
import type { Adapters } from '@/platform/adapters';
import { createDatabase, type Database } from '@/storage/database';
import { createStoreConnection, type StoreConnection } from '@/storage/storeConnection';

import { createHabitService, type HabitService } from './habit.service';
import { createProService, type ProService } from './pro.service';
import { createProfileService, type ProfileService } from './profile.service';
import { createReminderServices, type ReminderServices } from './reminders/createReminderServices';

/** The adapters that screens use directly. */
type UiAdapters = Pick<
  Adapters,
  'appLifecycle' | 'clock' | 'DateTimePicker' | 'haptics' | 'locale'
>;

export interface Services extends UiAdapters {
  connection: StoreConnection;
  /** Readable once `connection.open()` has resolved. */
  database: Database;
  dateFormatter: DateFormatter;
  habits: HabitService;
  pro: ProService;
  profile: ProfileService;
  reminders: ReminderServices;
  /** Starts the work that continues while the app is open. Needs an open store. Returns the stop function. */
  start(): () => void;
}

export function createServices(adapters: Adapters): Services {
  const { appLifecycle, clock, DateTimePicker, haptics, locale } = adapters;
  const connection = createStoreConnection(adapters);
  const database = createDatabase(connection);
  const pro = createProService({ appLifecycle, billing: adapters.billing, database });
  const reminders = createReminderServices({
    appLifecycle,
    clock,
    connection,
    database,
    notifications: adapters.notifications,
  });

  return {
    appLifecycle,
    clock,
    DateTimePicker,
    haptics,
    locale,
    connection,
    database,
    dateFormatter: createDateFormatter(locale),
    habits: createHabitService({ clock, database }),
    pro,
    profile: createProfileService({ clock, database }),
    reminders,

    start() {
      reminders.start().catch((error: unknown) => console.warn('Starting reminders failed', error));
      const stopFunctions = [pro.start()];
      return () => stopFunctions.forEach((stop) => stop());
    },
  };
}
