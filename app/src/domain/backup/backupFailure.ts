import { describeRequestFailure, hasErrorCode, type FailureText } from '../account/requestFailure';
import { BackupError, type BackupErrorCode } from './backupError';
import type { BackupInterruption } from './backupLink';

export const BACKUP_PROBLEM_TEXTS: Record<BackupErrorCode | BackupInterruption, FailureText> = {
  wrongPassphrase: {
    title: 'That isn’t the passphrase',
    body: 'Check the capitals and spaces, and try again.',
  },
  damagedArchive: {
    title: 'The backup is damaged',
    body: 'Nothing on this phone has changed. Try again, or start a new backup from a phone that has your record.',
  },
  newerFormat: {
    title: 'Please update Sorrel',
    body: 'The backup was made by a newer version. Nothing has changed. Update the app and try again.',
  },
  backupMissing: {
    title: 'Your backup was deleted',
    body: 'Your record is still on this phone. It won’t be uploaded again unless you start a new backup.',
  },
  passphraseNeeded: {
    title: 'Your backup needs its passphrase',
    body: 'It may have been changed on another phone. Enter it to carry on syncing.',
  },
  accountChanged: {
    title: 'Backup has stopped',
    body: 'This phone was backing up to another account, or to one that was deleted. Nothing goes to this account until you choose.',
  },
  sessionExpired: {
    title: 'Your sign-in has expired',
    body: 'Sign in again to carry on backing up. Your record is still on this phone.',
  },
  conflict: {
    title: 'Another phone changed the backup',
    body: 'Nothing was overwritten. Try again, or restore that backup instead.',
  },
  proRequired: {
    title: 'Backing up needs Sorrel Pro',
    body: 'You can always restore a backup that you already have.',
  },
};

/** Says what went wrong with a backup, a restore or a sync, and what to do next. */
export function describeBackupFailure(error: unknown): FailureText {
  if (error instanceof BackupError) return BACKUP_PROBLEM_TEXTS[error.code];
  if (hasErrorCode(error, 'payload_too_large')) {
    return {
      title: 'Your record is too large to back up',
      body: 'Your last backup is unchanged. Export your data in Settings to keep a copy.',
    };
  }
  return describeRequestFailure(error);
}
