import { getEntryFlags } from '@/domain/measurements/entryFlags';
import type { Flag } from '@/domain/measurements/flags';
import type { Measurement } from '@/domain/measurements/measurement';
import type { Draft } from '@/domain/records/record';
import type { Database } from '@/storage/database';

import type { HabitService } from './habit.service';

export interface SaveMeasurementResult {
  flags: Flag[];
  /** True if the measurement is alcohol on a day that was logged as alcohol-free. */
  hasRemovedAlcoholFreeLog: boolean;
}

/** `previous` is the stored measurement that `draft` replaces. */
export function saveMeasurement(
  { database, habits }: { database: Database; habits: HabitService },
  draft: Draft<Measurement>,
  previous?: Measurement,
): SaveMeasurementResult {
  const collection = database.measurements[draft.kind];
  // Removed first: if the save then fails, the form stays open and a retry adds no duplicate.
  const isAlcoholIntake = draft.kind === 'alcohol' && draft.value1 > 0;
  const removedLogs = isAlcoholIntake ? habits.removeAlcoholFreeLogs(draft.localDate) : [];
  const measurement = previous ? collection.replace(previous, draft) : collection.save(draft);
  return {
    flags: getEntryFlags(measurement, collection.listRange),
    hasRemovedAlcoholFreeLog: removedLogs.length > 0,
  };
}
