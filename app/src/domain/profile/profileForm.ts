import { z } from 'zod';

import { AGE, HEIGHT } from '../units/bodyQuantities';
import type { Quantity } from '../units/quantity';
import {
  createOptionalInputSchema,
  createQuantityInput,
  type QuantityInput,
} from '../units/quantityInput';
import { sexSchema, type ProfileFields, type Sex } from './profile';

export interface ProfileFormInput {
  birthYear: QuantityInput;
  sex: Sex | null;
  heightCm: QuantityInput;
}

export type ProfileFormOutput = Pick<ProfileFields, 'birthYear' | 'sex' | 'heightCm'>;

/** Accepts the birth years of the ages that the calculators accept. */
export function createBirthYearQuantity(currentYear: number): Quantity {
  return {
    label: 'Birth year',
    valueName: 'a year',
    minimum: currentYear - AGE.maximum,
    maximum: currentYear - AGE.minimum,
    isInteger: true,
    units: [{ id: 'year', symbol: '', factor: 1, decimalCount: 0 }],
  };
}

export function createProfileFormSchema(
  currentYear: number,
): z.ZodType<ProfileFormOutput, ProfileFormInput> {
  return z.object({
    birthYear: createOptionalInputSchema(createBirthYearQuantity(currentYear)),
    sex: sexSchema.nullable(),
    heightCm: createOptionalInputSchema(HEIGHT),
  });
}

export function createProfileFormInput(
  profile: ProfileFields,
  currentYear: number,
): ProfileFormInput {
  return {
    birthYear: createQuantityInput(createBirthYearQuantity(currentYear), {
      value: profile.birthYear,
    }),
    sex: profile.sex,
    heightCm: createQuantityInput(HEIGHT, {
      value: profile.heightCm,
      unitId: profile.units.height,
    }),
  };
}
