import type { Dose } from '@/domain/reminders/dose';
import type { ReminderDetails, ReminderState, ReminderVersion } from '@/domain/reminders/reminder';
import { findReminder, listReminders } from '@/domain/reminders/reminderQueries';
import {
  createReminderVersion,
  isChangeDeferred,
  type ReminderChange,
} from '@/domain/reminders/reminderRevision';

import type { NotificationService } from './notification.service';
import type { ReminderDependencies } from './reminderDependencies';

export interface SavedReminder {
  id: string;
  /** Whether the change starts tomorrow, because today keeps doses of an earlier version. */
  isDeferred: boolean;
  nextDose: Dose | null;
}

/** Each call changes the future only. It throws for an unknown or deleted `id`, or a storage failure. */
export interface ReminderService {
  /** Also shows the permission prompt, if the system still offers it. */
  createReminder(details: ReminderDetails): SavedReminder;
  /** A paused reminder stays paused. */
  editReminder(id: string, details: ReminderDetails): SavedReminder;
  pauseReminder(id: string): void;
  resumeReminder(id: string): SavedReminder;
  deleteReminder(id: string): void;
}

export function createReminderService(
  { clock, connection, database }: ReminderDependencies,
  notificationService: NotificationService,
): ReminderService {
  function getCurrentVersion(id: string): ReminderVersion {
    const reminder = findReminder(database, id);
    if (!reminder) throw new Error(`Reminder "${id}" does not exist`);
    return reminder.current;
  }

  function saveVersion(change: ReminderChange): SavedReminder {
    const now = clock.getNow();
    const version = database.reminderVersions.save(createReminderVersion(database, change, now));
    const summary = listReminders(database, now).find(({ id }) => id === change.reminderId);
    return {
      id: change.reminderId,
      isDeferred: isChangeDeferred(database, version, now),
      nextDose: summary?.nextDose ?? null,
    };
  }

  function changeState(id: string, state: ReminderState): SavedReminder {
    return saveVersion({ reminderId: id, state, details: getCurrentVersion(id).details });
  }

  return {
    createReminder(details) {
      const reminder = saveVersion({ reminderId: connection.createId(), state: 'active', details });
      void notificationService.requestPermission();
      return reminder;
    },
    editReminder: (id, details) =>
      saveVersion({ reminderId: id, state: getCurrentVersion(id).state, details }),
    pauseReminder: (id) => void changeState(id, 'paused'),
    resumeReminder: (id) => changeState(id, 'active'),
    deleteReminder: (id) => void changeState(id, 'deleted'),
  };
}
