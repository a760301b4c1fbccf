import { parseMeasurementsCsv } from './parseMeasurementsCsv';

function parseWeights(weightTexts: string[]) {
  const rows = weightTexts.map((text) => `2026-01-10;${text}`);
  return parseMeasurementsCsv(['Date;Weight (kg)', ...rows].join('\n'), {}, new Date('2027-01-15'));
}

test('every weight after a jump from kilograms to pounds is rejected', () => {
  expect(parseWeights(['84', '185', '160'])).toMatchObject({
    measurements: [{ value1: 84 }],
    rejectedRows: [
      { rowNumber: 3, reason: expect.stringContaining('another unit') },
      { rowNumber: 4 },
    ],
  });
});

test('weights are accepted again after a return to the first unit', () => {
  expect(parseWeights(['84', '185', '83'])).toMatchObject({
    measurements: [{ value1: 84 }, { value1: 83 }],
  });
});

test('a gradual change by the same ratio is accepted', () => {
  expect(parseWeights(['185', '150', '115', '84'])).toMatchObject({ rejectedRows: [] });
});

test('a weight that names its unit is accepted', () => {
  expect(parseWeights(['84', '185 kg'])).toMatchObject({ rejectedRows: [] });
});
