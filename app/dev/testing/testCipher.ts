import { createCipheriv, createDecipheriv, scryptSync } from 'node:crypto';

import type { Cipher } from '@/platform/cipher';
import { createCipher } from '@/platform/createCipher';

/** Real cryptography. scrypt runs synchronously, because fake timers cannot wait for a thread. */
export const testCipher: Cipher = createCipher({
  createCipheriv,
  createDecipheriv,
  scrypt: (password, salt, keyLength, options, callback) =>
    callback(null, scryptSync(password, salt, keyLength, options)),
});
