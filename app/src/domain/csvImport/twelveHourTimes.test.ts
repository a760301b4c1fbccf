import { parseMeasurementsCsv } from './parseMeasurementsCsv';

function parseTimes(dateTimeTexts: string[]) {
  const rows = dateTimeTexts.map((text) => `${text},60`);
  return parseMeasurementsCsv(['Date,Time,Pulse', ...rows].join('\n'), {}, new Date('2027-01-15'));
}

test.each([
  ['another row has PM', ['2026-01-10,8:00 PM', '2026-01-11,7:30']],
  ['it follows 8:00 on the same day', ['2026-01-10,8:00', '2026-01-10,7:30', '2026-01-11,8:00']],
])('7:30 is rejected if %s', (_, dateTimeTexts) => {
  expect(parseTimes(dateTimeTexts)).toMatchObject({
    rejectedRows: [
      { rowNumber: 3, reason: '“7:30” could be morning or evening. Add AM or PM to it.' },
    ],
  });
});

test.each([
  ['every reading is in the morning', ['2026-01-10,8:00', '2026-01-11,7:30']],
  ['the file runs newest first', ['2026-01-11,8:00', '2026-01-11,7:30', '2026-01-10,8:00']],
  ['another row has a 24-hour time', ['2026-01-10,8:00', '2026-01-10,7:30', '2026-01-11,19:00']],
])('7:30 is accepted if %s', (_, dateTimeTexts) => {
  expect(parseTimes(dateTimeTexts)).toMatchObject({ rejectedRows: [] });
});
