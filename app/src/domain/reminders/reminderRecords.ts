import type { DateRange } from '../dates/localDate';

import type { AdherenceEvent } from './adherenceEvent';
import type { ReminderVersion } from './reminder';
import type { SupplyCheckpoint } from './supplyCheckpoint';
import type { SupplyEntry } from './supplyEntry';

/** The input of every selector. The database, or snapshots of its two collections, satisfy it. */
export interface ReminderRecords {
  reminderVersions: { listAll(): ReminderVersion[] };
  adherenceEvents: { listRange(range: DateRange): AdherenceEvent[] };
}

export interface SupplyRecords extends ReminderRecords {
  supplyCheckpoints: { getSnapshot(): SupplyCheckpoint[] };
  supplyEntries: { listAll(): SupplyEntry[] };
}
