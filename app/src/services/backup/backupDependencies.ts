import type { Adapters } from '@/platform/adapters';
import type { Database } from '@/storage/database';
import type { StoreConnection } from '@/storage/storeConnection';

import type { AccountService } from '../account.service';
import type { ProService } from '../pro.service';
import type { ReminderServices } from '../reminders/createReminderServices';

type BackupAdapters = Pick<
  Adapters,
  | 'appLifecycle'
  | 'cipher'
  | 'clock'
  | 'cryptography'
  | 'fileSharing'
  | 'network'
  | 'notifications'
  | 'secureStore'
  | 'uploadFiles'
>;

export interface BackupDependencies extends BackupAdapters {
  account: AccountService;
  connection: StoreConnection;
  database: Database;
  pro: ProService;
  reminders: ReminderServices;
}
