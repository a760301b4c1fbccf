import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  getBarWidth,
  getPlotHeight,
  getPlotOffset,
  PLOT_MARGIN,
  type Plot,
} from '@/domain/charts/plot';
import type { ChartPoint } from '@/domain/charts/timeSeries';
import { TONE_CLASSES, type Tone } from '@/theme/colors';

/** A period with nothing logged keeps a grey mark of this height. */
const MIN_BAR_HEIGHT = 3;

/** Draws one bar for each point, centered on its position. */
export function BarLayer({
  plot,
  points,
  tone,
}: {
  plot: Plot;
  points: ChartPoint[];
  tone: Tone;
}): ReactElement {
  const width = getBarWidth(plot, points.length);
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      {points.map((point) => {
        const height = Math.max(getPlotHeight(plot, point.value), MIN_BAR_HEIGHT);
        return (
          <View
            key={point.position}
            className={`absolute rounded-[3px] ${point.value > 0 ? TONE_CLASSES[tone].fill : 'bg-separator'}`}
            style={{
              left: getPlotOffset(plot, point).x - width / 2,
              top: PLOT_MARGIN + plot.height - height,
              width,
              height,
            }}
          />
        );
      })}
    </View>
  );
}
