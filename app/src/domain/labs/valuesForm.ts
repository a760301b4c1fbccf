import { z } from 'zod';

import { localDateSchema, type LocalDate } from '../dates/localDate';
import type { Quantity } from '../units/quantity';
import {
  createInputSchema,
  createOptionalInputSchema,
  createQuantityInput,
  type QuantityInput,
} from '../units/quantityInput';
import { ENZYME_FIELD_IDS, isLabFieldId } from './labFields';

/** The form of a calculator or a blood test: a date, and one number for each field id. */
export interface ValuesFormInput {
  localDate: LocalDate;
  values: Record<string, QuantityInput>;
}

export interface ValuesFormOutput {
  localDate: LocalDate;
  /** Canonical values. An empty optional field is null. */
  values: Record<string, number | null>;
}

function mapFields<Value>(
  fields: Record<string, Quantity>,
  getValue: (quantity: Quantity, fieldId: string) => Value,
): Record<string, Value> {
  return Object.fromEntries(
    Object.entries(fields).map(([id, quantity]) => [id, getValue(quantity, id)]),
  );
}

export function createValuesFormSchema(
  fields: Record<string, Quantity>,
  { isOptional }: { isOptional: boolean },
): z.ZodType<ValuesFormOutput, ValuesFormInput> {
  const createFieldSchema = isOptional ? createOptionalInputSchema : createInputSchema;
  return z.object({
    localDate: localDateSchema,
    values: z.object(mapFields(fields, createFieldSchema)),
  });
}

export function createValuesFormInput(
  fields: Record<string, Quantity>,
  { localDate, values, unitIds }: ValuesFormOutput & { unitIds: Record<string, string> },
): ValuesFormInput {
  return {
    localDate,
    values: mapFields(fields, (quantity, id) =>
      createQuantityInput(quantity, { value: values[id], unitId: unitIds[id] }),
    ),
  };
}

/** Returns the selected unit of each lab field. A selected enzyme unit applies to every enzyme. */
export function getLabUnitIds({ values }: ValuesFormInput): Record<string, string> {
  const enzymeUnitId = values.ast?.unitId;
  const enzymeEntries =
    enzymeUnitId === undefined ? [] : ENZYME_FIELD_IDS.map((id) => [id, enzymeUnitId]);
  const selectedEntries = Object.entries(values)
    .filter(([id]) => isLabFieldId(id))
    .map(([id, { unitId }]) => [id, unitId]);
  return Object.fromEntries([...enzymeEntries, ...selectedEntries]);
}
