import { addDays, toLocalDate, type DateRange, type LocalDate } from '../dates/localDate';

import { getDoseKey, type AdherenceEvent } from './adherenceEvent';
import { isDoseMissed } from './dose';
import { groupVersions, type Reminder } from './reminder';
import type { SupplyRecords } from './reminderRecords';
import { getCheckpointDate, type SupplyCheckpoint } from './supplyCheckpoint';
import { selectReminderEntries, type CountEntry, type SupplyEntry } from './supplyEntry';

export interface Supply extends Pick<CountEntry, 'amountPerDose' | 'unit'> {
  reminder: Reminder;
  /** The latest count. */
  count: CountEntry;
  /** Never negative. */
  remainingQuantity: number;
  /** Whether the taken doses exceed the recorded stock, which makes the latest count obsolete. */
  isOverdrawn: boolean;
  /** Oldest first. */
  entries: SupplyEntry[];
}

/** Returns the dates of the doses that can be recorded between `fromDate` and `now`. */
export function getDoseRange(fromDate: LocalDate, now: Date): DateRange {
  // A dose of the previous day can be due after midnight. After travel westward, a recorded dose
  // can be dated up to two days ahead.
  return { startDate: addDays(fromDate, -1), endDate: addDays(toLocalDate(now), 2) };
}

export function listTakenEvents(
  records: SupplyRecords,
  reminderId: string,
  range: DateRange,
): AdherenceEvent[] {
  return records.adherenceEvents
    .listRange(range)
    .filter((event) => event.reminderId === reminderId && event.status === 'taken');
}

/** A dose of an earlier day that is marked as taken later was consumed before `count`. */
function isTakenAfterCount(event: AdherenceEvent, count: CountEntry): boolean {
  if (event.at < count.countedAt || count.takenDoseKeys.includes(getDoseKey(event))) return false;
  return (
    event.localDate >= count.localDate ||
    !isDoseMissed(new Date(event.dueAt), new Date(count.countedAt))
  );
}

/** Counts the doses of `range` that are deducted from `count`. `range` starts with `count`. */
function countTakenDoses(records: SupplyRecords, count: CountEntry, range: DateRange): number {
  const checkpoint = records.supplyCheckpoints
    .getSnapshot()
    .find(({ countId, endDate }) => countId === count.id && endDate <= range.endDate);
  const startDate = checkpoint ? addDays(checkpoint.endDate, 1) : range.startDate;
  const events = listTakenEvents(records, count.reminderId, { ...range, startDate });
  const laterCount = events.filter((event) => isTakenAfterCount(event, count)).length;
  return (checkpoint?.takenCount ?? 0) + laterCount;
}

function deriveSupply(records: SupplyRecords, reminder: Reminder, now: Date): Supply | undefined {
  const entries = selectReminderEntries(records.supplyEntries.listAll(), reminder.id);
  const countIndex = entries.findLastIndex(({ kind }) => kind !== 'refill');
  const count = entries[countIndex];
  if (count?.kind !== 'count') return undefined;

  const stockedQuantity = entries
    .slice(countIndex)
    .reduce((sum, entry) => sum + (entry.kind === 'stop' ? 0 : entry.quantity), 0);
  const takenCount = countTakenDoses(records, count, getDoseRange(count.localDate, now));
  const balance = stockedQuantity - takenCount * count.amountPerDose;

  return {
    reminder,
    count,
    entries,
    amountPerDose: count.amountPerDose,
    unit: count.unit,
    remainingQuantity: Math.max(balance, 0),
    isOverdrawn: balance < 0,
  };
}

/** Returns the tracked supplies of the medication reminders that are not deleted. */
export function listSupplies(records: SupplyRecords, now: Date): Supply[] {
  return groupVersions(records.reminderVersions.listAll())
    .filter(({ current }) => current.state !== 'deleted' && current.details.type === 'medication')
    .flatMap((reminder) => deriveSupply(records, reminder, now) ?? []);
}

export function findSupply(
  records: SupplyRecords,
  reminderId: string,
  now: Date,
): Supply | undefined {
  return listSupplies(records, now).find(({ reminder }) => reminder.id === reminderId);
}

/** Returns a checkpoint for each tracked supply whose count is old enough to need one. */
export function createSupplyCheckpoints(records: SupplyRecords, now: Date): SupplyCheckpoint[] {
  const endDate = getCheckpointDate(toLocalDate(now));
  return listSupplies(records, now)
    .filter(({ count }) => count.localDate <= endDate)
    .map(({ count }) => {
      const range = { ...getDoseRange(count.localDate, now), endDate };
      return { countId: count.id, endDate, takenCount: countTakenDoses(records, count, range) };
    });
}
