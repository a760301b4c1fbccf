import { Fragment, useState, type ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { formatDoseName } from '@/components/reminders/formatDoseName';
import { useFormatDayAndTime } from '@/components/reminders/useFormatDayAndTime';
import { SectionHeading } from '@/components/SectionHeading';
import type { ReminderSummary } from '@/domain/reminders/reminderQueries';
import { formatRepetition, formatRetainedAmount } from '@/domain/reminders/reminderText';
import { useServices } from '@/stores/useServices';

import { REMINDER_APPEARANCES } from '../reminderAppearance';
import { ReminderDetailsSheet } from '../ReminderDetails.sheet';

const SECTIONS = [
  { state: 'active', heading: 'Coming up' },
  { state: 'paused', heading: 'Paused' },
  { state: 'ended', heading: 'Finished' },
] as const;

function ReminderRow({
  reminder: { details, nextDose, state },
  onPress,
}: {
  reminder: ReminderSummary;
  onPress(): void;
}): ReactElement {
  const { dateFormatter, locale } = useServices();
  const formatDayAndTime = useFormatDayAndTime();
  const { icon, tone } = REMINDER_APPEARANCES[details.type];
  const { schedule } = details;

  function formatDescription(): string {
    if (schedule.kind === 'once' && schedule.date !== undefined) {
      return nextDose ? formatDayAndTime(nextDose) : dateFormatter.formatDate(schedule.date);
    }
    const repetition = formatRepetition(schedule, dateFormatter, locale.firstWeekday);
    if (!nextDose) return repetition;
    return `${formatDayAndTime(nextDose)}${formatRetainedAmount(nextDose, details)} · ${repetition}`;
  }

  return (
    <ListRow
      icon={icon}
      tone={state === 'active' ? tone : 'muted'}
      title={formatDoseName(details)}
      description={formatDescription()}
      onPress={onPress}
    />
  );
}

export function ReminderList({ reminders }: { reminders: ReminderSummary[] }): ReactElement {
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedReminder = reminders.find(({ id }) => id === selectedId);

  return (
    <>
      {SECTIONS.flatMap(({ state, heading }) => {
        const sectionReminders = reminders.filter((reminder) => reminder.state === state);
        if (sectionReminders.length === 0) return [];
        return (
          <Fragment key={state}>
            <SectionHeading>{heading}</SectionHeading>
            <ListGroup>
              {sectionReminders.map((reminder) => (
                <ReminderRow
                  key={reminder.id}
                  reminder={reminder}
                  onPress={() => setSelectedId(reminder.id)}
                />
              ))}
            </ListGroup>
          </Fragment>
        );
      })}
      {selectedReminder && (
        <ReminderDetailsSheet reminder={selectedReminder} onClose={() => setSelectedId(null)} />
      )}
    </>
  );
}
