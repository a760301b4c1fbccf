import { z } from 'zod';

import type { LocalDate } from '../dates/localDate';
import { LAB_FIELDS, labUnitIdsSchema } from '../labs/labFields';
import { datedRecordSchema, timestampSchema, type OmitFields } from '../records/record';
import { AGE, HEIGHT, WEIGHT } from '../units/bodyQuantities';
import { createValueSchema, type Quantity } from '../units/quantity';
import { calculateApri } from './apri';
import { BMI_BANDS, calculateBmi } from './bmi';
import { calculateFib4 } from './fib4';
import { FIBROSIS_BANDS } from './fibrosisBand';

export const CALCULATOR_KINDS = ['fib4', 'apri', 'bmi'] as const;
export type CalculatorKind = (typeof CALCULATOR_KINDS)[number];

const { ast, alt, astUpperLimit, plateletCount } = LAB_FIELDS;

/** Each calculator's inputs, in form order. */
export const CALCULATOR_FIELDS = {
  fib4: { ageYears: AGE, ast, alt, plateletCount },
  apri: { ast, astUpperLimit, plateletCount },
  bmi: { weightKg: WEIGHT, heightCm: HEIGHT },
} satisfies Record<CalculatorKind, Record<string, Quantity>>;

function createInputsSchema<FieldId extends string>(
  fields: Record<FieldId, Quantity>,
): z.ZodObject<Record<FieldId, z.ZodNumber>> {
  const entries = Object.entries<Quantity>(fields).map(([id, field]) => [
    id,
    createValueSchema(field),
  ]);
  return z.object(Object.fromEntries(entries) as Record<FieldId, z.ZodNumber>);
}

const INPUTS_SCHEMAS = {
  fib4: createInputsSchema(CALCULATOR_FIELDS.fib4),
  apri: createInputsSchema(CALCULATOR_FIELDS.apri),
  bmi: createInputsSchema(CALCULATOR_FIELDS.bmi),
};

/** `localDate` is the date of the blood test or weighing. `result` is unrounded. */
const baseSchema = datedRecordSchema.extend({
  result: z.number(),
  /** The unit in which each lab input was typed, by field id. */
  labUnitIds: labUnitIdsSchema,
  createdAt: timestampSchema,
});

export const calculationSchema = z.discriminatedUnion('kind', [
  baseSchema.extend({
    kind: z.literal('fib4'),
    inputs: INPUTS_SCHEMAS.fib4,
    band: z.enum(FIBROSIS_BANDS),
  }),
  baseSchema.extend({
    kind: z.literal('apri'),
    inputs: INPUTS_SCHEMAS.apri,
    band: z.enum(FIBROSIS_BANDS),
  }),
  baseSchema.extend({
    kind: z.literal('bmi'),
    inputs: INPUTS_SCHEMAS.bmi,
    band: z.enum(BMI_BANDS),
  }),
]);
export type Calculation = z.infer<typeof calculationSchema>;

/** A calculator's outcome, saved or not. */
export type Score = OmitFields<Calculation, 'id' | 'updatedAt' | 'createdAt' | 'labUnitIds'>;

/** `values` holds canonical values by field id. Throws if one that `kind` needs is absent or invalid. */
export function calculateScore(
  kind: CalculatorKind,
  values: Record<string, number | null>,
  localDate: LocalDate,
): Score {
  switch (kind) {
    case 'fib4': {
      const inputs = INPUTS_SCHEMAS.fib4.parse(values);
      const { value, band } = calculateFib4(inputs);
      return { kind, inputs, result: value, band, localDate };
    }
    case 'apri': {
      const inputs = INPUTS_SCHEMAS.apri.parse(values);
      const { value, band } = calculateApri(inputs);
      return { kind, inputs, result: value, band, localDate };
    }
    case 'bmi': {
      const inputs = INPUTS_SCHEMAS.bmi.parse(values);
      const { value, band } = calculateBmi(inputs);
      return { kind, inputs, result: value, band, localDate };
    }
  }
}
