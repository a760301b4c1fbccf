import ChartSpline from 'lucide-react-native/icons/chart-spline';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { TimeChart } from '@/components/charts/TimeChart';
import { useMeasurementChart } from '@/components/charts/useMeasurementChart';
import { EmptyState } from '@/components/EmptyState';
import { Text } from '@/components/Text';
import { getBarDayCount } from '@/domain/charts/periodTotals';
import type { DateRange } from '@/domain/dates/localDate';
import { useProfile } from '@/stores/useProfile';
import { TONE_CLASSES } from '@/theme/colors';

import { useFib4Chart } from '../../hooks/useFib4Chart';

const CHART_HEIGHT = 108;

/** Stacks the charts that have data in `range` on one date axis. */
export function TimelineCard({ range }: { range: DateRange }): ReactElement {
  const { units } = useProfile();
  const charts = [
    {
      title: 'Weight',
      caption: units.weight,
      model: useMeasurementChart('weight', range).model,
    },
    {
      title: 'Glucose',
      caption: units.glucose,
      model: useMeasurementChart('glucose', range).model,
    },
    {
      title: 'Alcohol',
      caption: getBarDayCount(range) === 1 ? 'units a day' : 'units a week',
      model: useMeasurementChart('alcohol', range).model,
    },
    { title: 'FIB-4', caption: 'lower is better', model: useFib4Chart(range) },
  ].filter(({ model }) => model.series.some((points) => points.length > 0));

  if (charts.length === 0) {
    return (
      <EmptyState
        icon={ChartSpline}
        title="No readings in this period"
        body="Add weight, glucose, alcohol or a blood test to see them on one timeline."
      />
    );
  }

  return (
    <Card>
      {charts.map(({ title, caption, model }, index) => (
        <View key={title}>
          <Text variant="label" className={TONE_CLASSES[model.tone].text}>
            {title} <Text variant="caption">{caption}</Text>
          </Text>
          <TimeChart
            model={model}
            height={CHART_HEIGHT}
            hasDateAxis={index === charts.length - 1}
          />
        </View>
      ))}
    </Card>
  );
}
