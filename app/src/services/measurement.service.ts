import type { FlaggedReading } from '@/domain/measurements/adviceWindow';
import { getEntryFlags } from '@/domain/measurements/entryFlags';
import type { Measurement } from '@/domain/measurements/measurement';
import type { Draft } from '@/domain/records/record';
import type { Database } from '@/storage/database';

import type { HabitService } from './habit.service';

export interface SaveMeasurementResult {
  reading: FlaggedReading;
  /** The measurement that was replaced, or else the last one taken no later than `reading`. */
  previousReading: FlaggedReading | undefined;
  /** True if the measurement is alcohol on a day that was logged as alcohol-free. */
  hasRemovedAlcoholFreeLog: boolean;
}

/** `replaced` is the stored measurement that `draft` replaces. */
export function saveMeasurement(
  { database, habits }: { database: Database; habits: HabitService },
  draft: Draft<Measurement>,
  replaced?: Measurement,
): SaveMeasurementResult {
  const collection = database.measurements[draft.kind];

  function addFlags(measurement: Measurement): FlaggedReading {
    return { ...measurement, flags: getEntryFlags(measurement, collection.listRange) };
  }

  const previous = replaced ?? collection.findLatest(({ takenAt }) => takenAt <= draft.takenAt);
  const previousReading = previous && addFlags(previous);
  // Removed first: if the save then fails, the form stays open and a retry adds no duplicate.
  const isAlcoholIntake = draft.kind === 'alcohol' && draft.value1 > 0;
  const removedLogs = isAlcoholIntake ? habits.removeAlcoholFreeLogs(draft.localDate) : [];
  const measurement = replaced ? collection.replace(replaced, draft) : collection.save(draft);
  return {
    reading: addFlags(measurement),
    previousReading,
    hasRemovedAlcoholFreeLog: removedLogs.length > 0,
  };
}
