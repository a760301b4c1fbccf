import { advanceTimers, pressControl, renderApp, type TestApp } from '@dev/testing/renderApp';
import { act } from '@testing-library/react-native';

import type { ReminderDetails } from '@/domain/reminders/reminder';
import { createDetails } from '@/domain/reminders/reminders.fixture';

interface RemindersTabOptions {
  /** Defaults to Tenofovir 245 mg, daily at 08:00. */
  reminders?: ReminderDetails[];
  createdAt?: string;
  now?: string;
  /** Runs before the reminders are created. */
  arrange?(app: TestApp): unknown;
}

export async function openRemindersTab({
  reminders = [createDetails()],
  createdAt = '2027-01-15T07:00',
  now = '2027-01-15T08:05',
  arrange,
}: RemindersTabOptions = {}): Promise<TestApp> {
  const app = await renderApp({
    now: createdAt,
    async arrange({ adapters, services }) {
      await arrange?.({ adapters, services });
      reminders.forEach((details) => services.reminders.schedules.createReminder(details));
      await services.reminders.notifications.requestPermission();
      adapters.clock.setNow(new Date(now));
    },
  });
  await pressControl('Reminders', 'tab');
  return app;
}

export async function returnToForeground({ adapters }: TestApp, now: string): Promise<void> {
  adapters.clock.setNow(new Date(now));
  await act(async () => adapters.appLifecycle.emitForeground());
  await advanceTimers();
}
