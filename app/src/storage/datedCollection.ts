import type { z } from 'zod';

import {
  getMonth,
  listRangeMonths,
  type DateRange,
  type LocalDate,
  type LocalMonth,
} from '@/domain/dates/localDate';
import { groupItems } from '@/domain/lists/groupItems';
import { compareIsoStrings, type DatedRecord, type Draft } from '@/domain/records/record';

import { createObservableReader, type Observable } from './observable';
import { createPartitionTable } from './partitionTable';
import type { StorageContext } from './storageContext';

const MONTH_PATTERN = /^\d{4}-(0[1-9]|1[0-2])$/;

/** Locates a record without a scan of every month. It stays valid when the record changes month. */
export type RecordKey = Pick<DatedRecord, 'id' | 'localDate'>;

/** Lists are ordered oldest first. Only the months that a call needs are read. */
interface DatedCollectionReader<T extends DatedRecord> {
  listRange(range: DateRange): T[];
  listMonth(month: LocalMonth): readonly T[];
  /** Returns the dates in `month` that have a record: the same set until that month changes. */
  listDates(month: LocalMonth): ReadonlySet<LocalDate>;
  /** Returns every month that was written to, including those whose records are all deleted. */
  listMonths(): LocalMonth[];
  listAll(): T[];
  /** Returns up to `limit` records, newest first. */
  listNewest(limit: number): T[];
  findByKey(key: RecordKey): T | undefined;
  findEarliestDate(): LocalDate | undefined;
  findLatest(predicate?: (record: T) => boolean): T | undefined;
}

/** Synced records partitioned by the month of their `localDate`. */
export interface DatedCollection<T extends DatedRecord>
  extends DatedCollectionReader<T>, Observable<DatedCollectionReader<T>> {
  /** Inserts the record, or replaces the one with the same id and month. */
  save(draft: Draft<T> & { localDate: LocalDate }): T;
  /** Saves with one write per month. */
  saveMany(drafts: (Draft<T> & { localDate: LocalDate })[]): void;
  /**
   * Inserts the drafts whose id was never stored in any month, and returns their count. An edit or
   * deletion of the same id on another device wins the merge, even if it was made earlier.
   */
  insertMissing(drafts: (Draft<T> & { id: string; localDate: LocalDate })[]): number;
  /** Replaces the record at `key`. `draft` may have another `localDate`. */
  replace(key: RecordKey, draft: Draft<T> & { localDate: LocalDate }): T;
  remove(key: RecordKey): void;
}

interface DatedCollectionOptions<T> {
  name: string;
  schema: z.ZodType<T>;
  /** Orders records of the same `localDate`. The default is insertion order. */
  compareWithinDay?(first: T, second: T): number;
  /** Called before any write to `month`, including a merge's. */
  onBeforeWrite?(month: LocalMonth): void;
}

export function createDatedCollection<T extends DatedRecord>(
  context: StorageContext,
  { name, schema, compareWithinDay = () => 0, onBeforeWrite }: DatedCollectionOptions<T>,
): DatedCollection<T> {
  const reader: DatedCollectionReader<T> = {
    listMonths: () => table.listPartitions(),
    listMonth: (month) => table.listRecords(month),
    listDates: (month) => table.listDates(month),
    listAll: () => reader.listMonths().flatMap(reader.listMonth),

    listRange({ startDate, endDate }) {
      const recordsByMonth = listRangeMonths({ startDate, endDate }).map((month) =>
        reader
          .listMonth(month)
          .filter(({ localDate }) => localDate >= startDate && localDate <= endDate),
      );
      return recordsByMonth.flat();
    },

    listNewest(limit) {
      const records: T[] = [];
      for (const month of [...reader.listMonths()].reverse()) {
        if (records.length >= limit) break;
        records.push(...[...reader.listMonth(month)].reverse());
      }
      return records.slice(0, limit);
    },

    findByKey: ({ id, localDate }) => table.findRecord(id, getMonth(localDate)),

    findEarliestDate() {
      for (const month of reader.listMonths()) {
        const [date] = [...reader.listDates(month)].sort();
        if (date) return date;
      }
      return undefined;
    },

    findLatest(predicate = () => true) {
      for (const month of [...reader.listMonths()].reverse()) {
        const record = reader.listMonth(month).findLast(predicate);
        if (record) return record;
      }
      return undefined;
    },
  };
  const { notifyChange, ...observable } = createObservableReader(reader);
  const table = createPartitionTable(context, {
    name,
    schema,
    partitionPattern: MONTH_PATTERN,
    getPartition: ({ localDate }) => getMonth(localDate),
    compareRecords: (first, second) =>
      compareIsoStrings(first.localDate, second.localDate) || compareWithinDay(first, second),
    onBeforeWrite,
    onChange: notifyChange,
  });

  return {
    ...reader,
    ...observable,
    save: (draft) => table.saveRecord(draft, getMonth(draft.localDate)),
    saveMany(drafts) {
      for (const [month, monthDrafts] of groupItems(drafts, ({ localDate }) =>
        getMonth(localDate),
      )) {
        table.saveRecords(monthDrafts, month);
      }
    },
    insertMissing: table.insertMissingRecords,
    replace: (key, draft) =>
      table.saveRecord(
        { ...draft, id: key.id },
        getMonth(draft.localDate),
        getMonth(key.localDate),
      ),
    remove: (key) => table.removeRecord(key.id, getMonth(key.localDate)),
  };
}
