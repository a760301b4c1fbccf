import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormatDayAndTime } from '@/components/reminders/useFormatDayAndTime';
import { Text } from '@/components/Text';
import { hasDayBeforeAlert } from '@/domain/reminders/reminder';
import type { ReminderSummary } from '@/domain/reminders/reminderQueries';
import { formatRepetition, formatRetainedAmount } from '@/domain/reminders/reminderText';
import { useToday } from '@/stores/clock';
import { useServices } from '@/stores/useServices';
import { useIsLargeText } from '@/theme/useIsLargeText';

import { REMINDER_APPEARANCES } from '../reminderAppearance';

function Fact({ name, value }: { name: string; value: string }): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View accessible className={isLargeText ? '' : 'flex-row flex-wrap justify-between gap-x-4'}>
      <Text className="text-muted">{name}</Text>
      <Text variant="label" className="max-w-full">
        {value}
      </Text>
    </View>
  );
}

export function ReminderFacts({ reminder }: { reminder: ReminderSummary }): ReactElement {
  const { dateFormatter, locale } = useServices();
  const today = useToday();
  const formatDayAndTime = useFormatDayAndTime();
  const { details, nextDose } = reminder;
  const { type, dose, schedule, endDate } = details;
  const timesText = schedule.times.map(dateFormatter.formatTime).join(', ');
  // After a deferred change to a single date, the next dose belongs to the earlier schedule.
  const isRepeating =
    schedule.kind !== 'once' || nextDose?.version.details.schedule.kind !== 'once';

  return (
    <View className="gap-2.5 rounded-3xl bg-surface-secondary p-4">
      <Fact name="Type" value={REMINDER_APPEARANCES[type].label} />
      {dose !== null && <Fact name="Dose" value={dose} />}
      {schedule.kind === 'once' && schedule.date !== undefined ? (
        <Fact name="Date" value={dateFormatter.formatRelativeDay(schedule.date, today)} />
      ) : (
        <Fact
          name="Repeats"
          value={formatRepetition(schedule, dateFormatter, locale.firstWeekday)}
        />
      )}
      <Fact name={schedule.times.length === 1 ? 'Time' : 'Times'} value={timesText} />
      {endDate !== null && <Fact name="Last day" value={dateFormatter.formatDate(endDate)} />}
      {hasDayBeforeAlert(details) && <Fact name="Extra alert" value="The day before" />}
      {nextDose && isRepeating && (
        <Fact
          name="Next"
          value={formatDayAndTime(nextDose) + formatRetainedAmount(nextDose, details)}
        />
      )}
      {!nextDose && (
        <Fact name="Status" value={reminder.state === 'paused' ? 'Paused' : 'Finished'} />
      )}
    </View>
  );
}
