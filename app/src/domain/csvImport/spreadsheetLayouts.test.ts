import { parseMeasurementsCsv, type CsvCorrections } from './parseMeasurementsCsv';

const NOW = new Date('2027-01-15T09:00');

function parseCsv(text: string, corrections?: CsvCorrections) {
  return parseMeasurementsCsv(text, corrections, NOW);
}

describe('several date columns', () => {
  const FORM_CSV =
    'Timestamp,Date,Pulse\n1/13/2026 8:00:00,1/13/2026,60\n1/15/2026 8:00:00,1/14/2026,61';

  test('the question shows the first row in which they disagree', () => {
    expect(parseCsv(FORM_CSV)).toMatchObject({
      ambiguity: {
        type: 'dateColumn',
        choice: { rowNumber: 3, options: [{ text: '1/15/2026 8:00:00' }, { text: '1/14/2026' }] },
      },
    });
  });

  test('the chosen column gives the dates', () => {
    expect(parseCsv(FORM_CSV, { columnRoles: { 1: 'date' } })).toMatchObject({
      measurements: [{ localDate: '2026-01-13' }, { localDate: '2026-01-14' }],
    });
  });

  test('of columns that agree, the one with a time is read', () => {
    expect(parseCsv('Date,Timestamp,Pulse\n2026-01-13,1/13/2026 8:00:00,60')).toMatchObject({
      measurements: [{ localDate: '2026-01-13', localTime: '08:00' }],
    });
  });

  test.each([
    'Timestamp,When did you measure?,Pulse\n2026-01-14,2026-01-13,60',
    'Date,Pulse,Timestamp\n2026-01-10,60,2026-01-12',
    'Timestamp,Date,Pulse\n2026-01-10 21:00,2026-01-10 07:00,60',
  ])('the date column is asked about for %j', (text) => {
    expect(parseCsv(text)).toMatchObject({ ambiguity: { type: 'dateColumn' } });
  });

  test.each([
    'BP,Date,Pulse,Date\n120/80,2026-01-10,60,2026-02-10',
    'BP,Date,,Date,Pulse\n120/80,2026-01-10,,2026-02-10,60',
    'Date,BP,,Pulse,Date\n2026-01-10,120/80,,60,2026-02-10',
    'Date,BP,,,Taken,Pulse\n2026-01-10,120/80,,,2026-02-10,60',
    'BP date,BP,Pulse date,Pulse\n2026-01-10,120/80,2026-02-10,60',
  ])('each table has its own date in %j', (text) => {
    expect(parseCsv(text)).toMatchObject({
      measurements: [{ localDate: '2026-01-10' }, { localDate: '2026-02-10' }],
    });
  });

  test('each table has its own unit column', () => {
    expect(
      parseCsv('Date,Weight,Unit,,Date,Weight,Unit\n2026-01-10,200,lb,,2026-01-11,90,kg'),
    ).toMatchObject({
      measurements: [{ value1: 90.718474 }, { value1: 90 }],
    });
  });
});

describe('headers that resemble a reading', () => {
  test.each([
    'Target weight',
    'Weight change',
    'Weight +/-',
    'Δ Weight',
    'Max heart rate',
    'HR min',
    'Min',
    'Ø Puls',
    'Pulse pressure',
    'Alcohol (g)',
    'Alcohol (drinks)',
    'Sugar (g)',
  ])('%s is not imported', (header) => {
    expect(parseCsv(`Date,BP,${header}\n2026-01-10,120/80,40`)).toMatchObject({
      measurements: [{ kind: 'bp' }],
      rejectedRows: [],
    });
  });

  test.each([
    'Date,Sugar\n2026-01-10,25',
    'Date,Alcohol\n2026-01-10,2',
    'Date,Units\n2026-01-10,4',
    'Date,Body mass\n2026-01-10,27.1',
    'Date;Glycémie\n2026-01-10;1,05',
    'Date,Weight (lb),Pounds\n2026-01-10,184.1,50.5',
    'Date,Weight,Weight\n2026-01-10,84.1,185.4',
    'Date,Sleep,Pulse\n2026-01-10,7:30,60',
    ',Goal\nDate,Weight (kg)\n2026-01-10,75',
    'Date,Weight (kg)\n,Goal\n2026-01-10,75',
  ])('the meaning of a column is asked about for %j', (text) => {
    expect(parseCsv(text)).toMatchObject({ ambiguity: { type: 'columnRole' } });
  });

  test.each([
    ['Date,Sugar (mmol/L)\n2026-01-10,5.5', {}],
    ['Date,Sugar\n2026-01-10,5.5 mmol/L', {}],
    ['Date,Sugar\n2026-01-10,5.5', { 1: 'glucose' }],
    ['Date,Sugar,Glucose (mmol/L)\n2026-01-10,25,5.5', { 1: 'ignored' }],
  ] as const)('glucose is read from %j with the roles %j', (text, columnRoles) => {
    expect(parseCsv(text, { columnRoles })).toMatchObject({ measurements: [{ value1: 5.5 }] });
  });

  test('the Spanish "Día" is not the diastolic pressure', () => {
    expect(parseCsv('Día;Fecha;SYS;DIA\n31;31/01/2026;120;80')).toMatchObject({
      measurements: [{ value2: 80 }],
    });
  });

  test('a systolic value does not take the diastolic value of another reading', () => {
    expect(parseCsv('Date,Sys,Second figure,Sys,Dia\n2026-01-10,120,80,130,85')).toMatchObject({
      measurements: [{ value1: 130, value2: 85 }],
      rejectedRows: [{ reason: 'Diastolic is missing.' }],
    });
  });
});

