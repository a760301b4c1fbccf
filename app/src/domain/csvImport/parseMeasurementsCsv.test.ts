import fc from 'fast-check';

import { formatCsv, MEASUREMENT_COLUMNS } from '../export/csvExport';
import { parseMeasurementsCsv, type CsvCorrections } from './parseMeasurementsCsv';

const NOW = new Date('2027-01-15T09:00');

function parseCsv(text: string, corrections?: CsvCorrections) {
  return parseMeasurementsCsv(text, corrections, NOW);
}

describe('files from apps', () => {
  test.each([
    [
      'openScale 2',
      '"bone","caliper1","comment","dateTime","fat","weight"\n12.85,0.0,"","2021-04-18 11:51",20.3,77.35',
      [{ kind: 'weight', value1: 77.35, localDate: '2021-04-18', localTime: '11:51' }],
    ],
    [
      'Omron',
      'Date,Time,Systolic (mmHg),Diastolic (mmHg),Pulse (bpm),Symptoms,Notes\nJan 12 2025,08:12,114,74,47,-,-',
      [
        { kind: 'bp', value1: 114, value2: 74, localDate: '2025-01-12', note: null },
        { kind: 'hr', value1: 47 },
      ],
    ],
    [
      'Withings',
      'Date,"Heart rate",Systolic,Diastolic,Comments\n"2026-03-25 18:00:00",68,130,85,Tired',
      [
        { kind: 'hr', value1: 68 },
        { kind: 'bp', value2: 85, note: 'Tired' },
      ],
    ],
    [
      'Blood Pressure Monitor',
      'timestampUnixMs, systolic, diastolic, pulse, notes\n1767258000000, 120, 80, null, ',
      [{ kind: 'bp', takenAt: '2026-01-01T09:00:00.000Z' }],
    ],
    [
      'Sorrel',
      formatCsv(MEASUREMENT_COLUMNS, [
        ['2027-01-10', '07:30', 'Glucose', 108, null, 'mg/dL', '=fasting'],
      ]),
      [{ kind: 'glucose', value1: 6, unit: 'mmol/L', note: '=fasting' }],
    ],
  ])('an export from %s is read without a question', (_, text, measurements) => {
    expect(parseCsv(text)).toMatchObject({ measurements, rejectedRows: [] });
  });

  test('an export from openScale 3 is read once its unit is given', () => {
    expect(
      parseCsv('DATE,TIME,WEIGHT,BODY_FAT\n2025-04-07,08:30:05,72.5,20', {
        unitIds: { weight: 'kg' },
      }),
    ).toMatchObject({ measurements: [{ value1: 72.5, localTime: '08:30' }] });
  });

  test('any note survives an export and an import', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[a-z=+@][ -~\n\té]{0,30}\d$/), (note) => {
        const text = formatCsv(MEASUREMENT_COLUMNS, [
          ['2027-01-10', '07:30', 'Weight', 80, null, 'kg', note],
        ]);
        expect(parseCsv(text)).toMatchObject({ measurements: [{ note }] });
      }),
      { seed: 1 },
    );
  });
});

