import { z } from 'zod';

import type { Account } from '../account/account';

/** Ties this device's records to one account's backup. Its key is in the keychain. */
export const backupLinkSchema = z.object({
  accountId: z.string(),
  /** Only an active link syncs. The user chose `off`; the other two states await their decision. */
  state: z.enum(['active', 'off', 'backupMissing', 'passphraseNeeded']),
  /** The last archive that this device merged or uploaded. Null until a first restore completes. */
  archive: z.object({ etag: z.string(), sizeBytes: z.int(), createdAt: z.string() }).nullable(),
});
export type BackupLink = z.infer<typeof backupLinkSchema>;
export type ArchiveInfo = NonNullable<BackupLink['archive']>;

export type BackupInterruption =
  'accountChanged' | 'sessionExpired' | 'backupMissing' | 'passphraseNeeded';

export function isLinkActive(link: BackupLink | null, account: Account | null): link is BackupLink {
  return link?.state === 'active' && link.accountId === account?.id;
}

/** Returns why a backup that the user turned on has stopped, or null. */
export function getInterruption(
  link: BackupLink | null,
  account: Account | null,
): BackupInterruption | null {
  if (link === null || link.state === 'off' || account === null) return null;
  // The same address also has a new id after its account, and so its backup, was deleted.
  if (link.accountId !== account.id) return 'accountChanged';
  if (account.isSessionExpired) return 'sessionExpired';
  return link.state === 'active' ? null : link.state;
}

/** Returns whether this device's records were backed up to an account other than `account`. */
export function belongsToOtherAccount(link: BackupLink | null, account: Account): boolean {
  return link !== null && link.accountId !== account.id;
}

export type SyncState = 'restoreUnfinished' | 'failed' | 'needsPro' | 'pending' | 'synced';

/** Returns the highest-priority state of an active link. */
export function getSyncState(
  link: BackupLink,
  {
    hasFailed,
    hasPendingChanges,
    isPro,
  }: Record<'hasFailed' | 'hasPendingChanges' | 'isPro', boolean>,
): SyncState {
  if (link.archive === null) return 'restoreUnfinished';
  if (hasFailed) return 'failed';
  if (!isPro) return 'needsPro';
  return hasPendingChanges ? 'pending' : 'synced';
}
