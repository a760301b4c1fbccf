import { visitDetailsSchema, type VisitDetails } from '@/domain/reports/reportOptions';

import { createLocalValue, type LocalValue } from './localValue';
import type { StorageContext } from './storageContext';

export interface ReportValues {
  visitDetails: LocalValue<VisitDetails>;
}

export function createReportValues(context: StorageContext): ReportValues {
  return {
    visitDetails: createLocalValue(context, {
      name: 'visitDetails',
      schema: visitDetailsSchema,
      defaultValue: { name: '', questions: '' },
    }),
  };
}
