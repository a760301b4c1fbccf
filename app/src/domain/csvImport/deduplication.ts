import { v5 as createUuidV5 } from 'uuid';

import type { Measurement } from '../measurements/measurement';
import { EPOCH_UPDATED_AT, isTombstone, type Tombstone } from '../records/record';
import { forEachInSteps, scaleSteps, type Steps } from './steps';
import type { CsvMeasurement } from './validateReading';

/** Part of the stored format: with another namespace, every file would import again. */
const ID_NAMESPACE = '6f1c2b0e-5d47-4c58-9a3e-8b7d41e2c9a6';
/** In the canonical unit. It covers the rounding of a weight to 0.1 lb. */
const VALUE_TOLERANCE = 0.025;

function getTimeKey({ kind, localDate, localTime }: CsvMeasurement | Measurement): string {
  return `${kind}/${localDate}/${localTime}`;
}

/**
 * Returns the records to save: the readings that `storedEntries` has neither as a record nor as a
 * tombstone. Identical rows stay separate readings: two drinks can have one date and one amount.
 */
export function* listNewMeasurements(
  measurements: CsvMeasurement[],
  storedEntries: (Measurement | Tombstone)[],
): Steps<Measurement[]> {
  const storedIds = new Set<string>();
  const unmatchedRecordsByTime = new Map<string, Measurement[]>();
  const indexSteps = forEachInSteps(storedEntries, (entry) => {
    storedIds.add(entry.id);
    if (isTombstone(entry)) return;
    const records = unmatchedRecordsByTime.get(getTimeKey(entry)) ?? [];
    records.push(entry);
    unmatchedRecordsByTime.set(getTimeKey(entry), records);
  });
  yield* scaleSteps(indexSteps, 0, 0.1);
  const occurrenceCounts = new Map<string, number>();

  function createId({ kind, sourceTime, value1, value2 }: CsvMeasurement): string {
    const key = [kind, sourceTime, value1.toFixed(2), value2].join('/');
    const occurrenceIndex = occurrenceCounts.get(key) ?? 0;
    occurrenceCounts.set(key, occurrenceIndex + 1);
    return createUuidV5(`${key}/${occurrenceIndex}`, ID_NAMESPACE);
  }

  /** Each stored record matches at most one row. */
  function consumeMatchingRecord(measurement: CsvMeasurement): boolean {
    const records = unmatchedRecordsByTime.get(getTimeKey(measurement)) ?? [];
    const index = records.findIndex(
      ({ value1, value2 }) =>
        Math.abs(value1 - measurement.value1) <= VALUE_TOLERANCE && value2 === measurement.value2,
    );
    if (index !== -1) records.splice(index, 1);
    return index !== -1;
  }

  const newMeasurements: Measurement[] = [];
  const matchSteps = forEachInSteps(measurements, (measurement) => {
    const id = createId(measurement);
    if (consumeMatchingRecord(measurement) || storedIds.has(id)) return;
    const { sourceTime, ...draft } = measurement;
    newMeasurements.push({ ...draft, id, updatedAt: EPOCH_UPDATED_AT });
  });
  yield* scaleSteps(matchSteps, 0.1, 1);
  return newMeasurements;
}
