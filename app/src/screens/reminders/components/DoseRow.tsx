import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { Pressable } from '@/components/Pressable';
import {
  DoseStatusChip,
  formatDoseStatus,
  getStatusAppearance,
} from '@/components/reminders/DoseStatusChip';
import { useDoseActions } from '@/components/reminders/useDoseActions';
import { Text } from '@/components/Text';
import { toLocalTime, type LocalDate } from '@/domain/dates/localDate';
import { isDoseDue, isDosePending, type Dose } from '@/domain/reminders/dose';
import { formatReminderName } from '@/domain/reminders/reminder';
import { splitDayPeriod } from '@/domain/reminders/reminderText';
import type { Supply } from '@/domain/reminders/supply';
import { formatRemainder } from '@/domain/reminders/supplyText';
import { useServices } from '@/stores/useServices';

/** The window width, in points at 100% text, that fits the time, title and status on one line. */
const MIN_SINGLE_LINE_WIDTH = 375;

interface DoseRowProps {
  dose: Dose;
  /** A pending dose shows its remainder. */
  supply: Supply | undefined;
  /** The date of the list. A dose with a different `localDate` shows its day in the caption. */
  listDate: LocalDate;
  /** Shared by the list, because the next row moves up when a recorded dose loses its buttons. */
  guardPress(handlePress: () => void): void;
  onPress(): void;
}

interface DueDoseButtonsProps extends Pick<DoseRowProps, 'dose' | 'guardPress'> {
  doseName: string;
}

function DueDoseButtons({ dose, doseName, guardPress }: DueDoseButtonsProps): ReactElement {
  const { recordDose, snoozeDose } = useDoseActions();
  const takenLabel = getStatusAppearance(dose, 'taken').label;
  return (
    <View className="flex-row flex-wrap gap-2 pb-3">
      <Button
        label={takenLabel}
        accessibleLabel={`${takenLabel}: ${doseName}`}
        isCompact
        className="grow-[4]"
        onPress={() => guardPress(() => recordDose(dose, 'taken'))}
      />
      <Button
        label="Skip"
        accessibleLabel={`Skip: ${doseName}`}
        variant="secondary"
        isCompact
        className="grow"
        onPress={() => guardPress(() => recordDose(dose, 'skipped'))}
      />
      <Button
        label="Snooze"
        accessibleLabel={`Snooze: ${doseName}`}
        variant="secondary"
        isCompact
        className="grow"
        onPress={() => guardPress(() => snoozeDose(dose))}
      />
    </View>
  );
}

/** Puts AM or PM below the digits, so that the column has one width for both clock formats. */
function TimeColumn({ timeText }: { timeText: string }): ReactElement {
  const { digits, dayPeriod } = splitDayPeriod(timeText);
  return (
    <View className="min-w-12">
      <Text variant="label">{digits}</Text>
      {dayPeriod !== '' && <Text variant="caption">{dayPeriod}</Text>}
    </View>
  );
}

export function DoseRow({
  dose,
  supply,
  listDate,
  guardPress,
  onPress,
}: DoseRowProps): ReactElement {
  const { dateFormatter } = useServices();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_SINGLE_LINE_WIDTH;
  const { details } = dose.version;
  const timeText = dateFormatter.formatTime(dose.time);
  const doseName = `${formatReminderName(details)}, ${timeText}`;
  const remainderText = supply && isDosePending(dose) && formatRemainder(supply);
  const caption = [
    details.dose,
    remainderText,
    dose.localDate !== listDate && dateFormatter.formatRelativeDay(dose.localDate, listDate),
    dose.status === 'snoozed' &&
      dose.snoozedUntil &&
      `Until ${dateFormatter.formatTime(toLocalTime(dose.snoozedUntil))}`,
  ]
    .filter(Boolean)
    .join(' · ');

  const description = (
    <View className={isStacked ? 'w-full' : 'flex-1'}>
      <Text variant="label">{details.title}</Text>
      {caption !== '' && <Text variant="caption">{caption}</Text>}
    </View>
  );

  return (
    <View>
      <Pressable
        aria-label={[doseName, formatDoseStatus(dose, dateFormatter), remainderText]
          .filter(Boolean)
          .join(', ')}
        accessibilityHint="Changes what is recorded"
        className={cn(
          'min-h-16 flex-row items-center gap-x-2.5 gap-y-1 py-3',
          isStacked && 'flex-wrap justify-between',
        )}
        onPress={() => guardPress(onPress)}
      >
        {isStacked ? <Text variant="label">{timeText}</Text> : <TimeColumn timeText={timeText} />}
        {!isStacked && description}
        <DoseStatusChip dose={dose} />
        {isStacked && description}
      </Pressable>
      {isDoseDue(dose) && (
        <DueDoseButtons dose={dose} doseName={doseName} guardPress={guardPress} />
      )}
    </View>
  );
}