describe('spreadsheets', () => {
  test.each([
    ['semicolons and a decimal comma', 'Date;Weight (kg)\r\n2027-01-10;84,2\r\n'],
    ['tabs', 'Date\tWeight (kg)\n2027-01-10\t84.2'],
    ['a byte-order mark and capitals', '\uFEFFDATE,WEIGHT_KG\n2027-01-10,84.2'],
    ['a title and empty rows', 'My weight, 2027\n\nDate;Weight kg\n;\n2027-01-10;84,200\n\n'],
    ['a unit in the cell', 'Date,Weight\n2027-01-10,84.2 kg'],
    ['a unit column', 'Date,Weight,Unit\n2027-01-10,84.2,KG'],
    ['a converted column', 'Date,Weight (kg),Weight (lb)\n2027-01-10,84.2,185.6'],
    ['a goal column', 'Date,Goal weight (kg),Weight (kg)\n2027-01-10,75,84.2'],
    ['a weekday column', 'Day,Date,Weight (kg)\nSun,2027-01-10,84.2'],
    ['German headers', 'Datum;Gewicht (kg)\n2027-01-10;84,2'],
  ])('a file with %s yields the same measurements as a plain file', (_, text) => {
    expect(parseCsv(text)).toMatchObject({
      measurements: [{ kind: 'weight', value1: 84.2, localDate: '2027-01-10' }],
      rejectedRows: [],
    });
  });

  test.each([
    ['13/01/2027', '00:00'],
    ['1/13/27 7:05 PM', '19:05'],
    ['13.01.2027 07:05', '07:05'],
    ['13-Jan-27', '00:00'],
    ['Wednesday, January 13th, 2027 at 12:30 am', '00:30'],
    ['20270113', '00:00'],
    ['2027-01-13T23:30:00-05:00', '23:30'],
    ['46400.5', '12:00'],
  ])('the date %s is 13 January 2027 at %s', (dateText, localTime) => {
    expect(parseCsv(`Date;Pulse\n${dateText};60`)).toMatchObject({
      measurements: [{ localDate: '2027-01-13', localTime }],
    });
  });

  test('an AM/PM column applies to the time before it', () => {
    expect(parseCsv('Date,Time,AM/PM,Pulse\n2027-01-10,7:05,PM,60')).toMatchObject({
      measurements: [{ localTime: '19:05' }],
    });
  });

  test('a UTC time is converted to the time zone of the device', () => {
    expect(parseCsv('Date,Pulse\n2026-07-01T23:30:00Z,60')).toMatchObject({
      measurements: [{ localDate: '2026-07-02', localTime: '00:30' }],
    });
  });

  test.each(['Date,Weight\n2027-01-10,13 st 4 lb', 'Date,Stone,Pounds\n2027-01-10,13,4'])(
    'stones and pounds are one weight in %j',
    (text) => {
      expect(parseCsv(text)).toMatchObject({
        measurements: [{ value1: expect.closeTo(84.368, 3) }],
      });
    },
  );

  test('each of two readings in a row takes the time before it', () => {
    expect(
      parseCsv('Date,Time,Morning BP,Time,Evening BP\n2027-01-10,7:00,120/80,19:00,130/85'),
    ).toMatchObject({
      measurements: [
        { value1: 120, value2: 80, localTime: '07:00' },
        { value1: 130, value2: 85, localTime: '19:00' },
      ],
    });
  });
});

describe('dates, times and units in other columns', () => {
  test('each of two tables side by side has its own date, time and note', () => {
    expect(
      parseCsv('Date,Time,Weight (kg),Note,,Date,Pulse\n2026-01-10,7:00,84,Tired,,2026-02-10,60'),
    ).toMatchObject({
      measurements: [
        { localDate: '2026-01-10', localTime: '07:00', note: 'Tired' },
        { localDate: '2026-02-10', localTime: '00:00', note: null },
      ],
    });
  });

  test('the longer of two tables side by side is read to its end', () => {
    expect(parseCsv('Date,Weight (kg),Date,Pulse\n,,2026-02-10,60')).toMatchObject({
      measurements: [{ kind: 'hr', localDate: '2026-02-10' }],
      rejectedRows: [],
    });
  });

  test('a date column after the last reading starts no table', () => {
    expect(
      parseCsv('Date,Pulse,Timestamp,Note\n2026-01-10,60,2026-01-12,Tired', {
        columnRoles: { 0: 'date' },
      }),
    ).toMatchObject({
      measurements: [{ localDate: '2026-01-10', note: 'Tired' }],
    });
  });

  test('a date of birth is not the date of a reading', () => {
    expect(parseCsv('DOB,Measured on,Pulse\n1970-01-01,2027-01-10,60')).toMatchObject({
      measurements: [{ localDate: '2027-01-10' }],
    });
  });

  test('a column of AM and PM needs no header', () => {
    expect(parseCsv('Date,Time,,Pulse\n2027-01-10,7:05,PM,60')).toMatchObject({
      measurements: [{ localTime: '19:05' }],
    });
  });

  test.each(['Measured time', 'Time taken', 'Time (24h)'])('%s is a time column', (header) => {
    expect(parseCsv(`Date,${header},Pulse\n2027-01-10,19:05,60`)).toMatchObject({
      measurements: [{ localTime: '19:05' }],
    });
  });

  test('a unit in the kind cell applies to its row', () => {
    expect(
      parseCsv('Date,Type,Value\n2027-01-10,Weight (lb),200\n2027-01-11,Weight (kg),90'),
    ).toMatchObject({ measurements: [{ value1: 90.718474 }, { value1: 90 }] });
  });

  test('alcohol is rejected if the unit column says ml', () => {
    expect(parseCsv('Date,Alcohol,Unit\n2027-01-10,25,ml')).toMatchObject({
      measurements: [],
      rejectedRows: [{ reason: '“ml” isn’t a unit that Sorrel uses for alcohol.' }],
    });
  });
});

