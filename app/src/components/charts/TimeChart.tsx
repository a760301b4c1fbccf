import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { countRangeDays } from '@/domain/charts/chartPeriod';
import { downsamplePoints, splitAtGaps } from '@/domain/charts/timeSeries';
import { createValueAxis } from '@/domain/charts/valueAxis';
import { addDays, getMonth } from '@/domain/dates/localDate';
import { useServices } from '@/stores/useServices';

import { Text } from '../Text';
import { AreaLayer } from './AreaLayer';
import { AxisLayer, DATE_AXIS_HEIGHT, type AxisMark } from './AxisLayer';
import { BarLayer } from './BarLayer';
import type { ChartModel } from './chartModel';
import { LineLayer } from './LineLayer';
import { getPlotHeight, PLOT_MARGIN } from './plot';
import { SelectionLayer } from './SelectionLayer';

const BUCKET_COUNT = 90;
const VALUE_AXIS_WIDTH = 44;
const MIN_LABEL_DISTANCE = 13;
/** A longer range labels its dates by month and year. */
const MAX_DAY_LABEL_DAY_COUNT = 200;

interface TimeChartProps {
  model: ChartModel;
  height?: number;
  /** False for a chart that shares the date axis of the chart below it. */
  hasDateAxis?: boolean;
}

export function TimeChart({
  model,
  height = 168,
  hasDateAxis = true,
}: TimeChartProps): ReactElement {
  const { dateFormatter } = useServices();
  const [width, setWidth] = useState(0);
  const { range, series, shape, tone } = model;
  const isEmpty = series.every((points) => points.length === 0);

  const { plot, runsBySeries } = useMemo(() => {
    const drawnSeries = model.series.map((points) => downsamplePoints(points, BUCKET_COUNT));
    const values = [...drawnSeries.flat().map(({ value }) => value), ...model.thresholds];
    const axis = createValueAxis(
      model.shape === 'bars' || values.length === 0 ? [0, ...values] : values,
      model.minAxisSpan,
    );
    return {
      plot: { width: width - VALUE_AXIS_WIDTH - 2 * PLOT_MARGIN, height, axis },
      runsBySeries: drawnSeries.map(splitAtGaps),
    };
  }, [height, model, width]);

  const thresholds = isEmpty ? [] : model.thresholds;
  function createMark(value: number): AxisMark {
    return { value, label: isEmpty ? '' : model.formatAxisValue(value) };
  }
  function createTick(value: number): AxisMark {
    const isCovered = thresholds.some(
      (threshold) =>
        Math.abs(getPlotHeight(plot, threshold) - getPlotHeight(plot, value)) < MIN_LABEL_DISTANCE,
    );
    return isCovered ? { value, label: '' } : createMark(value);
  }

  const dayCount = countRangeDays(range);
  const dateLabels = [
    range.startDate,
    addDays(range.startDate, Math.floor(dayCount / 2)),
    range.endDate,
  ].map((date) =>
    dayCount > MAX_DAY_LABEL_DAY_COUNT
      ? dateFormatter.formatShortMonth(getMonth(date))
      : dateFormatter.formatShortDay(date),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={model.summary}
      className="-mx-2.5 items-center justify-center"
      style={{ height: height + 2 * PLOT_MARGIN + (hasDateAxis ? DATE_AXIS_HEIGHT : 0) }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {plot.width > 0 && (
        <>
          <AxisLayer
            plot={plot}
            ticks={plot.axis.ticks.map(createTick)}
            thresholds={thresholds.map(createMark)}
            dateLabels={hasDateAxis ? dateLabels : []}
          />
          {shape === 'line' && series.length === 1 && (
            <AreaLayer plot={plot} runs={runsBySeries.flat()} tone={tone} />
          )}
          {shape === 'bars' ? (
            <BarLayer plot={plot} points={series.flat()} tone={tone} />
          ) : (
            runsBySeries.map((runs, index) => (
              <LineLayer key={index} plot={plot} runs={runs} tone={tone} />
            ))
          )}
          <SelectionLayer
            plot={plot}
            points={series[0] ?? []}
            getPointLabel={model.getPointLabel}
          />
        </>
      )}
      {isEmpty && (
        <Text variant="caption" className="mb-4 bg-surface px-3 py-1 text-center">
          Nothing logged in this period
        </Text>
      )}
    </View>
  );
}
