import { z } from 'zod';

import { labUnitIdsSchema } from '../labs/labFields';
import { timestampSchema } from '../records/record';

/** Choices and acknowledgements that belong to one device. */
export const preferencesSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']),
  disclaimerAcceptedAt: timestampSchema.nullable(),
  hasSeenWithdrawalWarning: z.boolean(),
  /** The unit last used for each lab field, by field id. */
  labUnitIds: labUnitIdsSchema,
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  theme: 'system',
  disclaimerAcceptedAt: null,
  hasSeenWithdrawalWarning: false,
  labUnitIds: {},
};
