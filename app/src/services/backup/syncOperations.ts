import { hasErrorCode } from '@/domain/account/requestFailure';
import { parseHeader } from '@/domain/backup/archiveHeader';
import { BackupError, isBackupError } from '@/domain/backup/backupError';
import type { ArchiveInfo } from '@/domain/backup/backupLink';
import type { MergeCounts } from '@/storage/syncedTable';

import { createKey, loadKey, recoverKey, type ArchiveKey } from './archiveKey';
import type { BackupDependencies } from './backupDependencies';
import type { SyncSteps } from './syncSteps';

const MAX_UPLOAD_ATTEMPT_COUNT = 5;

async function fetchExistingInfo(steps: SyncSteps): Promise<ArchiveInfo> {
  const info = await steps.fetchInfo();
  if (!info) throw new BackupError('backupMissing', 'The account has no backup');
  return info;
}

/** Resolves to false if the server refused `expectedEtag`. */
async function tryUpload(
  steps: SyncSteps,
  ...uploadArguments: Parameters<SyncSteps['upload']>
): Promise<boolean> {
  try {
    await steps.upload(...uploadArguments);
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'precondition_failed')) return false;
    throw error;
  }
}

async function deriveNewKey(
  dependencies: BackupDependencies,
  steps: SyncSteps,
  passphrase: string,
): Promise<ArchiveKey> {
  if (!dependencies.pro.isPro()) throw new BackupError('proRequired', 'An upload requires Pro');
  steps.reportProgress('derivingKey');
  return createKey(dependencies, passphrase);
}

async function mergeAndUpload(
  { connection, pro, secureStore }: BackupDependencies,
  steps: SyncSteps,
  newKey: ArchiveKey | undefined,
): Promise<void> {
  const key = await loadKey(secureStore);
  if (!key) throw new BackupError('passphraseNeeded', 'The keychain has no backup key');

  for (let attempt = 1; attempt <= MAX_UPLOAD_ATTEMPT_COUNT; attempt += 1) {
    let info = await fetchExistingInfo(steps);
    if (info.etag !== steps.getLink()?.archive?.etag) {
      const download = await steps.download(info);
      info = download.info;
      await steps.mergeRecords(await steps.readRecords(download.bytes, key), info);
    }
    const isNewKey = newKey !== undefined;
    const needsUpload = isNewKey || (pro.isPro() && connection.changeTracker.hasPendingChanges());
    if (!needsUpload) return;
    if (await tryUpload(steps, newKey ?? key, { expectedEtag: info.etag, isNewKey })) return;
  }
  throw new BackupError('conflict', `The ETag changed in ${MAX_UPLOAD_ATTEMPT_COUNT} attempts`);
}

/**
 * Downloads and merges the archive if it changed, then uploads if this device has more. It never
 * creates a backup, and it stops the link if the backup is gone or has another key.
 */
export async function syncBackup(
  dependencies: BackupDependencies,
  steps: SyncSteps,
  newKey?: ArchiveKey,
): Promise<void> {
  if (steps.getLink()?.state !== 'active') {
    throw new BackupError('passphraseNeeded', 'The link to this account is not active');
  }
  try {
    await mergeAndUpload(dependencies, steps, newKey);
  } catch (error) {
    for (const state of ['backupMissing', 'passphraseNeeded'] as const) {
      if (isBackupError(error, state)) steps.updateLink({ state });
    }
    throw error;
  }
}

export async function restoreBackup(
  { cipher, reminders }: BackupDependencies,
  steps: SyncSteps,
  passphrase: string,
): Promise<MergeCounts> {
  const { bytes, info } = await steps.download(await fetchExistingInfo(steps));
  const header = parseHeader(bytes);
  steps.reportProgress('derivingKey');
  const key = await recoverKey(cipher, passphrase, header);
  const recordSet = await steps.readRecords(bytes, key);
  // Adopted before the merge, so that the next sync completes an interrupted one.
  await steps.adoptKey(key);
  const counts = await steps.mergeRecords(recordSet, info);
  // On a new phone, restored reminders stay silent until the user allows notifications.
  if (reminders.notifications.status.getSnapshot().problem === 'permissionUndetermined') {
    void reminders.notifications.requestPermission();
  }
  return counts;
}

/**
 * Restores a backup that this device has no key for. The backup is this device's own if the response
 * to an earlier upload was lost. Resolves to false if `passphrase` does not open it.
 */
async function tryRestore(...restoreArguments: Parameters<typeof restoreBackup>): Promise<boolean> {
  try {
    await restoreBackup(...restoreArguments);
    return true;
  } catch (error) {
    if (isBackupError(error, 'wrongPassphrase')) return false;
    throw error;
  }
}

export async function createBackup(
  dependencies: BackupDependencies,
  steps: SyncSteps,
  passphrase: string,
): Promise<void> {
  const key = await deriveNewKey(dependencies, steps, passphrase);
  if (await tryUpload(steps, key, { expectedEtag: null, isNewKey: true })) return;
  if (await tryRestore(dependencies, steps, passphrase)) return;
  throw new BackupError('conflict', 'A backup with another passphrase exists');
}

export async function replaceBackup(
  dependencies: BackupDependencies,
  steps: SyncSteps,
  passphrase: string,
): Promise<void> {
  const expectedEtag = (await steps.fetchInfo())?.etag ?? null;
  const key = await deriveNewKey(dependencies, steps, passphrase);
  if (await tryUpload(steps, key, { expectedEtag, isNewKey: true })) return;
  throw new BackupError('conflict', `The ETag is no longer ${expectedEtag}`);
}

export async function changePassphrase(
  dependencies: BackupDependencies,
  steps: SyncSteps,
  passphrase: string,
): Promise<void> {
  try {
    await syncBackup(dependencies, steps, await deriveNewKey(dependencies, steps, passphrase));
  } catch (error) {
    const hasOtherKey = steps.getLink()?.state === 'passphraseNeeded';
    if (!hasOtherKey || !(await tryRestore(dependencies, steps, passphrase))) throw error;
  }
}
