import { z } from 'zod';

import { backupLinkSchema, type BackupLink } from '@/domain/backup/backupLink';

import { createLocalValue, type LocalValue } from './localValue';
import type { StorageContext } from './storageContext';

/** Only the backup services write these. */
export interface BackupValues {
  /** A random id that the server records with an upload. Null before the first one. */
  backupDeviceId: LocalValue<string | null>;
  /** Null if this device has never backed up or restored. It outlasts a sign-out. */
  backupLink: LocalValue<BackupLink | null>;
}

export function createBackupValues(context: StorageContext): BackupValues {
  return {
    backupDeviceId: createLocalValue(context, {
      name: 'backupDeviceId',
      schema: z.string().nullable(),
      defaultValue: null,
    }),
    backupLink: createLocalValue(context, {
      name: 'backupLink',
      schema: backupLinkSchema.nullable(),
      defaultValue: null,
    }),
  };
}
