import { z } from 'zod';

import { BackupError } from './backupError';
import { concatenateBytes, decodeHex, encodeHex } from './bytes';

/** Increment on any change to the header, the cipher or the payload's framing. */
const ARCHIVE_FORMAT_VERSION = 1;

export const SALT_LENGTH = 16;
export const KEY_CHECK_LENGTH = 16;
export const NONCE_LENGTH = 12;
export const TAG_LENGTH = 16;

/** "SRRL" in ASCII. */
const MAGIC_HEX = '5352524c';
/** The offset of each field. Integers are unsigned and big-endian. */
const OFFSETS = {
  version: 4,
  costExponent: 5,
  blockSize: 6,
  parallelization: 7,
  salt: 8,
  keyCheck: 24,
  nonce: 40,
  sealedLength: 52,
};
export const HEADER_LENGTH = 56;

/** The limits keep a forged header from exhausting memory (at most 128 MiB) or time. */
const scryptParametersSchema = z.object({
  /** N is 2 to this power. */
  costExponent: z.int().min(15).max(17),
  /** r */
  blockSize: z.literal(8),
  /** p */
  parallelization: z.int().min(1).max(4),
});
export type ScryptParameters = z.infer<typeof scryptParametersSchema>;

export const DEFAULT_SCRYPT_PARAMETERS: ScryptParameters = {
  costExponent: 15,
  blockSize: 8,
  parallelization: 3,
};

/** The public description of a key. Bytes are in hexadecimal. */
export const keyDescriptorSchema = z.object({
  scrypt: scryptParametersSchema,
  salt: z.hex().length(2 * SALT_LENGTH),
  /** scrypt's output after the key. It tells a wrong passphrase from a damaged archive. */
  keyCheck: z.hex().length(2 * KEY_CHECK_LENGTH),
});
export type KeyDescriptor = z.infer<typeof keyDescriptorSchema>;

export interface ArchiveHeader extends KeyDescriptor {
  nonce: Uint8Array;
  /** The length of the ciphertext and its tag. */
  sealedLength: number;
}

export function encodeHeader({
  scrypt,
  salt,
  keyCheck,
  nonce,
  sealedLength,
}: ArchiveHeader): Uint8Array {
  const { costExponent, blockSize, parallelization } = scrypt;
  const bytes = concatenateBytes([
    decodeHex(MAGIC_HEX),
    Uint8Array.of(ARCHIVE_FORMAT_VERSION, costExponent, blockSize, parallelization),
    decodeHex(salt),
    decodeHex(keyCheck),
    nonce,
    new Uint8Array(Uint32Array.BYTES_PER_ELEMENT),
  ]);
  new DataView(bytes.buffer).setUint32(OFFSETS.sealedLength, sealedLength);
  return bytes;
}

/** Checks everything that needs no key. Throws a BackupError. */
export function parseHeader(archive: Uint8Array): ArchiveHeader {
  const readHex = (offset: number, length: number): string =>
    encodeHex(archive.subarray(offset, offset + length));

  if (readHex(0, OFFSETS.version) !== MAGIC_HEX) {
    throw new BackupError('damagedArchive', `The archive does not start with 0x${MAGIC_HEX}`);
  }
  const version = archive[OFFSETS.version] ?? 0;
  if (version > ARCHIVE_FORMAT_VERSION) {
    throw new BackupError(
      'newerFormat',
      `Archive version ${version} exceeds the supported version ${ARCHIVE_FORMAT_VERSION}`,
    );
  }
  if (version === 0 || archive.length < HEADER_LENGTH + TAG_LENGTH) {
    throw new BackupError(
      'damagedArchive',
      `Version ${version} or length ${archive.length} is invalid`,
    );
  }
  const sealedLength = new DataView(archive.buffer, archive.byteOffset).getUint32(
    OFFSETS.sealedLength,
  );
  if (archive.length !== HEADER_LENGTH + sealedLength) {
    throw new BackupError(
      'damagedArchive',
      `The archive has ${archive.length} bytes, and its header declares ${HEADER_LENGTH + sealedLength}`,
    );
  }
  const scrypt = scryptParametersSchema.safeParse({
    costExponent: archive[OFFSETS.costExponent],
    blockSize: archive[OFFSETS.blockSize],
    parallelization: archive[OFFSETS.parallelization],
  });
  if (!scrypt.success) {
    throw new BackupError('damagedArchive', 'A scrypt parameter is out of range', {
      cause: scrypt.error,
    });
  }
  return {
    scrypt: scrypt.data,
    salt: readHex(OFFSETS.salt, SALT_LENGTH),
    keyCheck: readHex(OFFSETS.keyCheck, KEY_CHECK_LENGTH),
    nonce: archive.slice(OFFSETS.nonce, OFFSETS.nonce + NONCE_LENGTH),
    sealedLength,
  };
}
