import { useMemo } from 'react';

import type { ChartModel } from '@/components/charts/chartModel';
import { createFib4Chart } from '@/domain/charts/fib4Chart';
import { isInRange, type DateRange } from '@/domain/dates/localDate';
import { useScores } from '@/stores/useScores';
import { useServices } from '@/stores/useServices';
import { CALCULATOR_APPEARANCES } from '@/theme/scoreAppearance';

export function useFib4Chart({ startDate, endDate }: DateRange): ChartModel {
  const { dateFormatter } = useServices();
  const allScores = useScores('fib4');

  return useMemo(() => {
    const range = { startDate, endDate };
    const scores = allScores.filter(({ localDate }) => isInRange(localDate, range));
    return {
      ...createFib4Chart(scores, range, dateFormatter),
      tone: CALCULATOR_APPEARANCES.fib4.tone,
    };
  }, [allScores, dateFormatter, endDate, startDate]);
}
