import { useMemo, useState, type ReactElement } from 'react';

import { PeriodSelector, type PeriodPreset } from '@/components/charts/PeriodSelector';
import { Footnote } from '@/components/Footnote';
import { ProgressCard } from '@/components/ProgressCard';
import { SectionHeading } from '@/components/SectionHeading';
import { getPeriodRange, type ChartPeriod } from '@/domain/charts/chartPeriod';
import { getMonth, type LocalDate } from '@/domain/dates/localDate';
import { useToday } from '@/stores/clock';
import { useLoadedRange } from '@/stores/useLoadedRange';
import { useScores } from '@/stores/useScores';
import { useServices } from '@/stores/useServices';
import { useSnapshot } from '@/stores/useSnapshot';

import { ComparisonCard } from './ComparisonCard';
import { HabitCalendarCard } from './HabitCalendarCard';
import { TimelineCard } from './TimelineCard';

const DEFAULT_DAY_COUNT = 91;

const PRESETS: PeriodPreset[] = [
  { value: DEFAULT_DAY_COUNT, label: '3 months' },
  { value: 182, label: '6 months' },
  { value: 365, label: 'Year' },
  { value: 'all', label: 'All' },
];

function useFirstDate(): LocalDate | undefined {
  const { actionLogs, measurements } = useServices().database;
  const firstDates = [
    useSnapshot(actionLogs).findEarliestDate(),
    useSnapshot(measurements.weight).findEarliestDate(),
    useSnapshot(measurements.alcohol).findEarliestDate(),
    useSnapshot(measurements.bp).findEarliestDate(),
    useSnapshot(measurements.glucose).findEarliestDate(),
    useScores('fib4')[0]?.localDate,
  ];
  return firstDates.filter((date) => date !== undefined).sort()[0];
}

export function InsightsContent(): ReactElement {
  const [period, setPeriod] = useState<ChartPeriod>({
    kind: 'trailing',
    dayCount: DEFAULT_DAY_COUNT,
  });
  const firstDate = useFirstDate();
  const range = getPeriodRange(period, useToday(), firstDate);
  const { actionLogs, measurements } = useServices().database;
  const collections = useMemo(() => {
    const { alcohol, bp, glucose, weight } = measurements;
    return [actionLogs, alcohol, bp, glucose, weight];
  }, [actionLogs, measurements]);
  const { loadedRange, percentage } = useLoadedRange(collections, range, {
    includesPreviousRange: true,
  });
  const lastMonth = getMonth(loadedRange.endDate);

  return (
    <>
      <PeriodSelector
        presets={PRESETS}
        period={period}
        range={range}
        firstDate={firstDate}
        onChange={setPeriod}
      />
      {percentage !== null ? (
        <ProgressCard label="Loading your entries" percentage={percentage} />
      ) : (
        <>
          <TimelineCard range={loadedRange} />
          <SectionHeading>This period</SectionHeading>
          <ComparisonCard range={loadedRange} />
          <Footnote>
            These figures cover only what you logged. Two things changing together doesn’t mean that
            one caused the other.
          </Footnote>
          <SectionHeading>Habits</SectionHeading>
          <HabitCalendarCard key={lastMonth} initialMonth={lastMonth} />
        </>
      )}
    </>
  );
}
