import { z } from 'zod';

import {
  getMonth,
  localDateSchema,
  type LocalDate,
  type LocalMonth,
} from '@/domain/dates/localDate';
import { adherenceEventSchema, type AdherenceEvent } from '@/domain/reminders/adherenceEvent';
import { reminderVersionSchema, type ReminderVersion } from '@/domain/reminders/reminder';
import {
  DEFAULT_REMINDER_SETTINGS,
  reminderSettingsSchema,
  type ReminderSettings,
} from '@/domain/reminders/reminderSettings';
import { supplyCheckpointSchema, type SupplyCheckpoint } from '@/domain/reminders/supplyCheckpoint';
import { supplyEntrySchema, type SupplyEntry } from '@/domain/reminders/supplyEntry';
import { timeZoneSampleSchema, type TimeZoneSample } from '@/domain/reminders/timeZoneSample';

import { createCollection, type Collection } from './collection';
import { createDatedCollection, type DatedCollection } from './datedCollection';
import { createLocalValue, type LocalValue } from './localValue';
import type { StorageContext } from './storageContext';

export interface ReminderCollections {
  adherenceEvents: DatedCollection<AdherenceEvent>;
  /** The latest notification responses. The system can report one response several times. */
  handledResponseKeys: LocalValue<string[]>;
  /** The date whose ActionLogs are being updated to match its doses. */
  pendingDoseDate: LocalValue<LocalDate | null>;
  reminderSettings: LocalValue<ReminderSettings>;
  /** The time zone in which the user last saw the schedule. */
  reminderTimeZone: LocalValue<TimeZoneSample | null>;
  reminderVersions: Collection<ReminderVersion>;
  /** A write to `adherenceEvents` discards the checkpoints that cover its month. */
  supplyCheckpoints: LocalValue<SupplyCheckpoint[]>;
  supplyEntries: Collection<SupplyEntry>;
}

export function createReminderCollections(context: StorageContext): ReminderCollections {
  const supplyCheckpoints = createLocalValue(context, {
    name: 'supplyCheckpoints',
    schema: z.array(supplyCheckpointSchema),
    defaultValue: [],
  });

  function discardCheckpoints(changedMonth: LocalMonth): void {
    const checkpoints = supplyCheckpoints.getSnapshot();
    const validCheckpoints = checkpoints.filter(({ endDate }) => getMonth(endDate) < changedMonth);
    if (validCheckpoints.length < checkpoints.length) supplyCheckpoints.setValue(validCheckpoints);
  }

  return {
    adherenceEvents: createDatedCollection(context, {
      name: 'adherenceEvents',
      schema: adherenceEventSchema,
      onBeforeWrite: discardCheckpoints,
    }),
    handledResponseKeys: createLocalValue(context, {
      name: 'handledResponseKeys',
      schema: z.array(z.string()),
      defaultValue: [],
    }),
    pendingDoseDate: createLocalValue(context, {
      name: 'pendingDoseDate',
      schema: localDateSchema.nullable(),
      defaultValue: null,
    }),
    reminderSettings: createLocalValue(context, {
      name: 'reminderSettings',
      schema: reminderSettingsSchema,
      defaultValue: DEFAULT_REMINDER_SETTINGS,
    }),
    reminderTimeZone: createLocalValue(context, {
      name: 'reminderTimeZone',
      schema: timeZoneSampleSchema.nullable(),
      defaultValue: null,
    }),
    reminderVersions: createCollection(context, {
      name: 'reminderVersions',
      schema: reminderVersionSchema,
    }),
    supplyCheckpoints,
    supplyEntries: createCollection(context, { name: 'supplyEntries', schema: supplyEntrySchema }),
  };
}