describe('time zones and parts of the day', () => {
  test.each([
    ['Date,Time (UTC),Pulse\n2026-07-10,23:30,60', '2026-07-11', '00:30'],
    ['date_utc,Pulse\n2026-07-10 23:30,60', '2026-07-11', '00:30'],
    ['Date,Time,Time zone,Pulse\n2026-07-10,23:30,UTC,60', '2026-07-11', '00:30'],
    ['Date,Time (UTC+2),Pulse\n2026-07-10,23:30,60', '2026-07-10', '23:30'],
    ['Timestamp,Pulse\n2026/07/10 11:30:00 PM GMT-5,60', '2026-07-10', '23:30'],
    ['Timestamp,Pulse\n2026/07/10 11:30:00 PM EST,60', '2026-07-10', '23:30'],
    ['Date,Time PM,Pulse\n2026-07-10,7:30,60', '2026-07-10', '19:30'],
    ['Date,Time PM,Pulse\n2026-07-10,19:30,60', '2026-07-10', '19:30'],
    ['Date,Time (AM/PM),Pulse\n2026-07-10,7:30 am,60', '2026-07-10', '07:30'],
    ['Date,Time,Evening pulse\n2026-07-10,7:30,60', '2026-07-10', '19:30'],
    ['Date,AM/PM,Time,Pulse\n2026-07-10,PM,7:30,60', '2026-07-10', '19:30'],
    ['Date,Time,Pulse\n2026-07-10,12.30,60', '2026-07-10', '12:30'],
    ['Date;Pulse\n13.07.2026 07.05;60', '2026-07-13', '07:05'],
  ])('%j is on %s at %s', (text, localDate, localTime) => {
    expect(parseCsv(text)).toMatchObject({ measurements: [{ localDate, localTime }] });
  });

  test.each([
    'Date,BP,Time,BP,Time\n2026-01-10,120/80,7:00,130/85,19:00',
    'Date,Time AM,Time PM,BP AM,BP PM\n2026-01-10,7:00,7:00,120/80,130/85',
    ',Morning,,,Evening,,\nDate,Time,Sys,Dia,Time,Sys,Dia\n2026-01-10,7:00,120,80,7:00,130,85',
  ])('each reading has its own time in %j', (text) => {
    expect(parseCsv(text)).toMatchObject({
      measurements: [{ localTime: '07:00' }, { localTime: '19:00' }],
    });
  });

  test.each([
    'Date,Time,Morning BP,Evening BP\n2026-01-10,7:00,120/80,130/85',
    'Timestamp,Morning BP,Evening BP\n2026-01-10 7:00,120/80,130/85',
  ])('the evening reading gets no time, and "Evening" as its note, in %j', (text) => {
    expect(parseCsv(text)).toMatchObject({
      measurements: [
        { localTime: '07:00', note: null },
        { localTime: '00:00', note: 'Evening' },
      ],
    });
  });
});

describe('unquoted decimal commas', () => {
  test.each([
    'Date,Weight (kg),Mood\n2026-01-10,84,2',
    'Date,Weight (kg),Alcohol units\n2026-01-10,84,2,',
    'Date,Weight (kg),Alcohol units\n2026-01-10,84,2,1\n2026-01-11,84,5',
    'Date,Weight (kg),Steps\n2026-01-09,84.1,900\n2026-01-10,84,2,800\n2026-01-11,84,25',
  ])('they are asked about for %j', (text) => {
    expect(parseCsv(text)).toMatchObject({ ambiguity: { type: 'decimalComma' } });
  });

  test.each([
    [true, 84.2],
    [false, 84],
  ])('the answer %s gives the weight %d', (hasUnquotedDecimalCommas, value1) => {
    expect(
      parseCsv('Date,Weight (kg),Mood\n2026-01-10,84,2', { hasUnquotedDecimalCommas }),
    ).toMatchObject({
      measurements: [{ value1 }],
    });
  });

  test('a confirmed decimal comma is also joined in a row with one cell per column', () => {
    expect(
      parseCsv('Date,Weight (kg),Alcohol units\n2026-01-10,84,2,1\n2026-01-11,84,5', {
        hasUnquotedDecimalCommas: true,
      }),
    ).toMatchObject({
      measurements: [{ value1: 84.2 }, { kind: 'alcohol', value1: 1 }, { value1: 84.5 }],
    });
  });

  test('they are not asked about if the column has decimal points', () => {
    expect(parseCsv('Date,Weight (kg),Mood\n2026-01-10,84,2\n2026-01-11,84.5,3')).toMatchObject({
      measurements: [{ value1: 84 }, { value1: 84.5 }],
    });
  });
});

