import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import { getPlotHeight, PLOT_MARGIN, type Plot } from '@/domain/charts/plot';
import type { ChartPoint } from '@/domain/charts/timeSeries';
import { useColor, type Tone } from '@/theme/colors';

const THICKNESSES = { sparse: 2.5, dense: 1.5 };
/** Above this count, a thick line would hide its own peaks. */
const MAX_SPARSE_POINT_COUNT = 45;
/** gifted-charts shifts its canvas up by this distance, which `yAxisExtraHeight` cancels. */
const CANVAS_SHIFT = 11;

interface LineLayerProps {
  plot: Plot;
  /** Each run is drawn as one line. */
  runs: ChartPoint[][];
  tone: Tone;
}

/** Draws lines only. Axes, dots and the selection are other layers of the same plot. */
export const LineLayer = memo(function LineLayer({
  plot,
  runs,
  tone,
}: LineLayerProps): ReactElement | null {
  const color = useColor(tone);
  if (runs.length === 0) return null;
  const thickness = THICKNESSES[runs.flat().length > MAX_SPARSE_POINT_COUNT ? 'dense' : 'sparse'];

  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden">
      <LineChart
        // gifted-charts keeps its previous paths for some changes of `dataSet`, so each change remounts it.
        key={JSON.stringify([plot, runs])}
        dataSet={runs.map((run) => ({
          data: run.map(({ position, value }) => ({
            x: position * plot.width,
            value: getPlotHeight(plot, value),
            // An empty label would be replaced with the value of `x`.
            label: ' ',
          })),
          color,
          thickness,
          strokeLinecap: 'round',
          hideDataPoints: true,
        }))}
        width={plot.width + 2 * PLOT_MARGIN}
        height={plot.height}
        maxValue={plot.height}
        xOffset={0}
        xScale={1}
        spacing={plot.width}
        initialSpacing={PLOT_MARGIN}
        endSpacing={PLOT_MARGIN}
        yAxisExtraHeight={CANVAS_SHIFT}
        yAxisLabelWidth={0}
        xAxisThickness={0}
        yAxisThickness={0}
        hideAxesAndRules
        disableScroll
      />
    </View>
  );
});
