import { loadRange } from './loadRange';

const RANGE = { startDate: '2026-12-31', endDate: '2027-01-01' };

test('loadRange reads each month that the range overlaps', async () => {
  const listMonth = jest.fn();

  await loadRange([{ listMonth }], RANGE);

  expect(listMonth.mock.calls).toEqual([['2026-12'], ['2027-01']]);
});

test('loadRange reports its progress after each month', async () => {
  const onProgress = jest.fn();

  await loadRange([], RANGE, { onProgress });

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

test('loadRange stops once signal is aborted', async () => {
  const controller = new AbortController();
  const listMonth = jest.fn(() => controller.abort());

  await loadRange([{ listMonth }], RANGE, { signal: controller.signal });

  expect(listMonth).toHaveBeenCalledTimes(1);
});
