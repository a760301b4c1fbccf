import { z } from 'zod';

import { localTimeSchema } from '../dates/localDate';
import { compareIsoStrings, datedRecordSchema, timestampSchema } from '../records/record';
import { GLUCOSE, WEIGHT } from '../units/bodyQuantities';
import { createValueSchema, type Quantity } from '../units/quantity';
import { ALCOHOL, DIASTOLIC, HEART_RATE, SYSTOLIC } from './quantities';

export const MEASUREMENT_KINDS = ['weight', 'bp', 'glucose', 'alcohol', 'hr'] as const;
export type MeasurementKind = (typeof MEASUREMENT_KINDS)[number];

/** The quantity of each kind's `value1`. */
export const MEASUREMENT_QUANTITIES: Record<MeasurementKind, Quantity> = {
  weight: WEIGHT,
  bp: SYSTOLIC,
  glucose: GLUCOSE,
  alcohol: ALCOHOL,
  hr: HEART_RATE,
};

export const MAX_NOTE_LENGTH = 500;

const VALUE_SCHEMAS = Object.fromEntries(
  MEASUREMENT_KINDS.map((kind) => [kind, createValueSchema(MEASUREMENT_QUANTITIES[kind])]),
) as Record<MeasurementKind, z.ZodNumber>;

export const measurementSchema = datedRecordSchema
  .extend({
    kind: z.enum(MEASUREMENT_KINDS),
    /** In `unit`. For blood pressure, the systolic value. */
    value1: z.number(),
    /** The diastolic value for blood pressure, and null for every other kind. */
    value2: createValueSchema(DIASTOLIC).nullable(),
    /** The id of the kind's canonical unit. */
    unit: z.string(),
    takenAt: timestampSchema,
    localTime: localTimeSchema,
    note: z.string().max(MAX_NOTE_LENGTH).nullable(),
  })
  .refine(({ kind, value1 }) => VALUE_SCHEMAS[kind].safeParse(value1).success, {
    error: 'value1 is outside the valid range of kind',
  })
  .refine(({ kind, unit }) => unit === MEASUREMENT_QUANTITIES[kind].units[0].id, {
    error: 'unit is not the canonical unit of kind',
  })
  .refine(
    ({ kind, value1, value2 }) =>
      kind === 'bp' ? value2 !== null && value2 < value1 : value2 === null,
    { error: 'value2 must be below value1 for kind "bp" and null for other kinds' },
  );
export type Measurement = z.infer<typeof measurementSchema>;

/** Orders measurements of the same `localDate` chronologically. */
export function compareByTakenAt(first: Measurement, second: Measurement): number {
  return compareIsoStrings(first.takenAt, second.takenAt);
}
