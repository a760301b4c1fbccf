import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getPlotOffset, type Plot } from '@/domain/charts/plot';
import type { ChartPoint } from '@/domain/charts/timeSeries';
import { TONE_CLASSES, type Tone } from '@/theme/colors';

const DOT_SIZE = 6;
const LATEST_DOT_SIZE = 9;

interface DotLayerProps {
  plot: Plot;
  runs: ChartPoint[][];
  tone: Tone;
  /** With more points than this, only the latest point and those without a line get a dot. */
  maxDotCount?: number;
}

/** Marks the points of one series. gifted-charts clips its own dots at the bottom of the plot. */
export function DotLayer({ plot, runs, tone, maxDotCount = 0 }: DotLayerProps): ReactElement {
  const points = runs.flat();
  const latestPoint = points.at(-1);
  const markedPoints = runs.flatMap((run) =>
    points.length <= maxDotCount || run.length === 1
      ? run
      : run.filter((point) => point === latestPoint),
  );

  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      {markedPoints.map((point, index) => {
        const { x, y } = getPlotOffset(plot, point);
        const size = point === latestPoint ? LATEST_DOT_SIZE : DOT_SIZE;
        return (
          <View
            key={index}
            className={`absolute rounded-full ${TONE_CLASSES[tone].fill}`}
            style={{ left: x - size / 2, top: y - size / 2, width: size, height: size }}
          />
        );
      })}
    </View>
  );
}
