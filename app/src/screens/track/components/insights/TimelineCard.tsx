import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { TimeChart } from '@/components/charts/TimeChart';
import { useMeasurementChart } from '@/components/charts/useMeasurementChart';
import { Text } from '@/components/Text';
import { getBarDayCount } from '@/domain/charts/periodTotals';
import type { DateRange } from '@/domain/dates/localDate';
import { useProfile } from '@/stores/useProfile';
import { TONE_CLASSES } from '@/theme/colors';

import { useFib4Chart } from '../../hooks/useFib4Chart';

const CHART_HEIGHT = 88;

/** Weight, alcohol and FIB-4, stacked on one date axis. */
export function TimelineCard({ range }: { range: DateRange }): ReactElement {
  const charts = [
    {
      title: 'Weight',
      caption: useProfile().units.weight,
      model: useMeasurementChart('weight', range).model,
    },
    {
      title: 'Alcohol',
      caption: getBarDayCount(range) === 1 ? 'units a day' : 'units a week',
      model: useMeasurementChart('alcohol', range).model,
    },
    { title: 'FIB-4', caption: 'dashed lines divide the bands', model: useFib4Chart(range) },
  ];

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
