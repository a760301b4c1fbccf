import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Sparkline } from '@/components/charts/Sparkline';
import { useMeasurementChart } from '@/components/charts/useMeasurementChart';
import { IconBadge } from '@/components/IconBadge';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { ValueText } from '@/components/ValueText';
import { FREE_CHART_DAY_COUNT } from '@/domain/charts/chartPeriod';
import { getTrailingRange } from '@/domain/dates/localDate';
import { getAlcoholWeekRange } from '@/domain/measurements/flags';
import type { MeasurementKind } from '@/domain/measurements/measurement';
import { formatWeightTrend } from '@/domain/measurements/weightTrend';
import { useToday } from '@/stores/clock';
import { useProfile } from '@/stores/useProfile';
import { MEASUREMENT_APPEARANCES } from '@/theme/measurementAppearance';
import { useIsLargeText } from '@/theme/useIsLargeText';

import { useMeasurementStatus } from '../hooks/useMeasurementStatus';
import { MeasurementSheet } from '../Measurement.sheet';
import { FlagChip } from './FlagChip';

export function SummaryCard({ kind }: { kind: MeasurementKind }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const profile = useProfile();
  const isLargeText = useIsLargeText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const status = useMeasurementStatus(kind);
  const { measurements, model } = useMeasurementChart(
    kind,
    kind === 'alcohol' ? getAlcoholWeekRange(today) : getTrailingRange(today, FREE_CHART_DAY_COUNT),
  );
  const weightTrend = kind === 'weight' ? formatWeightTrend(measurements, profile) : undefined;
  const { label, icon, tone } = MEASUREMENT_APPEARANCES[kind];
  const [flag] = status?.flags ?? [];

  return (
    <Card className="gap-0 p-0">
      <Pressable className="gap-2 p-4" onPress={() => navigation.navigate('Measurement', { kind })}>
        <View className={`min-h-11 flex-row items-center gap-3 ${isLargeText ? '' : 'pr-22'}`}>
          {!isLargeText && <IconBadge icon={icon} tone={tone} />}
          <View className="flex-1">
            <Text variant="label">{label}</Text>
            <Text variant="caption">{weightTrend ?? status?.caption ?? 'No entries yet'}</Text>
          </View>
        </View>
        {status && (
          <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-2">
            <ValueText parts={status.parts} />
            {flag ? <FlagChip flag={flag} /> : <Sparkline model={model} />}
          </View>
        )}
      </Pressable>
      {/* A sibling, because screen readers cannot reach a button inside another. */}
      <View className={isLargeText ? 'px-4 pb-4' : 'absolute top-4 right-4'}>
        <Button
          label="Add"
          accessibleLabel={`Add ${label.toLowerCase()}`}
          icon={Plus}
          variant="secondary"
          isCompact
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      {isSheetOpen && <MeasurementSheet kind={kind} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}
