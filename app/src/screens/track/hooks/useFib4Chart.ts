import { BAND_LABELS } from '@content/calculatorTexts';
import { useMemo } from 'react';

import type { ChartModel } from '@/components/charts/chartModel';
import { formatScore, getCutoffs } from '@/domain/calculators/scoreDisplay';
import { createPositionScale } from '@/domain/charts/timeSeries';
import { isInRange, type DateRange } from '@/domain/dates/localDate';
import { useScores } from '@/stores/useScores';
import { useServices } from '@/stores/useServices';

export function useFib4Chart({ startDate, endDate }: DateRange): ChartModel {
  const { dateFormatter } = useServices();
  const allScores = useScores('fib4');

  return useMemo(() => {
    const range = { startDate, endDate };
    const scores = allScores.filter(({ localDate }) => isInRange(localDate, range));
    const getPosition = createPositionScale(range);
    const labels = scores.map((score) => ({
      title: `${formatScore(score)} · ${BAND_LABELS[score.band]}`,
      caption: dateFormatter.formatDate(score.localDate),
    }));
    return {
      shape: 'line',
      range,
      tone: 'blue',
      series: [
        scores.map(({ localDate, result }) => ({
          position: getPosition(localDate),
          value: result,
        })),
      ],
      // The lower cutoff depends on age, so the chart marks the cutoffs of the latest score.
      thresholds: scores.slice(-1).flatMap(getCutoffs),
      minAxisSpan: 1,
      summary: `FIB-4 chart: ${labels.map(({ title, caption }) => `${title} on ${caption}`).join('; ') || 'no results'}.`,
      formatAxisValue: (value) => value.toFixed(2),
      getPointLabel: (index) => labels[index]!,
    };
  }, [allScores, dateFormatter, endDate, startDate]);
}
