import { v5 as createUuidV5 } from 'uuid';

import { groupItems } from '../lists/groupItems';
import type { Measurement } from '../measurements/measurement';
import { EPOCH_UPDATED_AT, isTombstone, type Tombstone } from '../records/record';
import type { CsvMeasurement } from './validateReading';

/** Part of the stored format: with another namespace, every file would import again. */
const ID_NAMESPACE = '6f1c2b0e-5d47-4c58-9a3e-8b7d41e2c9a6';
/** In the canonical unit. It covers the rounding of a weight to 0.1 lb. */
const VALUE_TOLERANCE = 0.025;

function getTimeKey({ kind, localDate, localTime }: CsvMeasurement | Measurement): string {
  return `${kind}/${localDate}/${localTime}`;
}

/**
 * Returns a function to call with each measurement of a file, in order. It returns the record to
 * save, or null if `storedEntries` has that reading or its tombstone. Identical rows stay separate
 * readings: two drinks can have one date and one amount.
 */
export function createDeduplicator(
  storedEntries: (Measurement | Tombstone)[],
): (measurement: CsvMeasurement) => Measurement | null {
  const storedIds = new Set(storedEntries.map(({ id }) => id));
  const unmatchedRecordsByTime = groupItems(
    storedEntries.filter((entry): entry is Measurement => !isTombstone(entry)),
    getTimeKey,
  );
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

  return (measurement) => {
    const id = createId(measurement);
    if (consumeMatchingRecord(measurement) || storedIds.has(id)) return null;
    const { sourceTime, ...draft } = measurement;
    return { ...draft, id, updatedAt: EPOCH_UPDATED_AT };
  };
}
