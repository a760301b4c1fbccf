import { millisecondsInDay } from 'date-fns/constants';

import type { DateRange, LocalDate, LocalTime } from '../dates/localDate';
import { groupItems } from '../lists/groupItems';
import { countRangeDays } from './chartPeriod';

export interface ChartPoint {
  /** From 0 at the start of the range's first day to 1 at the end of its last day. */
  position: number;
  value: number;
}

/** A line breaks at a gap that exceeds both of these. */
const GAP_MIN_POSITION_SPAN = 0.15;
const GAP_MEDIAN_MULTIPLE = 3;

/** Returns a function that maps a wall-clock date and time, noon by default, to its position. */
export function createPositionScale(
  range: DateRange,
): (date: LocalDate, time?: LocalTime) => number {
  const startTime = Date.parse(range.startDate);
  const duration = countRangeDays(range) * millisecondsInDay;
  return (date, time = '12:00') => (Date.parse(`${date}T${time}:00Z`) - startTime) / duration;
}

/**
 * Keeps the first point, the last point, and the lowest and highest point of each of `bucketCount`
 * equal intervals, so that no extreme reading disappears. `points` must be in ascending position.
 */
export function downsamplePoints(points: ChartPoint[], bucketCount: number): ChartPoint[] {
  if (points.length <= 2 * bucketCount) return points;
  const retainedPoints = new Set([points[0], points.at(-1)]);
  for (const bucket of groupItems(points, ({ position }) =>
    Math.floor(position * bucketCount),
  ).values()) {
    retainedPoints.add(
      bucket.reduce((lowest, point) => (point.value < lowest.value ? point : lowest)),
    );
    retainedPoints.add(
      bucket.reduce((highest, point) => (point.value > highest.value ? point : highest)),
    );
  }
  return points.filter((point) => retainedPoints.has(point));
}

/** Splits `points` into runs, so that no line crosses an unusually long time without readings. */
export function splitAtGaps(points: ChartPoint[]): ChartPoint[][] {
  const spans = points.slice(1).map(({ position }, index) => position - points[index]!.position);
  const medianSpan =
    [...spans].sort((first, second) => first - second)[Math.floor((spans.length - 1) / 2)] ?? 0;
  const maxSpan = Math.max(GAP_MIN_POSITION_SPAN, GAP_MEDIAN_MULTIPLE * medianSpan);

  const runs: ChartPoint[][] = [];
  points.forEach((point, index) => {
    if (index === 0 || spans[index - 1]! > maxSpan) runs.push([]);
    runs.at(-1)!.push(point);
  });
  return runs;
}

/** Returns -1 if `points` is empty. */
export function findNearestIndex(points: readonly ChartPoint[], position: number): number {
  let nearestIndex = -1;
  let nearestDistance = Infinity;
  points.forEach((point, index) => {
    const distance = Math.abs(point.position - position);
    if (distance <= nearestDistance) {
      nearestIndex = index;
      nearestDistance = distance;
    }
  });
  return nearestIndex;
}
