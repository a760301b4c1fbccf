import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues, randomUUID } from 'expo-crypto';

import type { Cryptography } from '../cryptography';

export const nativeCryptography: Cryptography = {
  // expo-crypto's own getRandomBytes can fall back to Math.random in development.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  createUuid: () => randomUUID(),
  hashSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
