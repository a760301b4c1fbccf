import { openTestStore } from '@dev/testing/openTestStore';
import { testCipher } from '@dev/testing/testCipher';
import fc from 'fast-check';
import { gzipSync } from 'node:zlib';

import { encodeHeader, NONCE_LENGTH, parseHeader, TAG_LENGTH } from '@/domain/backup/archiveHeader';
import { BackupError } from '@/domain/backup/backupError';
import { concatenateBytes, decodeHex } from '@/domain/backup/bytes';
import { RecordSetError } from '@/domain/records/recordSet';

import { alterJson, corruptBytes, FUZZ_PARAMETERS, nestArrays } from '../fuzzing.fixture';
import EXPORT_VERSION_1 from '../reports/exportVersion1.fixture.json';
import { openArchive } from './archive';
import type { ArchiveKey } from './archiveKey';

const KEY: ArchiveKey = {
  scrypt: { costExponent: 15, blockSize: 8, parallelization: 3 },
  salt: '01'.repeat(16),
  keyCheck: '02'.repeat(16),
  secret: '03'.repeat(32),
};
const PAYLOAD_LINES = [
  { formatVersion: 1 },
  ...Object.entries(EXPORT_VERSION_1.records.collections).flatMap(([collection, partitions]) =>
    Object.entries(partitions).map(([partition, entries]) => ({ collection, partition, entries })),
  ),
];

const formatLines = (lines: unknown[]) => lines.map((line) => `${JSON.stringify(line)}\n`).join('');

/** Returns an archive with a valid tag, so that the reader reaches `payload`. */
function sealPayload(payload: Uint8Array): Uint8Array {
  const nonce = new Uint8Array(NONCE_LENGTH);
  const header = encodeHeader({ ...KEY, nonce, sealedLength: payload.length + TAG_LENGTH });
  const parameters = { key: decodeHex(KEY.secret), nonce, associatedData: header };
  return concatenateBytes([header, testCipher.encrypt(payload, parameters)]);
}

/** Resolves to "accepted" or the error's code. Fails on an untyped error or a write. */
async function readArchive(archive: Uint8Array): Promise<string> {
  const { adapters, database } = await openTestStore();
  const write = jest.spyOn(adapters.storage, 'set');
  try {
    await database.records.parse(await openArchive(testCipher, archive, KEY));
    return 'accepted';
  } catch (error) {
    if (error instanceof BackupError || error instanceof RecordSetError) return error.code;
    throw error;
  } finally {
    expect(write).not.toHaveBeenCalled();
  }
}

const readPlaintext = (text: string | Uint8Array) => readArchive(sealPayload(gzipSync(text)));

const PAYLOAD = gzipSync(formatLines(PAYLOAD_LINES));
const ARCHIVE = sealPayload(PAYLOAD);
const ANY_OUTCOME = /^(accepted|damagedArchive|invalid|newerFormat)$/;

test('the unaltered archive is accepted', async () => {
  expect(await readArchive(ARCHIVE)).toBe('accepted');
});

test('random bytes, a truncation or a flipped bit is refused', async () => {
  await fc.assert(
    fc.asyncProperty(corruptBytes(ARCHIVE), async (archive) => {
      expect(await readArchive(archive)).not.toBe('accepted');
    }),
    FUZZ_PARAMETERS,
  );
});

test('no header can ask scrypt for more than 128 MiB or four passes', () => {
  const byte = fc.oneof(fc.nat(255), fc.nat(20));
  fc.assert(
    fc.property(byte, byte, byte, (costExponent, blockSize, parallelization) => {
      fc.pre(2 ** costExponent * blockSize > 2 ** 20 || parallelization > 4);
      const archive = ARCHIVE.with(5, costExponent).with(6, blockSize).with(7, parallelization);

      expect(() => parseHeader(archive)).toThrow(BackupError);
    }),
    FUZZ_PARAMETERS,
  );
});

describe('under a valid tag', () => {
  test('a damaged gzip stream causes no untyped error', async () => {
    await fc.assert(
      fc.asyncProperty(corruptBytes(PAYLOAD), async (payload) => {
        expect(await readArchive(sealPayload(payload))).toMatch(ANY_OUTCOME);
      }),
      FUZZ_PARAMETERS,
    );
  });

  test('an altered structure causes no untyped error', async () => {
    await fc.assert(
      fc.asyncProperty(alterJson(PAYLOAD_LINES), async (lines) => {
        expect(await readPlaintext(formatLines(lines))).toMatch(ANY_OUTCOME);
      }),
      FUZZ_PARAMETERS,
    );
  });

  test('deeply nested entries are refused', async () => {
    const line = `{"collection":"actionLogs","partition":"2027-01","entries":${nestArrays(100_000)}}`;

    expect(await readPlaintext(`{"formatVersion":1}\n${line}\n`)).toBe('invalid');
  });

  test('a repeated partition is refused', async () => {
    expect(await readPlaintext(formatLines([...PAYLOAD_LINES, PAYLOAD_LINES[1]]))).toBe(
      'damagedArchive',
    );
  });

  test('a payload that inflates to over 256 MiB is refused', async () => {
    const mebibyteOfSpaces = gzipSync(' '.repeat(2 ** 20));
    const members = [...Array(257).fill(mebibyteOfSpaces), PAYLOAD];

    await expect(
      openArchive(testCipher, sealPayload(concatenateBytes(members)), KEY),
    ).rejects.toMatchObject({ code: 'damagedArchive', cause: { name: 'RangeError' } });
  });
});
