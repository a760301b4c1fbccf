import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FieldRow } from '@/components/fields/FieldRow';
import { ListGroup } from '@/components/ListGroup';
import { formatDoseName } from '@/components/reminders/formatDoseName';
import { SectionHeading } from '@/components/SectionHeading';
import { Text } from '@/components/Text';
import { formatPercentage } from '@/domain/reminders/reminderText';

import { useRecentAdherence } from '../hooks/useRecentAdherence';

function PeriodBar({
  dayCount,
  percentage,
}: {
  dayCount: number;
  percentage: number | null;
}): ReactElement {
  return (
    <View className="grow justify-between gap-1">
      <View className="flex-row flex-wrap justify-between gap-x-1">
        <Text variant="caption">{dayCount} days</Text>
        <Text variant="caption" className="font-semibold text-foreground">
          {formatPercentage({ percentage })}
        </Text>
      </View>
      <View className="h-2 overflow-hidden rounded-full bg-accent/20">
        <View className="h-2 rounded-full bg-accent" style={{ width: `${percentage ?? 0}%` }} />
      </View>
    </View>
  );
}

export function MedicineAdherenceList(): ReactElement | null {
  const weekMedicines = useRecentAdherence(7).medicines;
  const monthMedicines = useRecentAdherence(30).medicines;
  if (monthMedicines.length === 0) return null;

  return (
    <>
      <SectionHeading>By medicine</SectionHeading>
      <ListGroup>
        {monthMedicines.map(({ reminderId, details, percentage }) => {
          const week = weekMedicines.find((medicine) => medicine.reminderId === reminderId);
          return (
            <View key={reminderId} accessible className="gap-1.5 pt-3 pb-4">
              <Text variant="label">{formatDoseName(details)}</Text>
              <FieldRow>
                <PeriodBar dayCount={7} percentage={week?.percentage ?? null} />
                <PeriodBar dayCount={30} percentage={percentage} />
              </FieldRow>
            </View>
          );
        })}
      </ListGroup>
    </>
  );
}
