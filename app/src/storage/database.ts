import { z } from 'zod';

import { accountSchema, type Account } from '@/domain/account/account';
import { calculationSchema, type Calculation } from '@/domain/calculators/calculation';
import { actionLogSchema, type ActionLog } from '@/domain/habits/actionLog';
import { bloodTestSchema, type BloodTest } from '@/domain/labs/bloodTest';
import {
  compareByTakenAt,
  measurementSchema,
  type Measurement,
  type MeasurementKind,
} from '@/domain/measurements/measurement';
import {
  DEFAULT_PREFERENCES,
  preferencesSchema,
  type Preferences,
} from '@/domain/profile/preferences';
import { profileSchema, type Profile } from '@/domain/profile/profile';
import { compareIsoStrings } from '@/domain/records/record';
import {
  compareScreenerResults,
  screenerResultSchema,
  type ScreenerResult,
} from '@/domain/screener/screenerResult';

import { createAppLockValues, type AppLockValues } from './appLockValues';
import { createBackupValues, type BackupValues } from './backupValues';
import { createChatValues, type ChatValues } from './chatValues';
import { createCollection, type Collection } from './collection';
import { createDatedCollection, type DatedCollection } from './datedCollection';
import { createHealthImportValues, type HealthImportValues } from './healthImportValues';
import { createLearnValues, type LearnValues } from './learnValues';
import { createLocalValue, type LocalValue } from './localValue';
import { createProValues, type ProValues } from './proValues';
import { createRecordSetStore, type RecordSetStore } from './recordSetStore';
import { createReminderCollections, type ReminderCollections } from './reminderCollections';
import { repairActionLogs } from './repairActionLogs';
import { createReportValues, type ReportValues } from './reportValues';
import type { StorageContext } from './storageContext';

const PROFILE_COLLECTION_NAME = 'profiles';

/** Everything that the app stores. A collection's `name` is part of the stored format. */
export interface Database
  extends
    BackupValues,
    AppLockValues,
    ChatValues,
    HealthImportValues,
    LearnValues,
    ProValues,
    ReminderCollections,
    ReportValues {
  /** Null when signed out. Only the account service writes it. */
  account: LocalValue<Account | null>;
  actionLogs: DatedCollection<ActionLog>;
  bloodTests: DatedCollection<BloodTest>;
  calculations: DatedCollection<Calculation>;
  /** Whether the server may hold data from this device: true from a sign-in until its deletion. */
  hasUsedAccount: LocalValue<boolean>;
  /** One collection per kind, so that a chart reads only its own records. */
  measurements: Record<MeasurementKind, DatedCollection<Measurement>>;
  preferences: LocalValue<Preferences>;
  profiles: Collection<Profile>;
  /** Every collection at once. Local values are not part of it. */
  records: RecordSetStore;
  screenerResults: DatedCollection<ScreenerResult>;
}

export function createDatabase(context: StorageContext): Database {
  function createMeasurementCollection(kind: MeasurementKind): DatedCollection<Measurement> {
    return createDatedCollection(context, {
      name: `measurements.${kind}`,
      schema: measurementSchema.refine((measurement) => measurement.kind === kind, {
        error: `kind must be "${kind}"`,
      }),
      compareWithinDay: compareByTakenAt,
    });
  }

  const database: Database = {
    ...createBackupValues(context),
    ...createAppLockValues(context),
    ...createChatValues(context),
    ...createHealthImportValues(context),
    ...createLearnValues(context),
    ...createProValues(context),
    ...createReminderCollections(context),
    ...createReportValues(context),
    account: createLocalValue(context, {
      name: 'account',
      schema: accountSchema.nullable(),
      defaultValue: null,
    }),
    actionLogs: createDatedCollection(context, {
      name: 'actionLogs',
      schema: actionLogSchema,
      compareWithinDay: (first, second) => compareIsoStrings(first.loggedAt, second.loggedAt),
    }),
    bloodTests: createDatedCollection(context, { name: 'bloodTests', schema: bloodTestSchema }),
    calculations: createDatedCollection(context, {
      name: 'calculations',
      schema: calculationSchema,
      compareWithinDay: (first, second) => compareIsoStrings(first.createdAt, second.createdAt),
    }),
    hasUsedAccount: createLocalValue(context, {
      name: 'hasUsedAccount',
      schema: z.boolean(),
      defaultValue: false,
    }),
    measurements: {
      weight: createMeasurementCollection('weight'),
      bp: createMeasurementCollection('bp'),
      glucose: createMeasurementCollection('glucose'),
      alcohol: createMeasurementCollection('alcohol'),
      hr: createMeasurementCollection('hr'),
    },
    preferences: createLocalValue(context, {
      name: 'preferences',
      schema: preferencesSchema,
      defaultValue: DEFAULT_PREFERENCES,
    }),
    profiles: createCollection(context, { name: PROFILE_COLLECTION_NAME, schema: profileSchema }),
    records: createRecordSetStore(context, {
      profileCollectionName: PROFILE_COLLECTION_NAME,
      repairRecords: (yieldToUi) => repairActionLogs(database, yieldToUi),
    }),
    screenerResults: createDatedCollection(context, {
      name: 'screenerResults',
      schema: screenerResultSchema,
      compareWithinDay: compareScreenerResults,
    }),
  };
  return database;
}
