import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Polygon, Stop } from 'react-native-svg';

import { getPlotOffset, type Plot } from '@/domain/charts/plot';
import type { ChartPoint } from '@/domain/charts/timeSeries';
import { useColor, type Tone } from '@/theme/colors';

/** Shades the area under each run. gifted-charts' own area assumes evenly spaced points. */
export function AreaLayer({
  plot,
  runs,
  tone,
}: {
  plot: Plot;
  runs: ChartPoint[][];
  tone: Tone;
}): ReactElement {
  const color = useColor(tone);
  const gradientId = useId().replace(/\W/g, '');

  function formatOutline(run: ChartPoint[]): string {
    const baseline = [run.at(-1)!, run[0]!].map(({ position }) => ({
      position,
      value: plot.axis.minimum,
    }));
    return [...run, ...baseline]
      .map((point) => getPlotOffset(plot, point))
      .map(({ x, y }) => `${x},${y}`)
      .join(' ');
  }

  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={color} stopOpacity={0.2} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        {runs.map((run, index) => (
          <Polygon key={index} points={formatOutline(run)} fill={`url(#${gradientId})`} />
        ))}
      </Svg>
    </View>
  );
}
