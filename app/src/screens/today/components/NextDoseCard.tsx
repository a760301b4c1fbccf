import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { useConfirm } from '@/components/feedback/DialogProvider';
import { useSinglePress } from '@/components/feedback/useSinglePress';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { formatDoseName } from '@/components/reminders/formatDoseName';
import { useDoseActions } from '@/components/reminders/useDoseActions';
import { useFormatDayAndTime } from '@/components/reminders/useFormatDayAndTime';
import { Text } from '@/components/Text';
import { toLocalDate, toLocalTime } from '@/domain/dates/localDate';
import { listSimultaneousDoses, type Dose } from '@/domain/reminders/dose';
import { listDosesOnDate } from '@/domain/reminders/doseQueries';
import { findNextMedicationDose } from '@/domain/reminders/reminderQueries';
import { useNow } from '@/stores/clock';
import { useReminderRecords } from '@/stores/useReminderRecords';
import { useServices } from '@/stores/useServices';
import { ACTION_APPEARANCES } from '@/theme/actionAppearance';

const { icon, tone } = ACTION_APPEARANCES.medication;

interface DoseRowProps {
  dose: Dose;
  /** `dose` and the other unrecorded doses of its time. */
  doses: Dose[];
  guardPress(handlePress: () => void): void;
}

function formatTitle({ dose, doses }: Pick<DoseRowProps, 'dose' | 'doses'>): string {
  return doses.length > 1 ? `${doses.length} medicines` : formatDoseName(dose.version.details);
}

function CurrentDoseRow({ dose, doses, guardPress }: DoseRowProps): ReactElement {
  const { formatTime } = useServices().dateFormatter;
  const { recordDoses } = useDoseActions();
  const confirm = useConfirm();
  const title = formatTitle({ dose, doses });
  const timeText = formatTime(dose.time);
  const isEarly = dose.status === 'upcoming';
  const isGroup = doses.length > 1;

  function formatDescription(): string {
    if (dose.snoozedUntil) return `Snoozed until ${formatTime(toLocalTime(dose.snoozedUntil))}`;
    return isEarly ? `Due at ${timeText}` : `Due now · ${timeText}`;
  }

  function confirmEarlyDoses(): Promise<boolean> {
    return confirm({
      title: `Not due until ${timeText}`,
      body: `Have you already taken this dose of ${isGroup ? 'all ' : ''}${title}?`,
      confirmLabel: 'Yes, mark as taken',
      cancelLabel: 'Not yet',
    });
  }

  async function takeDoses(): Promise<void> {
    if (!isEarly || (await confirmEarlyDoses())) recordDoses(doses, 'taken');
  }

  return (
    <View>
      <ListRow
        icon={icon}
        tone={tone}
        title={title}
        description={formatDescription()}
        trailing={
          <Button
            label={isGroup ? 'Take all' : 'Take'}
            accessibleLabel={`Take ${isGroup ? 'all ' : ''}${title}, ${timeText}`}
            variant={isEarly ? 'secondary' : 'primary'}
            isCompact
            onPress={() => guardPress(takeDoses)}
          />
        }
      />
      {isGroup && (
        <View className="mb-3 gap-1 rounded-2xl bg-background p-3">
          {doses.map(({ key, version }) => (
            <Text key={key} variant="caption" className="text-foreground">
              {formatDoseName(version.details)}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}

/** A later day's dose cannot be taken from Today. */
function LaterDoseRow({ dose, doses, guardPress }: DoseRowProps): ReactElement {
  const navigation = useNavigation();
  const formatDayAndTime = useFormatDayAndTime();
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={formatTitle({ dose, doses })}
      description={`Next dose: ${formatDayAndTime(dose)}`}
      onPress={() => guardPress(() => navigation.navigate('Tabs', { screen: 'Reminders' }))}
    />
  );
}

/** Renders nothing if no medication dose is ahead. */
export function NextDoseCard(): ReactElement | null {
  const now = useNow();
  const records = useReminderRecords();
  // The next dose replaces a recorded one at the same position, so a double tap would record both.
  const guardPress = useSinglePress();
  const dose = findNextMedicationDose(records, now);
  if (!dose) return null;

  const doses = listSimultaneousDoses(listDosesOnDate(records, dose.localDate, now), dose);
  const DoseRow = dose.localDate > toLocalDate(now) ? LaterDoseRow : CurrentDoseRow;
  return (
    <ListGroup>
      <DoseRow dose={dose} doses={doses} guardPress={guardPress} />
    </ListGroup>
  );
}
