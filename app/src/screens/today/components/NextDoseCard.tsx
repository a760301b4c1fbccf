import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useConfirm } from '@/components/feedback/DialogProvider';
import { useSinglePress } from '@/components/feedback/useSinglePress';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useDoseActions } from '@/components/reminders/useDoseActions';
import { useFormatDayAndTime } from '@/components/reminders/useFormatDayAndTime';
import { toLocalDate, toLocalTime } from '@/domain/dates/localDate';
import type { Dose } from '@/domain/reminders/dose';
import { formatReminderName } from '@/domain/reminders/reminder';
import { findNextMedicationDose } from '@/domain/reminders/reminderQueries';
import { useNow } from '@/stores/clock';
import { useReminderRecords } from '@/stores/useReminderRecords';
import { useServices } from '@/stores/useServices';
import { ACTION_APPEARANCES } from '@/theme/actionAppearance';

const { icon, tone } = ACTION_APPEARANCES.medication;

interface CurrentDoseRowProps {
  dose: Dose;
  guardPress(handlePress: () => void): void;
}

function CurrentDoseRow({ dose, guardPress }: CurrentDoseRowProps): ReactElement {
  const { formatTime } = useServices().dateFormatter;
  const { recordDose } = useDoseActions();
  const confirm = useConfirm();
  const name = formatReminderName(dose.version.details);
  const timeText = formatTime(dose.time);
  const isEarly = dose.status === 'upcoming';

  function formatDescription(): string {
    if (dose.snoozedUntil) return `Snoozed until ${formatTime(toLocalTime(dose.snoozedUntil))}`;
    return isEarly ? `Due at ${timeText}` : `Due now · ${timeText}`;
  }

  function confirmEarlyDose(): Promise<boolean> {
    return confirm({
      title: `Not due until ${timeText}`,
      body: `Have you already taken this dose of ${name}?`,
      confirmLabel: 'Yes, mark as taken',
      cancelLabel: 'Not yet',
    });
  }

  async function takeDose(): Promise<void> {
    if (!isEarly || (await confirmEarlyDose())) recordDose(dose, 'taken');
  }

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={name}
      description={formatDescription()}
      trailing={
        <Button
          label="Take"
          accessibleLabel={`Take ${name}, ${timeText}`}
          variant={isEarly ? 'secondary' : 'primary'}
          isCompact
          onPress={() => guardPress(takeDose)}
        />
      }
    />
  );
}

/** Renders nothing if no medication dose is ahead. A later day's dose cannot be taken from here. */
export function NextDoseCard(): ReactElement | null {
  const navigation = useNavigation();
  const now = useNow();
  const formatDayAndTime = useFormatDayAndTime();
  // The next dose replaces a recorded one at the same position, so a double tap would record both.
  const guardPress = useSinglePress();
  const dose = findNextMedicationDose(useReminderRecords(), now);
  if (!dose) return null;

  return (
    <ListGroup>
      {dose.localDate > toLocalDate(now) ? (
        <ListRow
          icon={icon}
          tone={tone}
          title={formatReminderName(dose.version.details)}
          description={`Next dose: ${formatDayAndTime(dose)}`}
          onPress={() => guardPress(() => navigation.navigate('Tabs', { screen: 'Reminders' }))}
        />
      ) : (
        <CurrentDoseRow dose={dose} guardPress={guardPress} />
      )}
    </ListGroup>
  );
}
