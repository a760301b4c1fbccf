import type { ChartData } from '../../charts/chartData';
import { createPositionScale } from '../../charts/timeSeries';
import type { ReportContext, ReportInterval } from '../reportRecords';

interface IntervalChartOptions extends Pick<
  ChartData,
  'legend' | 'minAxisSpan' | 'summary' | 'formatAxisValue'
> {
  getBar(interval: ReportInterval): { value: number; label: string };
}

/** Returns one bar per interval, or null for a period of one interval. */
export function createIntervalChart(
  { range, intervals, dateFormatter }: ReportContext,
  { getBar, ...options }: IntervalChartOptions,
): ChartData | null {
  if (intervals.length < 2) return null;

  const getPosition = createPositionScale(range);
  const bars = intervals.map((interval) => ({ ...interval.range, ...getBar(interval) }));
  return {
    ...options,
    shape: 'bars',
    range,
    series: [
      bars.map(({ startDate, endDate, value }) => ({
        position: (getPosition(startDate) + getPosition(endDate)) / 2,
        value,
      })),
    ],
    thresholds: [],
    getPointLabel: (index) => ({
      title: bars[index]!.label,
      caption: dateFormatter.formatRange(bars[index]!),
    }),
  };
}
