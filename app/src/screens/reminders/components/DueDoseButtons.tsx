import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { getStatusAppearance } from '@/components/reminders/DoseStatusChip';
import { useDoseActions } from '@/components/reminders/useDoseActions';
import type { Dose } from '@/domain/reminders/dose';
import { formatReminderName } from '@/domain/reminders/reminder';
import { useServices } from '@/stores/useServices';

interface DueDoseButtonsProps {
  /** The dose above the buttons. It is the last of `simultaneousDoses`. */
  dose: Dose;
  /** The doses that each button changes. */
  simultaneousDoses: Dose[];
  guardPress(handlePress: () => void): void;
}

export function DueDoseButtons({
  dose,
  simultaneousDoses,
  guardPress,
}: DueDoseButtonsProps): ReactElement {
  const { dateFormatter } = useServices();
  const { recordDoses, snoozeDoses } = useDoseActions();
  const isSingle = simultaneousDoses.length === 1;
  const takenLabel = getStatusAppearance(dose, 'taken').label;
  const names = simultaneousDoses.map(({ version }) => formatReminderName(version.details));
  const subject = [...names, dateFormatter.formatTime(dose.time)].join(', ');

  const buttons = [
    {
      label: isSingle ? takenLabel : `All ${simultaneousDoses.length} ${takenLabel.toLowerCase()}`,
      variant: 'primary',
      className: isSingle ? 'grow-[4]' : 'w-full',
      handlePress: () => recordDoses(simultaneousDoses, 'taken'),
    },
    {
      label: isSingle ? 'Skip' : 'Skip all',
      variant: 'secondary',
      className: 'grow',
      handlePress: () => recordDoses(simultaneousDoses, 'skipped'),
    },
    {
      label: isSingle ? 'Snooze' : 'Snooze all',
      variant: 'secondary',
      className: 'grow',
      handlePress: () => snoozeDoses(simultaneousDoses),
    },
  ] as const;

  return (
    <View className="flex-row flex-wrap gap-2 pb-3">
      {buttons.map(({ handlePress, ...button }) => (
        <Button
          key={button.label}
          {...button}
          accessibleLabel={`${button.label}: ${subject}`}
          isCompact
          onPress={() => guardPress(handlePress)}
        />
      ))}
    </View>
  );
}
