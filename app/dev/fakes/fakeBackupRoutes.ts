import { ApiError, type BackupInfo } from '@sorrel/api-client';

import type { PatientApi } from '@/platform/server';

type BackupRoutes = Pick<
  PatientApi,
  'deleteBackup' | 'downloadBackup' | 'getBackupStatus' | 'uploadBackup'
>;

export interface BackupOwner {
  backup: { info: BackupInfo; bytes: Uint8Array<ArrayBuffer> } | null;
}

interface BackupRouteOptions {
  /** Returns the caller's account, or throws. */
  authorizeCall(name: keyof BackupRoutes): BackupOwner;
  createId(): string;
  getTimestamp(): string;
}

export function createFakeBackupRoutes({
  authorizeCall,
  createId,
  getTimestamp,
}: BackupRouteOptions): BackupRoutes {
  return {
    getBackupStatus: async () => ({
      backup: authorizeCall('getBackupStatus').backup?.info ?? null,
    }),

    async downloadBackup() {
      const { backup } = authorizeCall('downloadBackup');
      return backup && { bytes: backup.bytes.slice(), etag: backup.info.etag };
    },

    async uploadBackup({ archive, deviceId, expectedEtag }) {
      const owner = authorizeCall('uploadBackup');
      const bytes = new Uint8Array(await (archive as Blob).arrayBuffer());
      if ((owner.backup?.info.etag ?? null) !== expectedEtag) {
        throw new ApiError('precondition_failed', 'expectedEtag is not current.');
      }
      const info = {
        etag: `"${createId()}"`,
        sizeBytes: bytes.length,
        deviceId,
        createdAt: getTimestamp(),
      };
      owner.backup = { info, bytes };
      return info;
    },

    async deleteBackup() {
      authorizeCall('deleteBackup').backup = null;
    },
  };
}
