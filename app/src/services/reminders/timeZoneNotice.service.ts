import { createStore } from 'zustand/vanilla';

import { listReminders } from '@/domain/reminders/reminderQueries';
import { hasTimeZoneChanged, sampleTimeZone } from '@/domain/reminders/timeZoneSample';
import type { Observable } from '@/storage/observable';

import type { ReminderDependencies } from './reminderDependencies';

export interface TimeZoneNoticeService {
  /** True from a change of time zone with an active reminder until `dismiss`, across restarts. */
  isVisible: Observable<boolean>;
  checkTimeZone(): void;
  dismiss(): void;
}

export function createTimeZoneNoticeService({
  clock,
  database,
}: ReminderDependencies): TimeZoneNoticeService {
  const visibilityStore = createStore<boolean>(() => false);

  function acceptTimeZone(): void {
    database.reminderTimeZone.setValue(sampleTimeZone(clock.getNow()));
    visibilityStore.setState(false);
  }

  return {
    isVisible: { getSnapshot: visibilityStore.getState, subscribe: visibilityStore.subscribe },
    dismiss: acceptTimeZone,

    checkTimeZone() {
      const now = clock.getNow();
      const sample = database.reminderTimeZone.getSnapshot();
      const hasChanged = sample !== null && hasTimeZoneChanged(sample);
      const isVisible =
        hasChanged && listReminders(database, now).some(({ state }) => state === 'active');
      visibilityStore.setState(isVisible);

      const isSampleOutdated = hasChanged || sample?.offsetMinutes !== now.getTimezoneOffset();
      if (isSampleOutdated && !isVisible) acceptTimeZone();
    },
  };
}
