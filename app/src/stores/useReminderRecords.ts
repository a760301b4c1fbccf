import { useMemo } from 'react';

import type { ReminderRecords } from '@/domain/reminders/reminderRecords';

import { useServices } from './useServices';
import { useSnapshot } from './useSnapshot';

/** Returns the input of the reminder selectors. Its identity changes on each write. */
export function useReminderRecords(): ReminderRecords {
  const { database } = useServices();
  const reminderVersions = useSnapshot(database.reminderVersions);
  const adherenceEvents = useSnapshot(database.adherenceEvents);
  return useMemo(
    () => ({ reminderVersions, adherenceEvents }),
    [adherenceEvents, reminderVersions],
  );
}
