import { z } from 'zod';

import { createLocalValue, type LocalValue } from './localValue';
import type { StorageContext } from './storageContext';

const appLockSettingsSchema = z.object({
  isEnabled: z.boolean(),
  /** The time in the background after which the app locks. */
  timeoutMinutes: z.number().int().nonnegative(),
});

export interface AppLockValues {
  /** Only the app lock service writes it. */
  appLockSettings: LocalValue<z.infer<typeof appLockSettingsSchema>>;
}

export function createAppLockValues(context: StorageContext): AppLockValues {
  return {
    appLockSettings: createLocalValue(context, {
      name: 'appLockSettings',
      schema: appLockSettingsSchema,
      defaultValue: { isEnabled: false, timeoutMinutes: 1 },
    }),
  };
}
