import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';

import { isMissedMedication } from '@/domain/reminders/dose';
import { listTodayDoses } from '@/domain/reminders/doseQueries';
import { findNextMedicationDose, listReminders } from '@/domain/reminders/reminderQueries';
import { formatCount } from '@/domain/text/formatCount';
import { useNow } from '@/stores/clock';
import { useReminderRecords } from '@/stores/useReminderRecords';
import { useServices } from '@/stores/useServices';
import { useSnapshot } from '@/stores/useSnapshot';

import { Button } from '../Button';
import { useRunWrite } from '../feedback/useRunWrite';
import { Notice } from '../Notice';
import { useFormatDayAndTime } from './useFormatDayAndTime';

export function TimeZoneNotice(): ReactElement | null {
  const { timeZoneNotice } = useServices().reminders;
  const isVisible = useSnapshot(timeZoneNotice.isVisible);
  const records = useReminderRecords();
  const now = useNow();
  const formatDayAndTime = useFormatDayAndTime();
  const runWrite = useRunWrite();
  if (!isVisible) return null;

  const nextDose = findNextMedicationDose(records, now) ?? listReminders(records, now)[0]?.nextDose;
  if (!nextDose) return null;

  const paragraphs = [
    'Reminders now follow the local time.',
    `Next: ${nextDose.version.details.title} · ${formatDayAndTime(nextDose)}`,
  ];
  // Travel eastward can skip a dose's time, so that it is missed without a notification.
  const missedCount = listTodayDoses(records, now).filter(isMissedMedication).length;
  if (missedCount > 0) {
    paragraphs.push(
      `Today’s list has ${formatCount(missedCount, 'missed dose')}. Check the leaflet or ask a pharmacist what to do.`,
    );
  }

  return (
    <Notice icon={Globe} tone="blue" title="Your time zone has changed" body={paragraphs}>
      <Button label="Got it" isCompact onPress={() => runWrite(timeZoneNotice.dismiss)} />
    </Notice>
  );
}
