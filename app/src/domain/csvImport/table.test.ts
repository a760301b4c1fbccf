import { runSteps } from './steps';
import { parseTable } from './table';

const HEADER = 'Date,Pulse\n';
const ROW = '2027-01-10,60\n';

function parseText(text: string) {
  return runSteps(parseTable(text));
}

test('parseTable accepts 100,000 rows', () => {
  expect(parseText(HEADER + ROW.repeat(100_000)).rows).toHaveLength(100_000);
});

test('parseTable throws tooManyRows for 100,001 rows', () => {
  expect(() => parseText(HEADER + ROW.repeat(100_001))).toThrow(
    expect.objectContaining({ code: 'tooManyRows' }),
  );
});

test('parseTable does not count empty rows toward the limit', () => {
  expect(parseText(HEADER + ROW + ',\n'.repeat(100_001)).rows).toHaveLength(1);
});

test('parseTable reports the row of an unbalanced quotation mark', () => {
  expect(() => parseText(`${HEADER}\n${ROW}2027-01-11,"61\n${ROW}`)).toThrow(
    expect.objectContaining({ code: 'invalidQuotes', rowNumber: 4 }),
  );
});
