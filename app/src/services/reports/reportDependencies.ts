import type { DateFormatter } from '@/domain/dates/dateFormatter';
import type { Adapters } from '@/platform/adapters';
import type { Database } from '@/storage/database';
import type { StoreConnection } from '@/storage/storeConnection';

import type { ProService } from '../pro.service';

export interface ReportDependencies extends Pick<
  Adapters,
  'bundledFiles' | 'clock' | 'filePicker' | 'fileSharing' | 'locale' | 'printing'
> {
  connection: StoreConnection;
  database: Database;
  dateFormatter: DateFormatter;
  pro: ProService;
}
