export type StorageErrorCode =
  /** The keychain call failed. A retry can succeed. */
  | 'keyUnavailable'
  /** A store exists, but the keychain holds no key that matches it. */
  | 'keyMissing'
  /** Stored data does not parse or does not match its schema. */
  | 'corruptData'
  /** A later release of the app wrote the store. */
  | 'newerFormat';

export class StorageError extends Error {
  readonly code: StorageErrorCode;

  constructor(code: StorageErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'StorageError';
    this.code = code;
  }
}
