import { z } from 'zod';

import { localTimeSchema } from '../dates/localDate';
import { datedRecordSchema, timestampSchema } from '../records/record';

export const ACTION_TYPE_IDS = [
  'water',
  'vegetables',
  'walk',
  'alcoholFree',
  'coffee',
  'medication',
] as const;

export const actionTypeIdSchema = z.enum(ACTION_TYPE_IDS);
export type ActionTypeId = z.infer<typeof actionTypeIdSchema>;

export const actionLogSchema = datedRecordSchema.extend({
  actionTypeId: actionTypeIdSchema,
  loggedAt: timestampSchema,
  /** The wall-clock time of the tap, or null for an entry that was added to an earlier day. */
  localTime: localTimeSchema.nullable(),
});
export type ActionLog = z.infer<typeof actionLogSchema>;
