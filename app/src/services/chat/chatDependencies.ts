import type { Adapters } from '@/platform/adapters';
import type { Database } from '@/storage/database';
import type { StoreConnection } from '@/storage/storeConnection';

import type { AccountService } from '../account.service';
import type { ProService } from '../pro.service';

export interface ChatDependencies extends Pick<
  Adapters,
  'appLifecycle' | 'backgroundCheck' | 'clock' | 'network' | 'notifications' | 'server'
> {
  account: AccountService;
  connection: StoreConnection;
  database: Database;
  pro: Pick<ProService, 'isPro'>;
}
