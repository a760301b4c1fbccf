import { z } from 'zod';

import { getYear, type LocalDate } from '../dates/localDate';
import { actionTypeIdSchema } from '../habits/actionLog';
import { recordSchema } from '../records/record';
import { GLUCOSE, HEIGHT, WEIGHT } from '../units/bodyQuantities';
import { createUnitIdSchema, createValueSchema } from '../units/quantity';

/** Every device uses this id, so that a merge yields one profile. */
export const PROFILE_ID = 'profile';

export const sexSchema = z.enum(['female', 'male', 'other']);
export type Sex = z.infer<typeof sexSchema>;

const unitPreferencesSchema = z.object({
  weight: createUnitIdSchema(WEIGHT),
  height: createUnitIdSchema(HEIGHT),
  glucose: createUnitIdSchema(GLUCOSE),
});
export type UnitPreferences = z.infer<typeof unitPreferencesSchema>;

export const profileSchema = recordSchema.extend({
  birthYear: z.int().nullable(),
  sex: sexSchema.nullable(),
  heightCm: createValueSchema(HEIGHT).nullable(),
  units: unitPreferencesSchema,
  hiddenActionTypeIds: z.array(actionTypeIdSchema),
});
export type Profile = z.infer<typeof profileSchema>;
export type ProfileFields = Omit<Profile, 'id' | 'updatedAt'>;

export type UnitSystem = 'metric' | 'imperial';

export const DEFAULT_UNITS: Record<UnitSystem, UnitPreferences> = {
  metric: { weight: 'kg', height: 'cm', glucose: 'mmol/L' },
  imperial: { weight: 'lb', height: 'ft', glucose: 'mg/dL' },
};

export const EMPTY_PROFILE: ProfileFields = {
  birthYear: null,
  sex: null,
  heightCm: null,
  units: DEFAULT_UNITS.metric,
  hiddenActionTypeIds: [],
};

/** Returns the age reached in the year of `date`, which is one too high before the birthday. */
export function estimateAge(birthYear: number | null, date: LocalDate): number | null {
  return birthYear === null ? null : getYear(date) - birthYear;
}
