import { toLocalDate } from '@/domain/dates/localDate';
import { getNextUpdatedAt, type OmitFields } from '@/domain/records/record';
import { getDoseKey } from '@/domain/reminders/adherenceEvent';
import { findReminder } from '@/domain/reminders/reminderQueries';
import {
  createSupplyCheckpoints,
  findSupply,
  getDoseRange,
  listTakenEvents,
} from '@/domain/reminders/supply';
import {
  selectReminderEntries,
  type SupplyCount,
  type SupplyEntry,
} from '@/domain/reminders/supplyEntry';

import type { ReminderDependencies } from './reminderDependencies';

export interface SupplyChange {
  undo(): void;
}

/** Each change throws if `reminderId` is not an existing medication reminder, or storage fails. */
export interface SupplyService {
  /** Starts tracking, or replaces the remainder, the unit and the amount per dose. */
  recordCount(reminderId: string, count: SupplyCount): SupplyChange;
  /** Adds `quantity` to a tracked supply. An overdrawn supply is set to `quantity`. */
  recordRefill(reminderId: string, quantity: number): SupplyChange;
  stopTracking(reminderId: string): SupplyChange;
  /** Stores the subtotals of past months. It changes no remainder. */
  updateCheckpoints(): void;
}

type EntryFields = OmitFields<SupplyEntry, 'id' | 'updatedAt' | 'createdAt' | 'localDate'>;

export function createSupplyService({ clock, database }: ReminderDependencies): SupplyService {
  const { supplyCheckpoints, supplyEntries } = database;

  function saveEntry(fields: EntryFields): SupplyChange {
    const { reminderId } = fields;
    if (findReminder(database, reminderId)?.current.details.type !== 'medication') {
      throw new Error(`Reminder "${reminderId}" is not an existing medication reminder`);
    }
    const now = clock.getNow();
    const previousEntry = selectReminderEntries(supplyEntries.listAll(), reminderId).at(-1);
    const { id } = supplyEntries.save({
      ...fields,
      localDate: toLocalDate(now),
      createdAt: getNextUpdatedAt(now, previousEntry?.createdAt),
    });
    return { undo: () => supplyEntries.remove(id) };
  }

  function recordCount(reminderId: string, count: SupplyCount): SupplyChange {
    const now = clock.getNow();
    const takenEvents = listTakenEvents(database, reminderId, getDoseRange(toLocalDate(now), now));
    return saveEntry({
      ...count,
      kind: 'count',
      reminderId,
      countedAt: now.toISOString(),
      takenDoseKeys: takenEvents.map(getDoseKey),
    });
  }

  return {
    recordCount,

    recordRefill(reminderId, quantity) {
      const supply = findSupply(database, reminderId, clock.getNow());
      if (!supply) throw new Error(`Reminder "${reminderId}" has no tracked supply`);
      const { amountPerDose, unit, isOverdrawn } = supply;
      return isOverdrawn
        ? recordCount(reminderId, { quantity, amountPerDose, unit })
        : saveEntry({ kind: 'refill', reminderId, quantity });
    },

    stopTracking: (reminderId) => saveEntry({ kind: 'stop', reminderId }),

    updateCheckpoints() {
      const checkpoints = createSupplyCheckpoints(database, clock.getNow());
      if (JSON.stringify(checkpoints) === JSON.stringify(supplyCheckpoints.getSnapshot())) return;
      supplyCheckpoints.setValue(checkpoints);
    },
  };
}
