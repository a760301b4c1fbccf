import { z } from 'zod';

import { localDateSchema } from '../dates/localDate';

/** An instant in UTC with milliseconds, as `Date.toISOString` writes it. String order is chronological. */
export const timestampSchema = z.iso.datetime({ precision: 3 });
export type Timestamp = z.infer<typeof timestampSchema>;

/** The `updatedAt` of an imported record. Any edit or deletion is later, so it wins a merge. */
export const EPOCH_UPDATED_AT: Timestamp = '1970-01-01T00:00:00.000Z';

/** The fields of every synced record. */
export const recordSchema = z.object({ id: z.string().min(1), updatedAt: timestampSchema });
export type SyncedRecord = z.infer<typeof recordSchema>;

/** A record that belongs to the calendar date on which it was entered, in any later time zone. */
export const datedRecordSchema = recordSchema.extend({ localDate: localDateSchema });
export type DatedRecord = z.infer<typeof datedRecordSchema>;

/** What remains of a deleted record. It holds no health values. */
export const tombstoneSchema = recordSchema.extend({ isDeleted: z.literal(true) });
export type Tombstone = z.infer<typeof tombstoneSchema>;

/** `Omit` that distributes over the members of a union. */
export type OmitFields<T, Key extends PropertyKey> = T extends unknown ? Omit<T, Key> : never;

/** A record before it is saved. The store assigns `updatedAt`, and `id` if it is absent. */
export type Draft<T extends SyncedRecord> = OmitFields<T, 'id' | 'updatedAt'> & { id?: string };

export function isTombstone(entry: SyncedRecord): entry is Tombstone {
  return 'isDeleted' in entry;
}

/** Returns `now`, or one millisecond after `previousUpdatedAt` if the clock is not past it. */
export function getNextUpdatedAt(now: Date, previousUpdatedAt: Timestamp | undefined): Timestamp {
  const earliestTime = previousUpdatedAt === undefined ? 0 : Date.parse(previousUpdatedAt) + 1;
  return new Date(Math.max(now.getTime(), earliestTime)).toISOString();
}

/** Orders ISO dates, times and timestamps ascending. */
export function compareIsoStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
