import { createTestAdapters } from '@dev/testing/createTestAdapters';
import { openTestStore } from '@dev/testing/openTestStore';
import * as nodeCrypto from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { parseHeader } from '@/domain/backup/archiveHeader';
import { countRecords } from '@/domain/records/recordSet';
import { createCipher } from '@/platform/createCipher';

import { openArchive, sealArchive } from './archive';
import { createKey, recoverKey, type ArchiveKey } from './archiveKey';
import { TEST_PASSPHRASE } from './backup.fixture';

const cipher = createCipher(nodeCrypto);
const adapters = { cipher, cryptography: createTestAdapters().cryptography };

const NOTE = { id: 'note', updatedAt: '2027-01-15T09:00:00.000Z', text: 'Tenofovir\n替诺福韦' };
const RECORD_SET = { formatVersion: 1, collections: { notes: { all: [NOTE] } } };

let key: ArchiveKey;
let archive: Uint8Array;

beforeAll(async () => {
  key = await createKey(adapters, TEST_PASSPHRASE);
  archive = await sealArchive(adapters, RECORD_SET, key);
});

test('openArchive returns the sealed record set', async () => {
  expect(await openArchive(cipher, archive, key)).toEqual(RECORD_SET);
});

test('a record set that spans many compressed chunks is returned intact', async () => {
  const entries = Array.from({ length: 5000 }, () => ({ ...NOTE, id: nodeCrypto.randomUUID() }));
  const recordSet = {
    formatVersion: 1,
    collections: { notes: { first: entries, second: entries } },
  };

  expect(await openArchive(cipher, await sealArchive(adapters, recordSet, key), key)).toEqual(
    recordSet,
  );
});

test('the archive holds neither plaintext nor a bare gzip stream nor the key', () => {
  const bytes = Buffer.from(archive);

  expect(bytes.toString('latin1')).not.toMatch(/Tenofovir|notes|updatedAt|2027/);
  expect(() => gunzipSync(bytes.subarray(56))).toThrow();
  expect(bytes.toString('hex')).not.toContain(key.secret);
});

test('node:crypto and node:zlib alone open the archive as documented', () => {
  const options = { N: 2 ** 15, r: 8, p: 3, maxmem: 2 ** 26 };
  const secret = nodeCrypto.scryptSync(TEST_PASSPHRASE, archive.subarray(8, 24), 32, options);
  const decipher = nodeCrypto.createDecipheriv('aes-256-gcm', secret, archive.subarray(40, 52));
  decipher.setAAD(archive.subarray(0, 56)).setAuthTag(archive.subarray(-16));

  const payload = Buffer.concat([decipher.update(archive.subarray(56, -16)), decipher.final()]);

  expect(gunzipSync(payload).toString().split('\n')).toEqual([
    '{"formatVersion":1}',
    JSON.stringify({ collection: 'notes', partition: 'all', entries: [NOTE] }),
    '',
  ]);
});

test('each archive has a new nonce', async () => {
  const secondArchive = await sealArchive(adapters, RECORD_SET, key);

  expect(parseHeader(secondArchive).nonce).not.toEqual(parseHeader(archive).nonce);
});

test('a change to any one byte is refused', async () => {
  const results = await Promise.allSettled(
    Array.from(archive, (byte, index) => openArchive(cipher, archive.with(index, byte ^ 1), key)),
  );

  expect(results.map((result) => result.status === 'rejected' && result.reason.name)).toEqual(
    Array(archive.length).fill('BackupError'),
  );
});

test.each([0, 4, 5, 55, 56, 72, 100])('parseHeader refuses the first %i bytes alone', (length) => {
  expect(() => parseHeader(archive.subarray(0, length))).toThrow(
    expect.objectContaining({ code: 'damagedArchive' }),
  );
});

test.each([
  ['log2(N)', 1, 5],
  ['log2(N)', 18, 5],
  ['r', 255, 6],
  ['p', 0, 7],
  ['p', 255, 7],
])('parseHeader refuses %s = %i', (_, value, offset) => {
  expect(() => parseHeader(archive.with(offset, value))).toThrow('scrypt parameter');
});

test('a passphrase typed on another keyboard yields the same key', async () => {
  const expectedKey = await createKey(adapters, "caf\u00e9 isn't open");

  expect(await recoverKey(cipher, 'cafe\u0301 isn’t open ', expectedKey)).toEqual(expectedKey);
});

test('an archive of version 1 is restored', async () => {
  const bytes = new Uint8Array(readFileSync(path.join(__dirname, 'fixtures/archive-v1.bin')));
  const { database } = await openTestStore();
  const archiveKey = await recoverKey(cipher, TEST_PASSPHRASE, parseHeader(bytes));

  await database.records.merge(
    await database.records.parse(await openArchive(cipher, bytes, archiveKey)),
  );

  expect(countRecords((await database.records.readSnapshot()).recordSet)).toBe(35);
  expect(database.measurements.weight.findLatest()).toMatchObject({
    value1: 72.4,
    note: 'Лактулоза',
  });
});
