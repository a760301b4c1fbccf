export type BackupErrorCode =
  | 'wrongPassphrase'
  /** The archive is truncated, altered, or holds an invalid record. */
  | 'damagedArchive'
  /** A later release of the app wrote the archive. */
  | 'newerFormat'
  /** The account has no backup. */
  | 'backupMissing'
  /** This device has no key for the archive on the server. */
  | 'passphraseNeeded'
  /** Another device wrote the backup first, and this one cannot merge or has run out of attempts. */
  | 'conflict'
  | 'proRequired';

export class BackupError extends Error {
  readonly code: BackupErrorCode;

  constructor(code: BackupErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'BackupError';
    this.code = code;
  }
}

export function isBackupError(error: unknown, code: BackupErrorCode): boolean {
  return error instanceof BackupError && error.code === code;
}
