import { TAG_LENGTH } from '@/domain/backup/archiveHeader';
import { concatenateBytes } from '@/domain/backup/bytes';

import type { Cipher } from './cipher';

const ALGORITHM = 'aes-256-gcm';
/** scrypt needs slightly more than 128 × N × r bytes, which exceeds the default limit of 32 MiB. */
const MEMORY_LIMIT_FACTOR = 256;

interface GcmStream {
  setAAD(data: Uint8Array): unknown;
  update(data: Uint8Array): Uint8Array;
  final(): Uint8Array;
}

/** The part of node:crypto's API that react-native-quick-crypto shares. */
export interface CryptoModule {
  scrypt(
    password: string,
    salt: Uint8Array,
    keyLength: number,
    options: { N: number; r: number; p: number; maxmem: number },
    callback: (error: Error | null, derivedKey?: Uint8Array) => void,
  ): void;
  createCipheriv(
    algorithm: typeof ALGORITHM,
    key: Uint8Array,
    nonce: Uint8Array,
  ): GcmStream & { getAuthTag(): Uint8Array };
  createDecipheriv(
    algorithm: typeof ALGORITHM,
    key: Uint8Array,
    nonce: Uint8Array,
  ): GcmStream & { setAuthTag(tag: Uint8Array): unknown };
}

/** The phone passes react-native-quick-crypto, and tests pass node:crypto. */
export function createCipher(crypto: CryptoModule): Cipher {
  return {
    deriveBytes(passphrase, { salt, byteCount, costExponent, blockSize, parallelization }) {
      const cost = 2 ** costExponent;
      const maxmem = MEMORY_LIMIT_FACTOR * cost * blockSize;
      const options = { N: cost, r: blockSize, p: parallelization, maxmem };
      return new Promise((resolve, reject) => {
        crypto.scrypt(passphrase, salt, byteCount, options, (error, bytes) =>
          error || !bytes ? reject(error) : resolve(Uint8Array.from(bytes)),
        );
      });
    },

    encrypt(plaintext, { key, nonce, associatedData }) {
      const cipher = crypto.createCipheriv(ALGORITHM, key, nonce);
      cipher.setAAD(associatedData);
      return concatenateBytes([cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
    },

    decrypt(sealedData, { key, nonce, associatedData }) {
      const decipher = crypto.createDecipheriv(ALGORITHM, key, nonce);
      decipher.setAAD(associatedData);
      decipher.setAuthTag(sealedData.subarray(-TAG_LENGTH));
      const plaintext = decipher.update(sealedData.subarray(0, -TAG_LENGTH));
      try {
        return concatenateBytes([plaintext, decipher.final()]);
      } catch {
        return null;
      }
    },
  };
}
