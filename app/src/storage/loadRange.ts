import { listRangeMonths, type DateRange, type LocalMonth } from '@/domain/dates/localDate';

import type { ProgressOptions } from './progress';
import { createTimeSlicer } from './timeSlicer';

export interface MonthReader {
  listMonth(month: LocalMonth): unknown;
}

/** Reads the months of `range` into the cache, and yields to the UI. Stops once `signal` is aborted. */
export async function loadRange(
  collections: MonthReader[],
  range: DateRange,
  { onProgress, signal }: ProgressOptions & { signal?: AbortSignal } = {},
): Promise<void> {
  const yieldIfDue = createTimeSlicer();
  const months = listRangeMonths(range);
  for (const [index, month] of months.entries()) {
    if (signal?.aborted) return;
    collections.forEach((collection) => collection.listMonth(month));
    onProgress?.((index + 1) / months.length);
    await yieldIfDue();
  }
}
