import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';

import { Button } from '../Button';
import { useRunWrite } from '../feedback/useRunWrite';
import { Notice } from '../Notice';
import { useFormatDayAndTime } from './useFormatDayAndTime';
import { findNextMedicationDose, listReminders } from '@/domain/reminders/reminderQueries';
import { useNow } from '@/stores/clock';
import { useReminderRecords } from '@/stores/useReminderRecords';
import { useServices } from '@/stores/useServices';
import { useSnapshot } from '@/stores/useSnapshot';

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
  return (
    <Notice
      icon={Globe}
      tone="blue"
      title="Your time zone has changed"
      body={`Reminders now follow the local time. Next: ${nextDose.version.details.title}, ${formatDayAndTime(nextDose)}.`}
    >
      <Button label="Got it" isCompact onPress={() => runWrite(timeZoneNotice.dismiss)} />
    </Notice>
  );
}
