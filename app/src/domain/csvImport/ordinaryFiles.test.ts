import { parseMeasurementsCsv } from './parseMeasurementsCsv';

const NOW = new Date('2027-01-15T09:00');

function parseCsv(text: string) {
  return parseMeasurementsCsv(text, {}, NOW);
}

test.each([
  ['whole numbers in neighbouring columns', 'Date,Weight (kg),Body fat\n2026-01-10,84,25'],
  ['a day without steps', 'Date,Weight (kg),Steps\n2026-01-10,84,0\n2026-01-11,84,9000'],
  ['a column of zeros', 'Date,Weight (kg),Body fat\n2026-01-10,84,0'],
  ['insulin after glucose in mg/dL', 'Date,Glucose (mg/dL),Insulin\n2026-01-10,104,4'],
  ['a delimiter at the end of every row', 'Date,Weight (kg),Pulse\n2026-01-10,84,62,'],
  ['a centred title', ',My pressure diary,\nDate,Systolic,Diastolic\n2026-01-10,120,80'],
  ['a title that lists the readings', 'Weight, pulse\nDate,Weight (kg)\n2026-01-10,84'],
  ['one name in two letter cases', 'Name,Date,Pulse\nAnna,2026-01-10,60\nanna,2026-01-11,61'],
  ['the measurement under "Name"', 'Date,Name,Value,Unit\n2026-01-10,Weight,84,kg'],
])('a file with %s is read without a question or a rejection', (_, text) => {
  expect(parseCsv(text)).toMatchObject({
    measurements: expect.arrayContaining([expect.objectContaining({ localDate: '2026-01-10' })]),
    rejectedRows: [],
  });
});

test.each(['yesterday,heavy,', ',n/a,Forgot'])(
  'the invalid first row %j is not taken for a second header row',
  (row) => {
    expect(parseCsv(`Date,Weight (kg),Note\n${row}\n2026-01-10,84,`)).toMatchObject({
      measurements: [{ value1: 84 }],
      rejectedRows: [{ rowNumber: 2 }],
    });
  },
);
