import { createDateFormatter, type DateFormatter } from '@/domain/dates/dateFormatter';
import type { Adapters } from '@/platform/adapters';
import type { NotificationResponseListener } from '@/platform/notifications';
import { createDatabase, type Database } from '@/storage/database';
import { createStoreConnection, type StoreConnection } from '@/storage/storeConnection';

import { createAccountService, type AccountService } from './account.service';
import { createAppLockService, type AppLockService } from './appLock.service';
import { createAutoSyncService } from './backup/autoSync.service';
import { createBackupService, type BackupService } from './backup/backup.service';
import { createDeletionService, type DeletionService } from './backup/deletion.service';
import { createChatServices, type ChatServices } from './chat/createChatServices';
import { hideReplyNotification, interceptReplyResponses } from './chat/replyNotificationRouting';
import { createCsvImportService, type CsvImportService } from './csvImport.service';
import { createHabitService, type HabitService } from './habit.service';
import { createHealthImportService, type HealthImportService } from './healthImport.service';
import { createLearnServices, type LearnServices } from './learn/createLearnServices';
import { createProService, type ProService } from './pro.service';
import { createProfileService, type ProfileService } from './profile.service';
import { createRecipeService, type RecipeService } from './recipe.service';
import { createReminderServices, type ReminderServices } from './reminders/createReminderServices';
import { createReportServices, type ReportServices } from './reports/createReportServices';

/** The adapters that screens use directly. */
type UiAdapters = Pick<
  Adapters,
  'appLifecycle' | 'clock' | 'DateTimePicker' | 'haptics' | 'locale'
>;

export interface Services extends UiAdapters {
  account: AccountService;
  appLock: AppLockService;
  backup: BackupService;
  chat: ChatServices;
  connection: StoreConnection;
  csvImport: CsvImportService;
  /** Readable once `connection.open()` has resolved. */
  database: Database;
  dateFormatter: DateFormatter;
  deletion: DeletionService;
  habits: HabitService;
  healthImport: HealthImportService;
  learn: LearnServices;
  pro: ProService;
  profile: ProfileService;
  recipes: RecipeService;
  reminders: ReminderServices;
  reports: ReportServices;
  /** For Android's notification task, which can run before `start`. */
  handleNotificationResponse: NotificationResponseListener;
  /** For the system's periodic task, which can run before `start`: fetches replies, then syncs. */
  runBackgroundCheck(): Promise<void>;
  /** Starts the work that continues while the app is open. Needs an open store. Returns the stop function. */
  start(): () => void;
}

export function createServices(adapters: Adapters): Services {
  const { appLifecycle, clock, DateTimePicker, haptics, locale } = adapters;
  const connection = createStoreConnection(adapters);
  const database = createDatabase(connection);
  const dateFormatter = createDateFormatter(locale);
  const pro = createProService({ appLifecycle, billing: adapters.billing, database });
  const account = createAccountService({ ...adapters, database });
  const chat = createChatServices({ ...adapters, account, connection, database, pro });
  const reminders = createReminderServices({
    appLifecycle,
    clock,
    connection,
    database,
    notifications: hideReplyNotification(adapters.notifications, chat.replyCheck),
  });
  const backupDependencies = { ...adapters, account, connection, database, pro, reminders };
  const backup = createBackupService(backupDependencies);
  const autoSync = createAutoSyncService(backupDependencies, backup);
  const appLock = createAppLockService({ ...adapters, database });
  const habits = createHabitService({ clock, database });
  const healthImport = createHealthImportService({ ...adapters, database });

  return {
    appLifecycle,
    clock,
    DateTimePicker,
    haptics,
    locale,
    account,
    appLock,
    backup,
    chat,
    connection,
    csvImport: createCsvImportService({ ...adapters, database, habits }),
    database,
    dateFormatter,
    deletion: createDeletionService(backupDependencies, backup),
    habits,
    healthImport,
    learn: createLearnServices({ ...adapters, database, pro }),
    pro,
    profile: createProfileService({ clock, database }),
    recipes: createRecipeService(adapters),
    reminders,
    reports: createReportServices({ ...adapters, connection, database, dateFormatter, pro }),
    handleNotificationResponse: interceptReplyResponses(
      reminders.responses.handleResponse,
      chat.replyCheck,
    ),

    async runBackgroundCheck() {
      await connection.open();
      try {
        await chat.replyCheck.runCheck();
      } finally {
        await autoSync.syncIfEnabled();
      }
    },

    start() {
      reminders.start().catch((error: unknown) => console.warn('Starting reminders failed', error));
      adapters.fileSharing
        .deleteTemporaryFiles()
        .catch((error: unknown) => console.warn('Deleting temporary files failed', error));
      void backup.deleteOrphanedKey();
      const stopFunctions = [
        account.start(),
        appLock.start(),
        healthImport.start(),
        chat.start(),
        pro.start(),
        autoSync.start(),
      ];
      return () => stopFunctions.forEach((stop) => stop());
    },
  };
}
