import type { Calculation } from '../calculators/calculation';
import { mergeSavedResults } from './resultHistory';
import type { ScreenerResult } from './screenerResult';

function createRecord<T>(id: string, localDate: string, createdAt: string): T {
  return { id, localDate, createdAt } as T;
}

test('mergeSavedResults orders by localDate descending, whatever the save time', () => {
  const calculations = [
    createRecord<Calculation>('backdated', '2026-03-01', '2027-01-15T09:00:00.000Z'),
    createRecord<Calculation>('latest', '2027-01-10', '2027-01-10T09:00:00.000Z'),
  ];
  const results = [
    createRecord<ScreenerResult>('screener', '2026-08-01', '2026-08-01T09:00:00.000Z'),
  ];

  expect(mergeSavedResults(calculations, results).map(({ id }) => id)).toEqual([
    'latest',
    'screener',
    'backdated',
  ]);
});

test('mergeSavedResults orders one date by createdAt descending', () => {
  const calculations = [
    createRecord<Calculation>('later', '2027-01-10', '2027-01-10T10:00:00.000Z'),
  ];
  const results = [
    createRecord<ScreenerResult>('earlier', '2027-01-10', '2027-01-10T09:00:00.000Z'),
  ];

  expect(mergeSavedResults(calculations, results).map(({ id }) => id)).toEqual([
    'later',
    'earlier',
  ]);
});
