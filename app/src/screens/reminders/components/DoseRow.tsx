import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Pressable } from '@/components/Pressable';
import { DoseStatusChip, formatDoseStatus } from '@/components/reminders/DoseStatusChip';
import { Text } from '@/components/Text';
import { toLocalTime, type LocalDate } from '@/domain/dates/localDate';
import { isDosePending, type Dose } from '@/domain/reminders/dose';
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
  onPress(): void;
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

export function DoseRow({ dose, supply, listDate, onPress }: DoseRowProps): ReactElement {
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
    <Pressable
      aria-label={[doseName, formatDoseStatus(dose, dateFormatter), remainderText]
        .filter(Boolean)
        .join(', ')}
      accessibilityHint="Changes what is recorded"
      className={cn(
        'min-h-16 flex-row items-center gap-x-2.5 gap-y-1 py-3',
        isStacked && 'flex-wrap justify-between',
      )}
      onPress={() => onPress()}
    >
      {isStacked ? <Text variant="label">{timeText}</Text> : <TimeColumn timeText={timeText} />}
      {!isStacked && description}
      <DoseStatusChip dose={dose} />
      {isStacked && description}
    </Pressable>
  );
}
