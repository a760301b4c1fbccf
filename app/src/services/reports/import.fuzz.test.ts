import fc from 'fast-check';

import { ImportError } from '@/domain/export/exportFile';

import { alterJson, corruptBytes, FUZZ_PARAMETERS, nestArrays } from '../fuzzing.fixture';
import EXPORT_VERSION_1 from './exportVersion1.fixture.json';
import { openTestApp } from './reports.fixture';

const EXPORT_TEXT = JSON.stringify(EXPORT_VERSION_1);
const ANY_OUTCOME = /^(accepted|damaged|foreign|newerFormat)$/;

/** Resolves to "accepted" or the error's code. Fails on an untyped error, or a refusal that wrote. */
async function importFile(content: string | Uint8Array): Promise<string> {
  const { adapters, services } = await openTestApp();
  const write = jest.spyOn(adapters.storage, 'set');
  adapters.filePicker.setNextFile(content);
  try {
    await services.reports.mergeExport((await services.reports.pickExport())!);
    return 'accepted';
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    expect(write).not.toHaveBeenCalled();
    return error.code;
  }
}

test('random bytes, a truncation or a flipped bit causes no untyped error', async () => {
  await fc.assert(
    fc.asyncProperty(corruptBytes(new TextEncoder().encode(EXPORT_TEXT)), async (bytes) => {
      expect(await importFile(bytes)).toMatch(ANY_OUTCOME);
    }),
    FUZZ_PARAMETERS,
  );
});

test('a file that ends after any bracket but the last is refused', async () => {
  const lengths = [...EXPORT_TEXT.slice(0, -1).matchAll(/[[\]{}]/g)].map(({ index }) => index + 1);

  const outcomes = await Promise.all(
    lengths.map((length) => importFile(EXPORT_TEXT.slice(0, length))),
  );

  expect(outcomes).not.toContain('accepted');
});

test('an altered structure causes no untyped error', async () => {
  await fc.assert(
    fc.asyncProperty(alterJson(EXPORT_VERSION_1), async (file) => {
      expect(await importFile(JSON.stringify(file))).toMatch(ANY_OUTCOME);
    }),
    FUZZ_PARAMETERS,
  );
});

test.each([
  ['the file', nestArrays(100_000), 'foreign'],
  ['a record', EXPORT_TEXT.replace('"unit":"bpm"', `"unit":${nestArrays(100_000)}`), 'damaged'],
])('deep nesting of %s is refused', async (_, text, expectedCode) => {
  expect(await importFile(text)).toBe(expectedCode);
});
