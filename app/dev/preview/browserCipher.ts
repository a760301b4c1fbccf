import { gcm } from '@noble/ciphers/aes.js';
import { scryptAsync } from '@noble/hashes/scrypt.js';

import type { Cipher } from '@/platform/cipher';

/** Web Crypto has no scrypt, and its AES is asynchronous. */
export const browserCipher: Cipher = {
  deriveBytes: (passphrase, { salt, byteCount, costExponent, blockSize, parallelization }) =>
    scryptAsync(passphrase, salt, {
      N: 2 ** costExponent,
      r: blockSize,
      p: parallelization,
      dkLen: byteCount,
    }),

  encrypt: (plaintext, { key, nonce, associatedData }) =>
    gcm(key, nonce, associatedData).encrypt(plaintext),

  decrypt(sealedData, { key, nonce, associatedData }) {
    try {
      return gcm(key, nonce, associatedData).decrypt(sealedData);
    } catch {
      return null;
    }
  },
};
