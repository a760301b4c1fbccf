import { ApiError, type TransferProgress } from '@sorrel/api-client';

import { hasActiveSession } from '@/domain/account/account';
import { BackupError } from '@/domain/backup/backupError';
import type { ArchiveInfo, BackupLink } from '@/domain/backup/backupLink';
import type { BackupStep } from '@/domain/backup/backupProgress';
import { RecordSetError, type RecordSet } from '@/domain/records/recordSet';
import type { MergeCounts } from '@/storage/syncedTable';

import { openArchive, sealArchive } from './archive';
import { saveKey, type ArchiveKey } from './archiveKey';
import type { BackupDependencies } from './backupDependencies';

export type ReportProgress = (step: BackupStep, fraction?: number) => void;

interface DownloadedArchive {
  bytes: Uint8Array;
  info: ArchiveInfo;
}

/**
 * The steps of one operation, bound to the account that is signed in at its start. After a sign-out
 * or an erase, each rejects before it writes.
 */
export interface SyncSteps {
  reportProgress: ReportProgress;
  /** Returns this account's link, or null. */
  getLink(): BackupLink | null;
  updateLink(changes: Partial<Pick<BackupLink, 'archive' | 'state'>>): void;
  /** Stores `key` and activates the link. */
  adoptKey(key: ArchiveKey): Promise<void>;
  /** Resolves to null if the account has no backup. */
  fetchInfo(): Promise<ArchiveInfo | null>;
  download(info: ArchiveInfo): Promise<DownloadedArchive>;
  /** Decrypts and validates, and writes nothing. */
  readRecords(bytes: Uint8Array, key: ArchiveKey): Promise<RecordSet>;
  /** Afterwards, changes are pending exactly if this device has entries that `recordSet` lacks. */
  mergeRecords(recordSet: RecordSet, info: ArchiveInfo): Promise<MergeCounts>;
  /** Uploads every record. `key` is adopted if it is new. */
  upload(
    key: ArchiveKey,
    options: { expectedEtag: string | null; isNewKey: boolean },
  ): Promise<void>;
}

export function createSyncSteps(
  dependencies: BackupDependencies,
  reportProgress: ReportProgress,
): SyncSteps {
  const { account, cipher, connection, database, reminders, secureStore, uploadFiles } =
    dependencies;
  const { changeTracker } = connection;
  const initialAccount = database.account.getSnapshot();
  if (!initialAccount || !hasActiveSession(initialAccount)) {
    throw new ApiError('unauthorized', 'No session is active.');
  }
  const accountId = initialAccount.id;

  function assertSameSession(): void {
    if (database.account.getSnapshot() !== initialAccount) {
      throw new ApiError('unauthorized', 'The session ended during the operation.');
    }
  }

  function trackStep(step: BackupStep): { onProgress(fraction: number): void } {
    reportProgress(step);
    return { onProgress: (fraction) => reportProgress(step, fraction) };
  }

  function trackTransfer(
    step: BackupStep,
    byteCount: number,
  ): (progress: TransferProgress) => void {
    const { onProgress } = trackStep(step);
    return ({ transferredBytes }) => onProgress(transferredBytes / byteCount);
  }

  function getLink(): BackupLink | null {
    const link = database.backupLink.getSnapshot();
    return link?.accountId === accountId ? link : null;
  }

  function updateLink(changes: Partial<BackupLink>): void {
    assertSameSession();
    const link = getLink() ?? { accountId, state: 'off', archive: null };
    database.backupLink.setValue({ ...link, ...changes });
  }

  async function adoptKey(key: ArchiveKey, changes?: Partial<BackupLink>): Promise<void> {
    assertSameSession();
    await saveKey(secureStore, key);
    updateLink({ ...changes, state: 'active' });
  }

  function getDeviceId(): string {
    const deviceId = database.backupDeviceId.getSnapshot() ?? connection.createId();
    database.backupDeviceId.setValue(deviceId);
    return deviceId;
  }

  return {
    adoptKey,
    getLink,
    reportProgress,
    updateLink,

    async fetchInfo() {
      assertSameSession();
      return (await account.sendRequest((api) => api.getBackupStatus())).backup;
    },

    async download(info) {
      const onProgress = trackTransfer('downloading', info.sizeBytes);
      const download = await account.sendRequest((api) => api.downloadBackup({ onProgress }));
      if (!download) throw new BackupError('backupMissing', 'The backup was deleted meanwhile');
      const { bytes, etag } = download;
      return { bytes, info: { ...info, etag, sizeBytes: bytes.length } };
    },

    async readRecords(bytes, key) {
      const value = await openArchive(cipher, bytes, key, trackStep('decrypting'));
      try {
        return await database.records.parse(value, trackStep('validating'));
      } catch (cause) {
        if (!(cause instanceof RecordSetError)) throw cause;
        const code = cause.code === 'newerFormat' ? 'newerFormat' : 'damagedArchive';
        throw new BackupError(code, cause.message, { cause });
      }
    },

    async mergeRecords(recordSet, info) {
      assertSameSession();
      const counts = await database.records.merge(recordSet, {
        ...trackStep('merging'),
        prefersIncomingProfile: !getLink()?.archive,
      });
      // The archive can lack entries even if this device changed nothing, so they count as pending
      // until the comparison below. That keeps an interruption from skipping the upload.
      changeTracker.recordChange();
      updateLink({ archive: info });
      const snapshot = await database.records.readSnapshot();
      if (!(await database.records.hasNewerEntries(snapshot.recordSet, recordSet))) {
        assertSameSession();
        changeTracker.markSynced(snapshot.revision);
      }
      // A background task has no listener on the reminders' collections.
      await reminders.notifications.reconcileRequests();
      return counts;
    },

    async upload(key, { expectedEtag, isNewKey }) {
      const encryption = trackStep('encrypting');
      const { recordSet, revision } = await database.records.readSnapshot();
      const bytes = await sealArchive(dependencies, recordSet, key, encryption);
      assertSameSession();
      const onProgress = trackTransfer('uploading', bytes.length);
      const deviceId = getDeviceId();
      try {
        const archive = uploadFiles.createPart(bytes);
        const info = await account.sendRequest((api) =>
          api.uploadBackup({ archive, deviceId, expectedEtag, onProgress }),
        );
        if (isNewKey) await adoptKey(key, { archive: info });
        else updateLink({ archive: info });
        changeTracker.markSynced(revision);
      } finally {
        uploadFiles.deletePart();
      }
    },
  };
}
