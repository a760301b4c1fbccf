import type { ActionLog } from '@/domain/habits/actionLog';
import type { AppLifecycle } from '@/platform/appLifecycle';
import type { Clock } from '@/platform/clock';
import type { Notifications } from '@/platform/notifications';
import type { DatedCollection } from '@/storage/datedCollection';
import type { ReminderCollections } from '@/storage/reminderCollections';
import type { StoreConnection } from '@/storage/storeConnection';

export interface ReminderDependencies {
  appLifecycle: AppLifecycle;
  clock: Clock;
  connection: Pick<StoreConnection, 'open' | 'createId'>;
  database: ReminderCollections & { actionLogs: DatedCollection<ActionLog> };
  notifications: Notifications;
}
