import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { PLOT_MARGIN } from '@/domain/charts/plot';
import { downsamplePoints, splitAtGaps } from '@/domain/charts/timeSeries';

import { BarLayer } from './BarLayer';
import type { ChartModel } from './chartModel';
import { DotLayer } from './DotLayer';
import { LineLayer } from './LineLayer';

const WIDTH = 104;
const HEIGHT = 36;
const BUCKET_COUNT = 16;

/** The first series of a chart at thumbnail size, without axes. */
export function Sparkline({ model }: { model: ChartModel }): ReactElement | null {
  const { plot, points, runs } = useMemo(() => {
    const drawnPoints = downsamplePoints(model.series[0] ?? [], BUCKET_COUNT);
    const values = drawnPoints.map(({ value }) => value);
    const minimum = model.shape === 'bars' ? 0 : Math.min(...values);
    const axis = { minimum, maximum: Math.max(...values, minimum + model.minAxisSpan / 2) };
    return {
      plot: { width: WIDTH, height: HEIGHT, axis },
      points: drawnPoints,
      runs: splitAtGaps(drawnPoints),
    };
  }, [model]);
  if (points.length < 2) return null;

  return (
    <View
      aria-hidden
      style={{
        width: WIDTH + 2 * PLOT_MARGIN,
        height: HEIGHT + 2 * PLOT_MARGIN,
        margin: -PLOT_MARGIN / 2,
      }}
    >
      {model.shape === 'bars' ? (
        <BarLayer plot={plot} points={points} tone={model.tone} />
      ) : (
        <>
          <LineLayer plot={plot} runs={runs} tone={model.tone} />
          <DotLayer plot={plot} runs={runs} tone={model.tone} />
        </>
      )}
    </View>
  );
}
