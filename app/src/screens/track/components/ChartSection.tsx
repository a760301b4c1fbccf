import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { PeriodSelector, type PeriodPreset } from '@/components/charts/PeriodSelector';
import { TimeChart } from '@/components/charts/TimeChart';
import { useMeasurementChart } from '@/components/charts/useMeasurementChart';
import { ProgressCard } from '@/components/ProgressCard';
import { Text } from '@/components/Text';
import { ValueText } from '@/components/ValueText';
import {
  FREE_CHART_DAY_COUNT,
  getPeriodRange,
  type ChartPeriod,
} from '@/domain/charts/chartPeriod';
import { useToday } from '@/stores/clock';
import { useIsPro } from '@/stores/useIsPro';
import { useLoadedRange } from '@/stores/useLoadedRange';
import { useServices } from '@/stores/useServices';
import { useSnapshot } from '@/stores/useSnapshot';

import type { MeasurementStatus } from '../hooks/useMeasurementStatus';
import { FlagChip } from './FlagChip';
import { PeriodStats } from './PeriodStats';

const FREE_PERIOD: ChartPeriod = { kind: 'trailing', dayCount: FREE_CHART_DAY_COUNT };

const PRESETS: PeriodPreset[] = [
  { value: FREE_CHART_DAY_COUNT, label: '30 days' },
  { value: 90, label: '90 days' },
  { value: 365, label: 'Year' },
  { value: 'all', label: 'All' },
];

export function ChartSection({ status }: { status: MeasurementStatus }): ReactElement {
  const { kind } = status.latest;
  const [selectedPeriod, setSelectedPeriod] = useState(FREE_PERIOD);
  const period = useIsPro() ? selectedPeriod : FREE_PERIOD;
  const collection = useServices().database.measurements[kind];
  const firstDate = useSnapshot(collection).findEarliestDate();
  const range = getPeriodRange(period, useToday(), firstDate);
  const collections = useMemo(() => [collection], [collection]);
  const { loadedRange, percentage } = useLoadedRange(collections, range);
  const { measurements, model } = useMeasurementChart(kind, loadedRange);
  const [flag] = status.flags;

  return (
    <>
      <PeriodSelector
        presets={PRESETS}
        period={period}
        range={range}
        firstDate={firstDate}
        onChange={setSelectedPeriod}
      />
      {percentage !== null ? (
        <ProgressCard label="Loading your entries" percentage={percentage} />
      ) : (
        <>
          <Card className="gap-1">
            <Text variant="caption">
              {kind === 'alcohol' ? status.caption : `Latest · ${status.caption}`}
            </Text>
            <View className="flex-row flex-wrap items-center justify-between gap-2 pb-1">
              <ValueText parts={status.parts} variant="value" />
              {flag && <FlagChip flag={flag} />}
            </View>
            <TimeChart model={model} />
            {model.legend !== undefined && measurements.length > 0 && (
              <Text variant="footnote">{model.legend}</Text>
            )}
          </Card>
          <PeriodStats measurements={measurements} range={loadedRange} />
        </>
      )}
    </>
  );
}
