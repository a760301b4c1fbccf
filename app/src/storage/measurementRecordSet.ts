import { getMonth } from '@/domain/dates/localDate';
import { groupItems } from '@/domain/lists/groupItems';
import type { Measurement, MeasurementKind } from '@/domain/measurements/measurement';
import type { RecordSet } from '@/domain/records/recordSet';

import { STORE_FORMAT_VERSION } from './encryptedStore';

export function getMeasurementCollectionName(kind: MeasurementKind): string {
  return `measurements.${kind}`;
}

/** For `database.records.merge`, which unlike a collection's `save` keeps each `updatedAt`. */
export function createMeasurementRecordSet(measurements: Measurement[]): RecordSet {
  const collections: RecordSet['collections'] = {};
  for (const [kind, records] of groupItems(measurements, (measurement) => measurement.kind)) {
    const recordsByMonth = groupItems(records, ({ localDate }) => getMonth(localDate));
    collections[getMeasurementCollectionName(kind)] = Object.fromEntries(recordsByMonth);
  }
  return { formatVersion: STORE_FORMAT_VERSION, collections };
}
