import { z } from 'zod';

import { OWNERSHIP_STATES, type Ownership } from '@/platform/billing';

import { createLocalValue, type LocalValue } from './localValue';
import type { StorageContext } from './storageContext';

export interface ProValues {
  /** The last ownership that the store reported. Only the Pro service writes it. */
  proOwnership: LocalValue<Ownership>;
}

export function createProValues(context: StorageContext): ProValues {
  return {
    proOwnership: createLocalValue<Ownership>(context, {
      name: 'proOwnership',
      schema: z.enum(OWNERSHIP_STATES),
      defaultValue: 'notOwned',
    }),
  };
}
