import type { DateRange } from '../dates/localDate';
import type { ChartPoint } from './timeSeries';

/** What a chart draws. Values are in the unit of its axis. */
export interface ChartData {
  shape: 'line' | 'bars';
  range: DateRange;
  /** In ascending position. A touch selects a point of the first series. */
  series: ChartPoint[][];
  thresholds: number[];
  minAxisSpan: number;
  /** Explains the marks, where they need it. */
  legend?: string;
  /** What a screen reader says in place of the chart. */
  summary: string;
  formatAxisValue(value: number): string;
  getPointLabel(index: number): { title: string; caption: string };
}
