import type { ScryptParameters } from '@/domain/backup/archiveHeader';

interface CipherParameters {
  /** 32 bytes. */
  key: Uint8Array;
  /** 12 bytes, never used twice with one key. */
  nonce: Uint8Array;
  /** Authenticated, but not encrypted. */
  associatedData: Uint8Array;
}

/** scrypt and AES-256-GCM. */
export interface Cipher {
  deriveBytes(
    passphrase: string,
    options: ScryptParameters & { salt: Uint8Array; byteCount: number },
  ): Promise<Uint8Array>;
  /** Returns the ciphertext followed by the 16-byte tag. */
  encrypt(plaintext: Uint8Array, parameters: CipherParameters): Uint8Array;
  /** Returns null if authentication fails. */
  decrypt(sealedData: Uint8Array, parameters: CipherParameters): Uint8Array | null;
}
