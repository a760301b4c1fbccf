import { Fragment, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { createChartLayout } from '@/domain/charts/chartLayout';
import { PLOT_MARGIN } from '@/domain/charts/plot';
import { useServices } from '@/stores/useServices';

import { Text } from '../Text';
import { AreaLayer } from './AreaLayer';
import { AxisLayer, DATE_AXIS_HEIGHT } from './AxisLayer';
import { BarLayer } from './BarLayer';
import type { ChartModel } from './chartModel';
import { DotLayer } from './DotLayer';
import { LineLayer } from './LineLayer';
import { SelectionLayer } from './SelectionLayer';

const VALUE_AXIS_WIDTH = 44;
/** Above this count, dots would merge into the line. */
const MAX_DOT_COUNT = 16;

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
  const { series, shape, tone } = model;
  const { plot, isEmpty, runsBySeries, ticks, thresholds, dateLabels } = useMemo(
    () =>
      createChartLayout(
        model,
        { width: width - VALUE_AXIS_WIDTH - 2 * PLOT_MARGIN, height },
        dateFormatter,
      ),
    [dateFormatter, height, model, width],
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
            ticks={ticks}
            thresholds={thresholds}
            dateLabels={hasDateAxis ? dateLabels : []}
          />
          {shape === 'line' && series.length === 1 && (
            <AreaLayer plot={plot} runs={runsBySeries.flat()} tone={tone} />
          )}
          {shape === 'bars' ? (
            <BarLayer plot={plot} points={series.flat()} tone={tone} />
          ) : (
            runsBySeries.map((runs, index) => (
              <Fragment key={index}>
                <LineLayer plot={plot} runs={runs} tone={tone} />
                <DotLayer plot={plot} runs={runs} tone={tone} maxDotCount={MAX_DOT_COUNT} />
              </Fragment>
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