describe('ambiguities', () => {
  test.each([
    ['dateOrder', 'Date,Pulse\n01/02/2026,60'],
    ['dateOrder', 'Date,Pulse\n13/02/2026,60\n02/14/2026,60'],
    ['dateOrder', 'Date,Pulse\n24/01/05,60'],
    ['unit', 'Date,Weight\n2027-01-10,150'],
    ['unit', 'Date,Glucose\n2027-01-10,30'],
    ['columns', 'Date,Alcohol (ml)\n2027-01-10,40'],
    ['columns', '2027-01-10,60'],
    ['columns', 'Joined,Seen,Pulse\n2020-01-01,2027-01-10,60'],
    ['dateOrder', 'Date,Pulse,Date,Pulse\n2026-01-10,60,01/02/2026,61'],
  ])('%s is asked about for %j', (type, text) => {
    expect(parseCsv(text)).toMatchObject({ ambiguity: { type } });
  });

  test('one day above 12 determines the order of every date', () => {
    expect(parseCsv('Date,Pulse\n01/02/2026,60\n01/13/2026,61')).toMatchObject({
      measurements: [{ localDate: '2026-01-02' }, { localDate: '2026-01-13' }],
    });
  });

  test('a unit is inferred if the values are in range in no other', () => {
    expect(parseCsv('Date,Glucose\n2027-01-10,108')).toMatchObject({
      measurements: [{ value1: 6 }],
    });
  });

  test('a corrected unit overrides the header', () => {
    expect(
      parseCsv('Date,Weight (kg)\n2027-01-10,200', { unitIds: { weight: 'lb' } }),
    ).toMatchObject({ measurements: [{ value1: 90.718474 }] });
  });

  test('a corrected role makes a file without headers readable', () => {
    expect(parseCsv('2027-01-10,60', { columnRoles: { 1: 'heartRate' } })).toMatchObject({
      measurements: [{ kind: 'hr', value1: 60 }],
    });
  });
});

describe('rejections', () => {
  test.each([
    ['2027-01-10,,500,,', 'Weight “500” must be a number from 20 to 400 kg.'],
    ['2027-01-10,,84 g,,', '“g” isn’t a unit that Sorrel uses for weight.'],
    ['2027-01-10,,,80/120,', 'The bottom number of 80/120 must be lower than the top number.'],
    ['2027-01-10,,,120,', 'Diastolic is missing.'],
    ['2027-01-15,09:01,84,,', 'The date or time is in the future.'],
    ['2026-02-30,,84,,', '“2026-02-30” isn’t a date that Sorrel can read.'],
    ['2027-01-10,25:00,84,,', '“25:00” isn’t a time that Sorrel can read.'],
    ['2027-01-10,0.25,84,,', '“0.25” isn’t a time that Sorrel can read.'],
    [',,84,,', 'The date is missing.'],
    ['2027-01-10,,,,Away', 'It has no reading that Sorrel tracks.'],
    [
      '2027-01-10,,84,2,,Tired',
      'It has more values than there are columns. Check for an extra comma.',
    ],
  ])('the row %s is rejected with its reason', (row, reason) => {
    expect(parseCsv(`Date,Time,Weight (kg),BP,Note\n\n${row}`)).toMatchObject({
      measurements: [],
      rejectedRows: [{ rowNumber: 3, reason }],
    });
  });

  test('the decimals after an unquoted decimal comma are not read as the note', () => {
    expect(parseCsv('Date,Weight (kg),Note\n2027-01-10,84,2')).toMatchObject({
      measurements: [],
      rejectedRows: [{ rowNumber: 2 }],
    });
  });

  test('an invalid pulse does not reject the blood pressure in its row', () => {
    expect(parseCsv('Date,BP,Pulse\n2027-01-10,120/80,0')).toMatchObject({
      measurements: [{ kind: 'bp' }],
      rejectedRows: [{ isPartial: true }],
    });
  });

  test('a second table is not read with the columns of the first', () => {
    expect(parseCsv('Date,Weight (kg)\n2027-01-10,84\nDate,Pulse\n2027-01-10,60')).toMatchObject({
      measurements: [{ value1: 84 }],
      rejectedRows: [{ rowNumber: 3 }, { rowNumber: 4 }],
    });
  });

  test.each([
    ['noTable', ''],
    ['noTable', 'Date,Weight\n'],
    ['invalidQuotes', 'Date,Pulse,Note\n2027-01-10,60,"Tired\n2027-01-11,61,'],
  ])('the error %s is thrown for %j', (code, text) => {
    expect(() => parseCsv(text)).toThrow(expect.objectContaining({ code }));
  });
});
