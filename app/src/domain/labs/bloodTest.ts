import { z } from 'zod';

import { datedRecordSchema } from '../records/record';
import { AGE } from '../units/bodyQuantities';
import { createValueSchema } from '../units/quantity';
import { LAB_FIELDS, labUnitIdsSchema } from './labFields';

/** The values that a lab or a scan measures, in display order. */
export const MEASURED_FIELD_IDS = [
  'alt',
  'ast',
  'plateletCount',
  'ggt',
  'bilirubin',
  'albumin',
  'liverStiffness',
] as const;
export type MeasuredFieldId = (typeof MEASURED_FIELD_IDS)[number];

/** The measured values, and the two further inputs of the scores. */
export const BLOOD_TEST_FIELDS = { ...LAB_FIELDS, ageYears: AGE };

export const bloodTestValuesSchema = z.object(
  Object.fromEntries(
    Object.entries(BLOOD_TEST_FIELDS).map(([id, field]) => [
      id,
      createValueSchema(field).nullable(),
    ]),
  ) as Record<keyof typeof BLOOD_TEST_FIELDS, z.ZodNullable<z.ZodNumber>>,
);

export function hasMeasuredValue(values: Record<string, number | null>): boolean {
  return MEASURED_FIELD_IDS.some((id) => typeof values[id] === 'number');
}

/** One lab report. Its scores are derived on read. */
export const bloodTestSchema = datedRecordSchema.extend({
  /** Canonical values. */
  values: bloodTestValuesSchema.refine(hasMeasuredValue, { error: 'values has no measured value' }),
  /** The report's own unit of each lab field, by field id. */
  unitIds: labUnitIdsSchema,
});
export type BloodTest = z.infer<typeof bloodTestSchema>;
