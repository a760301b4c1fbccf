import { BAND_LABELS } from '@content/calculatorTexts';

import type { Score } from '../calculators/calculation';
import { formatScore, getCutoffs } from '../calculators/scoreDisplay';
import type { DateFormatter } from '../dates/dateFormatter';
import type { DateRange } from '../dates/localDate';
import type { ChartData } from './chartData';
import { createPositionScale } from './timeSeries';

/** `scores` are the FIB-4 scores of `range`, oldest first. */
export function createFib4Chart(
  scores: Score[],
  range: DateRange,
  dateFormatter: DateFormatter,
): ChartData {
  const getPosition = createPositionScale(range);
  const labels = scores.map((score) => ({
    title: `${formatScore(score)} · ${BAND_LABELS[score.band]}`,
    caption: dateFormatter.formatDate(score.localDate),
  }));
  return {
    shape: 'line',
    range,
    series: [
      scores.map(({ localDate, result }) => ({ position: getPosition(localDate), value: result })),
    ],
    // The lower cutoff depends on age, so the chart marks the cutoffs of the latest score.
    thresholds: scores.slice(-1).flatMap(getCutoffs),
    minAxisSpan: 1,
    legend: 'FIB-4. The dashed lines divide the bands.',
    summary: `FIB-4 chart: ${labels.map(({ title, caption }) => `${title} on ${caption}`).join('; ') || 'no results'}.`,
    formatAxisValue: (value) => value.toFixed(2),
    getPointLabel: (index) => labels[index]!,
  };
}