describe('headers and other rows', () => {
  test.each([
    [
      'a separator line and trailing delimiters',
      'sep=;\r\nDate;Weight (kg);\r\n2026-01-10;84,2;\r\n;;',
    ],
    ['a non-breaking space', 'Date;Poids\n2026-01-10;84,2\u00a0kg'],
    ['scientific notation', 'Date,Weight (kg)\n2026-01-10,8.42E+01'],
    ['a row of units', 'Date,Weight\n,kg\n2026-01-10,84.2'],
    ['a unit in both header rows', 'Date,Weight (kg)\n,kg\n2026-01-10,84.2'],
    ['a merged header', 'Date,Weight (kg),\n,Actual,Goal\n2026-01-10,84.2,75'],
    ['a preamble', 'Name,Anna\nWeight unit,kg\nDate,Time,Weight (kg)\n2026-01-10,,84.2'],
    ['a repeated header', 'Date,Weight (kg)\n2026-01-10,84.2\nDATE,WEIGHT (KG)'],
  ])('a file with %s yields the same measurements as a plain file', (_, text) => {
    expect(parseCsv(text)).toMatchObject({ measurements: [{ value1: 84.2 }], rejectedRows: [] });
  });

  test.each([
    [
      'a second table with unknown headers',
      'Date,Pulse\n2026-01-10,60\nDate,Waist\n2026-01-10,95',
      4,
    ],
    ['a table of averages', 'Date,Pulse\n2026-01-10,60\nWeekly averages,\n2026-01-10,65', 4],
    ['a dated average', 'Week,Date,Pulse\n1,2026-01-10,60\nAverage,2026-01-10,65', 3],
    ['a dated goal', 'Date,Pulse,Type\n2026-01-10,60,Actual\n2026-01-11,55,Goal', 3],
    ['a row above the header', '2026-01-09,65\nDate,Pulse\n2026-01-10,60', 1],
    ['a blank cell under a merged date', 'Date,Pulse\n2026-01-10,60\n,65', 3],
    ['a range of days', 'Date,Pulse\n2026-01-10,60\nJan 10-16,65', 3],
    ['12:15 under AM', 'Date,Time AM,Pulse\n2026-01-10,7:00,60\n2026-01-11,12:15,65', 3],
    ['an ambiguous kind', 'Date,Type,Value\n2026-01-10,Pulse,60\n2026-01-10,Sugar,25', 3],
    ['glucose in g/L', 'Date;Pulse;Glucose;Unit\n2026-01-10;60;1,05;g/L', 2],
  ])('%s is rejected', (_, text, rowNumber) => {
    expect(parseCsv(text)).toMatchObject({
      measurements: [{ value1: 60 }],
      rejectedRows: expect.arrayContaining([expect.objectContaining({ rowNumber })]),
    });
  });
});

describe('a file that a household shares', () => {
  const HOUSEHOLD_CSV = 'Date,User,Pulse\n2026-01-10,Anna,60\n2026-01-10,Ben,70';

  test('the person is asked about', () => {
    expect(parseCsv(HOUSEHOLD_CSV)).toMatchObject({
      ambiguity: { type: 'person', choice: { names: ['Anna', 'Ben'] } },
    });
  });

  test('the chosen name matches in any letter case', () => {
    expect(parseCsv(`${HOUSEHOLD_CSV}\n2026-01-11,BEN,71`, { personName: 'Ben' })).toMatchObject({
      measurements: [{ value1: 70 }, { value1: 71 }],
    });
  });

  test('the rows of another person are rejected', () => {
    expect(parseCsv(HOUSEHOLD_CSV, { personName: 'Ben' })).toMatchObject({
      measurements: [{ value1: 70 }],
      rejectedRows: [{ rowNumber: 2 }],
    });
  });
});

describe('limits', () => {
  test('tooManyReadings is thrown for 150,010 readings in 15,001 rows', () => {
    const text = `Date${';Pulse'.repeat(10)}${`\n2026-01-10${';60'.repeat(10)}`.repeat(15_001)}`;

    expect(() => parseCsv(text)).toThrow(expect.objectContaining({ code: 'tooManyReadings' }));
  });

  test('tooManyColumns is thrown for a value in column 257', () => {
    expect(() => parseCsv(`Date,Pulse\n2026-01-10,60${','.repeat(255)}1`)).toThrow(
      expect.objectContaining({ code: 'tooManyColumns' }),
    );
  });
});
