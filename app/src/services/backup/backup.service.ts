import { createStore } from 'zustand/vanilla';

import { hasErrorCode } from '@/domain/account/requestFailure';
import type { ArchiveInfo } from '@/domain/backup/backupLink';
import {
  getBackupProgress,
  type BackupProgress,
  type BackupStep,
} from '@/domain/backup/backupProgress';
import type { Observable } from '@/storage/observable';
import type { MergeCounts } from '@/storage/syncedTable';

import { deleteKey } from './archiveKey';
import type { BackupDependencies } from './backupDependencies';
import * as operations from './syncOperations';
import { createSyncSteps, type SyncSteps } from './syncSteps';

interface BackupActivity {
  /** Null while no operation runs. */
  progress: BackupProgress | null;
  /** The failure of the last `sync`, until the next operation starts. Never `unauthorized`. */
  syncError: Error | null;
}

/**
 * The signed-in account's backup. Operations run one at a time, in call order, and reject with a
 * BackupError or an ApiError. Uploading needs Pro; restoring and deleting do not.
 */
export interface BackupService {
  activity: Observable<BackupActivity>;
  hasPendingChanges: Observable<boolean>;
  /** Resolves to null if the account has no backup. */
  fetchInfo(): Promise<ArchiveInfo | null>;
  /** Makes the first backup. It never replaces one. */
  create(passphrase: string): Promise<void>;
  /** Merges the backup into this device's records, and turns syncing on. */
  restore(passphrase: string): Promise<MergeCounts>;
  /** Replaces a backup that cannot be opened with this device's records, in one upload. */
  replace(passphrase: string): Promise<void>;
  /** Syncs, and uploads under the new passphrase. It does not need the old one. */
  changePassphrase(passphrase: string): Promise<void>;
  /** Calls made before a run starts share it. */
  sync(): Promise<void>;
  /** Stops syncing on this device and forgets the key. The backup stays. */
  turnOff(): Promise<void>;
  /** Deletes the backup on the server, and turns off. */
  deleteBackup(): Promise<void>;
  /** An iOS keychain entry survives an uninstall. Never rejects. */
  deleteOrphanedKey(): Promise<void>;
}

export function createBackupService(dependencies: BackupDependencies): BackupService {
  const { account, connection, database, secureStore } = dependencies;
  const activityStore = createStore<BackupActivity>(() => ({ progress: null, syncError: null }));
  let lastTask: Promise<unknown> = Promise.resolve();
  let queuedSync: Promise<void> | undefined;

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  }

  function reportProgress(step: BackupStep, fraction = 0): void {
    const current = activityStore.getState().progress;
    const { label, percent } = getBackupProgress(step, fraction);
    // A retry repeats earlier steps, and the indicator must not move back.
    const progress = { label, percent: Math.max(percent, current?.percent ?? 0) };
    if (label !== current?.label || progress.percent !== current.percent) {
      activityStore.setState({ progress });
    }
  }

  async function runOperation<Result>(
    operation: (steps: SyncSteps) => Promise<Result>,
  ): Promise<Result> {
    activityStore.setState({ progress: getBackupProgress('checking', 0), syncError: null });
    try {
      return await operation(createSyncSteps(dependencies, reportProgress));
    } finally {
      activityStore.setState({ progress: null });
    }
  }

  function bindOperation<Result>(
    operation: (
      dependencies: BackupDependencies,
      steps: SyncSteps,
      passphrase: string,
    ) => Promise<Result>,
  ): (passphrase: string) => Promise<Result> {
    return (passphrase) =>
      enqueueTask(() => runOperation((steps) => operation(dependencies, steps, passphrase)));
  }

  async function runSync(): Promise<void> {
    queuedSync = undefined;
    try {
      await runOperation((steps) => operations.syncBackup(dependencies, steps));
    } catch (error) {
      // `database.account` already reports an ended session, and a sign-in would not clear the error.
      if (hasErrorCode(error, 'unauthorized')) throw error;
      activityStore.setState({
        syncError: error instanceof Error ? error : new Error(String(error)),
      });
      throw error;
    }
  }

  async function turnOff(): Promise<void> {
    const link = database.backupLink.getSnapshot();
    if (link) database.backupLink.setValue({ ...link, state: 'off' });
    await deleteKey(secureStore);
  }

  return {
    activity: { getSnapshot: activityStore.getState, subscribe: activityStore.subscribe },
    hasPendingChanges: {
      getSnapshot: connection.changeTracker.hasPendingChanges,
      subscribe: connection.changeTracker.subscribe,
    },
    fetchInfo: async () => (await account.sendRequest((api) => api.getBackupStatus())).backup,
    create: bindOperation(operations.createBackup),
    restore: bindOperation(operations.restoreBackup),
    replace: bindOperation(operations.replaceBackup),
    changePassphrase: bindOperation(operations.changePassphrase),
    sync: () => (queuedSync ??= enqueueTask(runSync)),
    turnOff: () => enqueueTask(turnOff),

    deleteBackup: () =>
      enqueueTask(async () => {
        await account.sendRequest((api) => api.deleteBackup());
        await turnOff();
      }),

    deleteOrphanedKey: () =>
      enqueueTask(async () => {
        if (database.backupLink.getSnapshot() === null) await deleteKey(secureStore);
      }).catch((error: unknown) => console.warn('Deleting the backup key failed', error)),
  };
}
