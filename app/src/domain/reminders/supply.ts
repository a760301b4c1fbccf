import { addDays, toLocalDate, type LocalDate } from '../dates/localDate';

import { getDoseKey, type AdherenceEvent } from './adherenceEvent';
import { isDoseMissed } from './dose';
import { groupVersions, type Reminder } from './reminder';
import type { SupplyRecords } from './reminderRecords';
import { selectReminderEntries, type CountEntry, type SupplyEntry } from './supplyEntry';

export interface Supply extends Pick<CountEntry, 'amountPerDose' | 'unit'> {
  reminder: Reminder;
  /** Never negative. */
  remainingQuantity: number;
  /** Whether the taken doses exceed the recorded stock, which makes the latest count obsolete. */
  isOverdrawn: boolean;
  /** Oldest first. */
  entries: SupplyEntry[];
}

/** Returns the taken events of `reminderId` from the day before `fromDate` on. */
export function listTakenEvents(
  records: SupplyRecords,
  { reminderId, fromDate, now }: { reminderId: string; fromDate: LocalDate; now: Date },
): AdherenceEvent[] {
  // A dose of the previous day can be due after midnight. After travel westward, a recorded dose
  // can be dated up to two days ahead.
  const range = { startDate: addDays(fromDate, -1), endDate: addDays(toLocalDate(now), 2) };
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

function deriveSupply(records: SupplyRecords, reminder: Reminder, now: Date): Supply | undefined {
  const entries = selectReminderEntries(records.supplyEntries.listAll(), reminder.id);
  const countIndex = entries.findLastIndex(({ kind }) => kind !== 'refill');
  const count = entries[countIndex];
  if (count?.kind !== 'count') return undefined;

  const stockedQuantity = entries
    .slice(countIndex)
    .reduce((sum, entry) => sum + (entry.kind === 'stop' ? 0 : entry.quantity), 0);
  const takenCount = listTakenEvents(records, {
    reminderId: reminder.id,
    fromDate: count.localDate,
    now,
  }).filter((event) => isTakenAfterCount(event, count)).length;
  const balance = stockedQuantity - takenCount * count.amountPerDose;

  return {
    reminder,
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
