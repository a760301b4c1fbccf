import { deleteKey } from './archiveKey';
import type { BackupService } from './backup.service';
import type { BackupDependencies } from './backupDependencies';

export interface DeletionService {
  /** Deletes the backup, the account and its chat. The health record stays on the phone. */
  deleteAccount(): Promise<void>;
  /**
   * Deletes the backup, the account and its chat, and then erases the phone. If a request fails, it
   * rejects with the health record intact.
   */
  deleteEverything(): Promise<void>;
  /** Signs out and erases the phone. The server keeps what it has. */
  signOutAndErase(): Promise<void>;
  /** Destroys the store, its keys, notifications and temporary files. The store need not be readable. */
  erasePhone(): Promise<void>;
}

export function createDeletionService(
  dependencies: BackupDependencies,
  backup: BackupService,
): DeletionService {
  const { account, connection, fileSharing, notifications, pro, secureStore, uploadFiles } =
    dependencies;

  async function removeNotifications(): Promise<void> {
    for (const { id } of await notifications.listScheduled()) await notifications.cancel(id);
    for (const { request } of await notifications.listDelivered()) {
      await notifications.dismiss(request.id);
    }
  }

  async function erasePhone(): Promise<void> {
    await deleteKey(secureStore);
    await connection.erase();
    // The record is gone by now, so no failure below is reported as a failed erase. Each launch
    // also cancels unplanned notifications and deletes shared files.
    await Promise.allSettled([
      removeNotifications(),
      fileSharing.deleteTemporaryFiles(),
      Promise.resolve().then(uploadFiles.deletePart),
      pro.refreshOwnership(),
    ]);
  }

  async function deleteAccount(): Promise<void> {
    await backup.deleteBackup();
    await account.deleteAccount();
  }

  return {
    deleteAccount,
    erasePhone,

    async deleteEverything() {
      await deleteAccount();
      await erasePhone();
    },

    async signOutAndErase() {
      await account.signOut();
      await erasePhone();
    },
  };
}
