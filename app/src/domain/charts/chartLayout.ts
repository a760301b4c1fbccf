import type { DateFormatter } from '../dates/dateFormatter';
import { addDays, getMonth, type DateRange } from '../dates/localDate';
import type { ChartData } from './chartData';
import { countRangeDays } from './chartPeriod';
import { getPlotHeight, type Plot } from './plot';
import { downsamplePoints, splitAtGaps, type ChartPoint } from './timeSeries';
import { createValueAxis } from './valueAxis';

const BUCKET_COUNT = 90;
const MIN_LABEL_DISTANCE = 13;
/** A longer range labels its dates by month and year. */
const MAX_DAY_LABEL_DAY_COUNT = 200;

export interface AxisMark {
  value: number;
  label: string;
}

/** The geometry and labels of a chart, for the screen and for print. */
export interface ChartLayout {
  plot: Plot;
  isEmpty: boolean;
  /** Each run is drawn as one line. */
  runsBySeries: ChartPoint[][][];
  ticks: AxisMark[];
  thresholds: AxisMark[];
  /** The dates at the start, middle and end of the plot. */
  dateLabels: string[];
}

function listDateLabels(range: DateRange, dateFormatter: DateFormatter): string[] {
  const dayCount = countRangeDays(range);
  return [range.startDate, addDays(range.startDate, Math.floor(dayCount / 2)), range.endDate].map(
    (date) =>
      dayCount > MAX_DAY_LABEL_DAY_COUNT
        ? dateFormatter.formatShortMonth(getMonth(date))
        : dateFormatter.formatShortDay(date),
  );
}

export function createChartLayout(
  chart: ChartData,
  plotSize: Pick<Plot, 'width' | 'height'>,
  dateFormatter: DateFormatter,
): ChartLayout {
  const isEmpty = chart.series.every((points) => points.length === 0);
  const drawnSeries = chart.series.map((points) => downsamplePoints(points, BUCKET_COUNT));
  const values = [...drawnSeries.flat().map(({ value }) => value), ...chart.thresholds];
  const axis = createValueAxis(
    chart.shape === 'bars' || values.length === 0 ? [0, ...values] : values,
    chart.minAxisSpan,
  );
  const plot = { ...plotSize, axis };
  const thresholds = isEmpty ? [] : chart.thresholds;

  function createMark(value: number): AxisMark {
    return { value, label: isEmpty ? '' : chart.formatAxisValue(value) };
  }

  function createTick(value: number): AxisMark {
    const isCovered = thresholds.some(
      (threshold) =>
        Math.abs(getPlotHeight(plot, threshold) - getPlotHeight(plot, value)) < MIN_LABEL_DISTANCE,
    );
    return isCovered ? { value, label: '' } : createMark(value);
  }

  return {
    plot,
    isEmpty,
    runsBySeries: drawnSeries.map(splitAtGaps),
    ticks: axis.ticks.map(createTick),
    thresholds: thresholds.map(createMark),
    dateLabels: listDateLabels(chart.range, dateFormatter),
  };
}
