import {
  DEFAULT_IMPORT_SETTINGS,
  importSettingsSchema,
  type ImportSettings,
} from '@/domain/healthImport/importSettings';

import { createLocalValue, type LocalValue } from './localValue';
import type { StorageContext } from './storageContext';

export interface HealthImportValues {
  /** Not synced, because permissions belong to a device. Only the health import service writes it. */
  healthImportSettings: LocalValue<ImportSettings>;
}

export function createHealthImportValues(context: StorageContext): HealthImportValues {
  return {
    healthImportSettings: createLocalValue(context, {
      name: 'healthImportSettings',
      schema: importSettingsSchema,
      defaultValue: DEFAULT_IMPORT_SETTINGS,
    }),
  };
}
