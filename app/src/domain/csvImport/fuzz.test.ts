import fc from 'fast-check';

import { measurementSchema } from '../measurements/measurement';
import { CsvImportError } from './csvImportError';
import { decodeText } from './decodeText';
import { listNewMeasurements } from './deduplication';
import { parseMeasurementsCsv, type CsvCorrections } from './parseMeasurementsCsv';
import { runSteps } from './steps';

const NOW = new Date('2027-01-15T09:00');
const RUN_COUNT = 300;

const CELLS_BY_HEADER: Record<string, string[]> = {
  Date: ['2026-01-10', '01/02/26', '46000.5', '1767258000', '2026-03-29T01:30+14:00', '2099-01-01'],
  'Time (UTC)': ['7:30', '23:59', '24:00', '12 am'],
  'Time PM': ['7.30', '0:00', 'Evening'],
  'Time zone': ['UTC', '+99', '-05:00'],
  Weight: ['84.2', '84,2', '13 st 4 lb', '1e+99', '400', '19.99'],
  Stone: ['13', '13.5'],
  Pounds: ['4', '14'],
  BP: ['120/80', '80/120', '120'],
  Dia: ['80', '80.5'],
  Pulse: ['60', '0', '-60'],
  'Glucose (mg/dL)': ['108', '5,5 mmol/L'],
  Type: ['Weight (lb)', 'Blood pressure', 'Sugar', 'constructor'],
  Value: ['150', '120/80'],
  Unit: ['kg', 'ml'],
  Note: ['Tired', '"a, b"', 'x'.repeat(501)],
  '': [''],
};

function createCellArbitrary(header: string) {
  return fc.oneof(
    { arbitrary: fc.constantFrom(...(CELLS_BY_HEADER[header] ?? [])), weight: 12 },
    { arbitrary: fc.string({ unit: 'binary-ascii', maxLength: 6 }), weight: 1 },
  );
}

const fileArbitrary = fc
  .tuple(
    fc.array(fc.constantFrom(...Object.keys(CELLS_BY_HEADER)), { maxLength: 6 }),
    fc.constantFrom(',', ';', '\t'),
  )
  .chain(([otherHeaders, delimiter]) => {
    const headers = ['Date', ...otherHeaders];
    return fc
      .array(fc.tuple(...headers.map(createCellArbitrary)), { maxLength: 8 })
      .map((rows) => [headers, ...rows].map((cells) => cells.join(delimiter)).join('\r\n'));
  });

const correctionsArbitrary = fc.record({
  dateOrder: fc.constantFrom('dayFirst', 'monthFirst', 'yearFirst'),
  unitIds: fc.record({ weight: fc.constantFrom('kg', 'lb', 'st') }),
  hasUnquotedDecimalCommas: fc.boolean(),
});

/** Returns the records that an import would save. Only a CsvImportError counts as a refusal. */
function listRecords(bytes: Uint8Array, corrections: CsvCorrections) {
  try {
    const result = parseMeasurementsCsv(runSteps(decodeText(bytes)).text, corrections, NOW);
    return 'measurements' in result ? runSteps(listNewMeasurements(result.measurements, [])) : [];
  } catch (error) {
    if (error instanceof CsvImportError) return [];
    throw error;
  }
}

test('every record from a generated table is a valid measurement in the past', () => {
  let recordCount = 0;
  fc.assert(
    fc.property(fileArbitrary, correctionsArbitrary, (text, corrections) => {
      for (const record of listRecords(new TextEncoder().encode(text), corrections)) {
        expect(measurementSchema.parse(record).takenAt <= NOW.toISOString()).toBe(true);
        recordCount += 1;
      }
    }),
    { seed: 1, numRuns: RUN_COUNT },
  );

  expect(recordCount).toBeGreaterThan(50);
});

test('a file with damaged bytes throws nothing but a CsvImportError', () => {
  const corruptionArbitrary = fc.uint8Array({ minLength: 1, maxLength: 4 });
  fc.assert(
    fc.property(fileArbitrary, corruptionArbitrary, fc.nat(), (text, corruption, position) => {
      const bytes = new TextEncoder().encode(text);
      bytes.set(corruption, position % (bytes.length - corruption.length + 1));
      expect(() => listRecords(bytes, {})).not.toThrow();
    }),
    { seed: 1, numRuns: RUN_COUNT },
  );
});
