import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import { timestampSchema } from '../records/record';
import { HEALTH_KINDS, type HealthKind } from './healthSample';

/** A scale or a watch can write its readings to the health app long after they were taken. */
const OVERLAP_DAY_COUNT = 30;

export const importSettingsSchema = z.object({
  isEnabled: z.boolean(),
  kinds: z.array(z.enum(HEALTH_KINDS)),
  /** The start of each kind's last complete read that returned a sample. */
  checkpoints: z.partialRecord(z.enum(HEALTH_KINDS), timestampSchema),
  lastImportAt: timestampSchema.nullable(),
});
export type ImportSettings = z.infer<typeof importSettingsSchema>;

export const DEFAULT_IMPORT_SETTINGS: ImportSettings = {
  isEnabled: false,
  kinds: [...HEALTH_KINDS],
  checkpoints: {},
  lastImportAt: null,
};

/** `full` reads the whole history. `recent` continues from the checkpoints. */
export type ImportScope = 'full' | 'recent';

export function getReadStartTime(
  { checkpoints }: ImportSettings,
  { kind, scope, now }: { kind: HealthKind; scope: ImportScope; now: Date },
): Date {
  const checkpoint = checkpoints[kind];
  if (scope === 'full' || checkpoint === undefined) return new Date(0);
  // A checkpoint saved while the clock was ahead would exclude every new sample.
  const checkpointTime = Math.min(Date.parse(checkpoint), now.getTime());
  return new Date(checkpointTime - OVERLAP_DAY_COUNT * millisecondsInDay);
}
