import { v5 as createUuidV5 } from 'uuid';

import { toLocalDate, toLocalTime } from '../dates/localDate';
import {
  MEASUREMENT_QUANTITIES,
  measurementSchema,
  type Measurement,
} from '../measurements/measurement';
import type { Draft } from '../records/record';
import { GLUCOSE } from '../units/bodyQuantities';
import { getUnit } from '../units/quantity';

export const HEALTH_KINDS = ['weight', 'bp', 'hr', 'glucose'] as const;
export type HealthKind = (typeof HEALTH_KINDS)[number];

/** Part of the stored format: every device must derive the same ids. */
const SAMPLE_ID_NAMESPACE = 'b3d5a7c1-42e9-4f68-8c0a-59e1f7d2a634';

/** One reading of a health app, not yet validated. */
export interface HealthSample {
  kind: HealthKind;
  takenAt: Date;
  /** The UTC offset at which the reading was taken, if the health app recorded it. */
  utcOffsetSeconds?: number;
  /** In kg, mmHg (systolic), bpm or mg/dL. */
  value1: number;
  /** The diastolic value of a blood pressure, in mmHg. */
  value2?: number;
}

export type ImportedMeasurement = Draft<Measurement> & { id: string };

/**
 * Derived from the kind and the second, because a health app's own id for a reading differs between
 * Android phones, between platforms and between two apps that wrote the same reading.
 * A blood pressure adds its values: it is often repeated, and some monitors record only the minute.
 */
function getMeasurementId({ kind, takenAt, value1, value2 }: HealthSample): string {
  const parts = [kind, Math.floor(takenAt.getTime() / 1000)];
  if (value2 !== undefined) parts.push(Math.round(value1), Math.round(value2));
  return createUuidV5(parts.join('/'), SAMPLE_ID_NAMESPACE);
}

function getCanonicalValue({ kind, value1 }: HealthSample): number {
  if (kind === 'glucose') return value1 * getUnit(GLUCOSE, 'mg/dL').factor;
  return MEASUREMENT_QUANTITIES[kind].isInteger ? Math.round(value1) : value1;
}

function getLocalDateTime({
  takenAt,
  utcOffsetSeconds,
}: HealthSample): Pick<Measurement, 'localDate' | 'localTime'> {
  if (utcOffsetSeconds === undefined) {
    return { localDate: toLocalDate(takenAt), localTime: toLocalTime(takenAt) };
  }
  const isoText = new Date(takenAt.getTime() + utcOffsetSeconds * 1000).toISOString();
  return { localDate: isoText.slice(0, 10), localTime: isoText.slice(11, 16) };
}

/** Returns null for a sample that the measurement form would refuse. */
export function convertSample(
  sample: HealthSample,
  { healthAppName, now }: { healthAppName: string; now: Date },
): ImportedMeasurement | null {
  const { kind, takenAt, value2 } = sample;
  if (Number.isNaN(takenAt.getTime()) || takenAt > now) return null;

  const draft: ImportedMeasurement = {
    id: getMeasurementId(sample),
    kind,
    value1: getCanonicalValue(sample),
    value2: value2 === undefined ? null : Math.round(value2),
    unit: getUnit(MEASUREMENT_QUANTITIES[kind]).id,
    takenAt: takenAt.toISOString(),
    ...getLocalDateTime(sample),
    note: `From ${healthAppName}`,
  };
  const { success } = measurementSchema.safeParse({ ...draft, updatedAt: now.toISOString() });
  return success ? draft : null;
}
