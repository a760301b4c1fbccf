import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { formatPercentage } from '@/domain/reminders/reminderText';

import { useRecentAdherence } from '../hooks/useRecentAdherence';

/** The overall adherence of the last `dayCount` days. */
export function PeriodCard({ dayCount }: { dayCount: number }): ReactElement {
  const { overall } = useRecentAdherence(dayCount);
  const { takenCount, skippedCount, missedCount, totalCount } = overall;

  return (
    <Card accessible className="grow gap-0">
      <Text variant="caption">Last {dayCount} days</Text>
      <Text variant={totalCount > 0 ? 'title' : 'label'}>{formatPercentage(overall)}</Text>
      {totalCount > 0 && (
        <Text variant="caption" className="font-medium text-foreground">
          {takenCount} of {totalCount} taken
        </Text>
      )}
      <View className="flex-row flex-wrap gap-x-3">
        {missedCount > 0 && <Text variant="caption">{missedCount} missed</Text>}
        {skippedCount > 0 && <Text variant="caption">{skippedCount} skipped</Text>}
      </View>
    </Card>
  );
}
