import { faqUsageSchema, type FaqUsage } from '@/domain/learn/faq';

import { createLocalValue, type LocalValue } from './localValue';
import type { StorageContext } from './storageContext';

export interface LearnValues {
  /** The voice answers of the last day on which a free user played one. */
  faqUsage: LocalValue<FaqUsage | null>;
}

export function createLearnValues(context: StorageContext): LearnValues {
  return {
    faqUsage: createLocalValue(context, {
      name: 'faqUsage',
      schema: faqUsageSchema.nullable(),
      defaultValue: null,
    }),
  };
}
