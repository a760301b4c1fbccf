import { createCipheriv, createDecipheriv, scryptSync } from 'node:crypto';

import type { Cipher } from '@/platform/cipher';
import { createCipher } from '@/platform/createCipher';

const MINIMUM_SCRYPT_COST = 2;

/**
 * Real AES. scrypt runs at its minimum cost, which the archive's own tests don't use, and
 * synchronously, because fake timers cannot wait for a thread.
 */
export const testCipher: Cipher = createCipher({
  createCipheriv,
  createDecipheriv,
  scrypt: (password, salt, keyLength, options, callback) =>
    callback(null, scryptSync(password, salt, keyLength, { ...options, N: MINIMUM_SCRYPT_COST })),
});
