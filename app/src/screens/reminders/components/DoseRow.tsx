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
import { isDoseDue, type Dose } from '@/domain/reminders/dose';
import { formatReminderName } from '@/domain/reminders/reminder';
import { useServices } from '@/stores/useServices';

/** The window width, in points at 100% text, that fits the time, title and status on one line. */
const MIN_SINGLE_LINE_WIDTHS = { clock24Hour: 375, clock12Hour: 420 };

interface DoseRowProps {
  dose: Dose;
  /** The day that the list shows. A dose of another day names its own. */
  listDate: LocalDate;
  onPress(): void;
}

function DueDoseButtons({ dose, doseName }: { dose: Dose; doseName: string }): ReactElement {
  const { recordDose, snoozeDose } = useDoseActions();
  const takenLabel = getStatusAppearance(dose, 'taken').label;
  return (
    <View className="flex-row flex-wrap gap-2 pb-3">
      <Button
        label={takenLabel}
        accessibleLabel={`${takenLabel}: ${doseName}`}
        isCompact
        className="grow-[4]"
        onPress={() => recordDose(dose, 'taken')}
      />
      <Button
        label="Skip"
        accessibleLabel={`Skip: ${doseName}`}
        variant="secondary"
        isCompact
        className="grow"
        onPress={() => recordDose(dose, 'skipped')}
      />
      <Button
        label="Snooze"
        accessibleLabel={`Snooze: ${doseName}`}
        variant="secondary"
        isCompact
        className="grow"
        onPress={() => snoozeDose(dose)}
      />
    </View>
  );
}

export function DoseRow({ dose, listDate, onPress }: DoseRowProps): ReactElement {
  const { dateFormatter, locale } = useServices();
  const { width, fontScale } = useWindowDimensions();
  const minWidth = MIN_SINGLE_LINE_WIDTHS[locale.uses24HourClock ? 'clock24Hour' : 'clock12Hour'];
  const isStacked = width / fontScale < minWidth;
  const { details } = dose.version;
  const timeText = dateFormatter.formatTime(dose.time);
  const doseName = `${formatReminderName(details)}, ${timeText}`;
  const caption = [
    details.dose,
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
        aria-label={`${doseName}, ${formatDoseStatus(dose, dateFormatter)}`}
        accessibilityHint="Changes what is recorded"
        className={cn(
          'min-h-16 flex-row items-center gap-x-2.5 gap-y-1 py-3',
          isStacked && 'flex-wrap justify-between',
        )}
        onPress={() => onPress()}
      >
        <Text variant="label" className={locale.uses24HourClock ? 'min-w-12' : 'min-w-18'}>
          {timeText}
        </Text>
        {!isStacked && description}
        <DoseStatusChip dose={dose} />
        {isStacked && description}
      </Pressable>
      {isDoseDue(dose) && <DueDoseButtons dose={dose} doseName={doseName} />}
    </View>
  );
}
