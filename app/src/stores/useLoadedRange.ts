import { useEffect, useState } from 'react';

import { getPreviousRange } from '@/domain/charts/chartPeriod';
import type { DateRange } from '@/domain/dates/localDate';
import { loadRange, type MonthReader } from '@/storage/loadRange';
import { toProgressPercentage } from '@/storage/progress';

/** A shorter load keeps the last range on the screen, so that progress never flickers. */
const PROGRESS_DELAY_MS = 100;

interface LoadedRange {
  /** The latest requested range whose records are cached. */
  loadedRange: DateRange;
  /** Null unless a later range is loading. */
  percentage: number | null;
}

/**
 * Follows the requested range once its records are loaded, so that no render reads years of
 * records. The first range is returned at once. `collections` must keep its identity.
 */
export function useLoadedRange(
  collections: MonthReader[],
  { startDate, endDate }: DateRange,
  { includesPreviousRange = false } = {},
): LoadedRange {
  const [loadedRange, setLoadedRange] = useState<DateRange>({ startDate, endDate });
  const [percentage, setPercentage] = useState<number | null>(null);

  useEffect(() => {
    const range = { startDate, endDate };
    const firstRange = includesPreviousRange ? getPreviousRange(range) : range;
    const controller = new AbortController();
    const startTime = performance.now();

    function showProgress(fraction: number): void {
      if (performance.now() - startTime < PROGRESS_DELAY_MS) return;
      setPercentage(toProgressPercentage(fraction));
    }

    function showRange(): void {
      if (controller.signal.aborted) return;
      setLoadedRange(range);
      setPercentage(null);
    }

    // After a failure, the render repeats the read and throws to the error boundary.
    loadRange(
      collections,
      { startDate: firstRange.startDate, endDate },
      { onProgress: showProgress, signal: controller.signal },
    ).then(showRange, showRange);
    return () => controller.abort();
  }, [collections, endDate, includesPreviousRange, startDate]);

  return { loadedRange, percentage };
}
