import {
  encodeHeader,
  HEADER_LENGTH,
  NONCE_LENGTH,
  parseHeader,
  TAG_LENGTH,
} from '@/domain/backup/archiveHeader';
import { BackupError } from '@/domain/backup/backupError';
import { concatenateBytes, decodeHex } from '@/domain/backup/bytes';
import type { RecordSet } from '@/domain/records/recordSet';
import type { Cipher } from '@/platform/cipher';
import type { ProgressOptions } from '@/storage/progress';

import type { ArchiveAdapters, ArchiveKey } from './archiveKey';
import { decodePayload, encodePayload } from './archivePayload';

/** Compresses and encrypts `recordSet`. The header is the associated data. */
export async function sealArchive(
  { cipher, cryptography }: ArchiveAdapters,
  recordSet: RecordSet,
  { secret, ...descriptor }: ArchiveKey,
  options?: ProgressOptions,
): Promise<Uint8Array<ArrayBuffer>> {
  const payload = await encodePayload(recordSet, options);
  const nonce = cryptography.getRandomBytes(NONCE_LENGTH);
  const header = encodeHeader({ ...descriptor, nonce, sealedLength: payload.length + TAG_LENGTH });
  const parameters = { key: decodeHex(secret), nonce, associatedData: header };
  return concatenateBytes([header, cipher.encrypt(payload, parameters)]);
}

/** Returns a record set that is not yet validated. Rejects with a BackupError. */
export async function openArchive(
  cipher: Cipher,
  archive: Uint8Array,
  key: ArchiveKey,
  options?: ProgressOptions,
): Promise<unknown> {
  const { keyCheck, nonce } = parseHeader(archive);
  if (keyCheck !== key.keyCheck) {
    throw new BackupError('passphraseNeeded', "The header's keyCheck belongs to another key");
  }
  const payload = cipher.decrypt(archive.subarray(HEADER_LENGTH), {
    key: decodeHex(key.secret),
    nonce,
    associatedData: archive.subarray(0, HEADER_LENGTH),
  });
  if (payload === null) throw new BackupError('damagedArchive', 'The tag does not match');
  try {
    return await decodePayload(payload, options);
  } catch (cause) {
    throw new BackupError('damagedArchive', 'The payload is malformed', { cause });
  }
}
