import { z } from 'zod';

import {
  DEFAULT_SCRYPT_PARAMETERS,
  KEY_CHECK_LENGTH,
  keyDescriptorSchema,
  SALT_LENGTH,
  type KeyDescriptor,
} from '@/domain/backup/archiveHeader';
import { BackupError } from '@/domain/backup/backupError';
import { decodeHex, encodeHex } from '@/domain/backup/bytes';
import { normalizePassphrase } from '@/domain/backup/passphrase';
import type { Adapters } from '@/platform/adapters';
import type { Cipher } from '@/platform/cipher';
import type { SecureStore } from '@/platform/secureStore';

const KEYCHAIN_ENTRY_NAME = 'backupKey';
const KEY_LENGTH = 32;

const archiveKeySchema = keyDescriptorSchema.extend({ secret: z.hex().length(2 * KEY_LENGTH) });
/** An AES-256 key, and the descriptor that goes into each archive's header. */
export type ArchiveKey = z.infer<typeof archiveKeySchema>;

export type ArchiveAdapters = Pick<Adapters, 'cipher' | 'cryptography'>;

async function deriveKey(
  cipher: Cipher,
  passphrase: string,
  { salt, scrypt }: Omit<KeyDescriptor, 'keyCheck'>,
): Promise<ArchiveKey> {
  const bytes = await cipher.deriveBytes(normalizePassphrase(passphrase), {
    ...scrypt,
    salt: decodeHex(salt),
    byteCount: KEY_LENGTH + KEY_CHECK_LENGTH,
  });
  const secret = encodeHex(bytes.subarray(0, KEY_LENGTH));
  return { salt, scrypt, secret, keyCheck: encodeHex(bytes.subarray(KEY_LENGTH)) };
}

export function createKey(
  { cipher, cryptography }: ArchiveAdapters,
  passphrase: string,
): Promise<ArchiveKey> {
  const salt = encodeHex(cryptography.getRandomBytes(SALT_LENGTH));
  return deriveKey(cipher, passphrase, { salt, scrypt: DEFAULT_SCRYPT_PARAMETERS });
}

/** Derives the key that `descriptor` describes. Rejects with `wrongPassphrase`. */
export async function recoverKey(
  cipher: Cipher,
  passphrase: string,
  descriptor: KeyDescriptor,
): Promise<ArchiveKey> {
  const key = await deriveKey(cipher, passphrase, descriptor);
  if (key.keyCheck === descriptor.keyCheck) return key;
  throw new BackupError('wrongPassphrase', 'The derived keyCheck differs from the header');
}

/** Resolves to null if the keychain has no usable entry, and rejects if it cannot be read. */
export async function loadKey(secureStore: SecureStore): Promise<ArchiveKey | null> {
  const text = await secureStore.getItem(KEYCHAIN_ENTRY_NAME);
  return text === null ? null : (archiveKeySchema.safeParse(JSON.parse(text)).data ?? null);
}

export function saveKey(secureStore: SecureStore, key: ArchiveKey): Promise<void> {
  return secureStore.setItem(KEYCHAIN_ENTRY_NAME, JSON.stringify(key));
}

export function deleteKey(secureStore: SecureStore): Promise<void> {
  return secureStore.deleteItem(KEYCHAIN_ENTRY_NAME);
}
