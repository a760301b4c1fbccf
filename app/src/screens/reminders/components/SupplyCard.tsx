import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import PillBottle from 'lucide-react-native/icons/pill-bottle';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { formatDoseName } from '@/components/reminders/formatDoseName';
import { useFormatForecast } from '@/components/reminders/useFormatForecast';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import type { SupplySummary } from '@/domain/reminders/supplyForecast';
import { formatRemainder, SUPPLY_UNIT_NAMES } from '@/domain/reminders/supplyText';

export function SupplyCard({ supply }: { supply: SupplySummary }): ReactElement {
  const formatForecast = useFormatForecast();
  const { reminder, remainingQuantity, unit, isLow } = supply;
  const { singular, plural } = SUPPLY_UNIT_NAMES[unit];

  return (
    <Card className="items-center gap-3 py-6">
      <IconBadge icon={PillBottle} tone="pink" />
      <Text variant="heading" className="text-center">
        {formatDoseName(reminder.current.details)}
      </Text>
      <View accessible aria-label={formatRemainder(supply)} className="items-center">
        <Text variant="display">{remainingQuantity}</Text>
        <Text className="text-muted">{`${remainingQuantity === 1 ? singular : plural} left`}</Text>
      </View>
      <StatusChip
        label={formatForecast(supply)}
        tone={isLow ? 'warning' : 'accent'}
        icon={isLow ? TriangleAlert : CalendarCheck}
      />
    </Card>
  );
}
