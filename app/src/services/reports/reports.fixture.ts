import { createTestAdapters } from '@dev/testing/createTestAdapters';
import type { TestApp } from '@dev/testing/renderApp';

import { toInstant, type LocalDate } from '@/domain/dates/localDate';
import type { BloodTest } from '@/domain/labs/bloodTest';
import {
  MEASUREMENT_QUANTITIES,
  type Measurement,
  type MeasurementKind,
} from '@/domain/measurements/measurement';
import type { ReminderDetails } from '@/domain/reminders/reminder';
import { createDetails } from '@/domain/reminders/reminders.fixture';

import { createServices } from '../createServices';

/** Returns the services of a user who has completed onboarding with an empty profile. */
export async function openTestApp(now = '2027-06-30T12:00'): Promise<TestApp> {
  const adapters = createTestAdapters({ now });
  const services = createServices(adapters);
  await services.connection.open();
  services.profile.updateProfile({});
  return { adapters, services };
}

export function saveMeasurement(
  { services }: TestApp,
  kind: MeasurementKind,
  fields: Pick<Measurement, 'localDate' | 'value1'> & Partial<Measurement>,
): Measurement {
  return services.database.measurements[kind].save({
    kind,
    value2: null,
    unit: MEASUREMENT_QUANTITIES[kind].units[0].id,
    takenAt: toInstant(fields.localDate, '08:00').toISOString(),
    localTime: '08:00',
    note: null,
    ...fields,
  });
}

export function saveBloodTest(
  { services }: TestApp,
  localDate: LocalDate,
  values: Partial<BloodTest['values']>,
  unitIds: BloodTest['unitIds'] = {},
): void {
  services.database.bloodTests.save({
    localDate,
    unitIds,
    values: {
      ast: null,
      alt: null,
      astUpperLimit: null,
      plateletCount: null,
      ggt: null,
      bilirubin: null,
      albumin: null,
      liverStiffness: null,
      ageYears: null,
      ...values,
    },
  });
}

/** Calls `action` at 07:00 on `date`, then restores the clock. */
export function runOnDate<Result>(app: TestApp, date: LocalDate, action: () => Result): Result {
  const now = app.adapters.clock.getNow();
  app.adapters.clock.setNow(new Date(`${date}T07:00`));
  const result = action();
  app.adapters.clock.setNow(now);
  return result;
}

/** Returns the reminder's id. */
export function createMedicine(
  app: TestApp,
  date: LocalDate,
  changes: Partial<ReminderDetails> = {},
): string {
  const { schedules } = app.services.reminders;
  return runOnDate(app, date, () => schedules.createReminder(createDetails(changes))).id;
}

export function saveAlcoholFreeDay(app: TestApp, localDate: LocalDate): void {
  app.services.database.actionLogs.save({
    actionTypeId: 'alcoholFree',
    localDate,
    localTime: '13:00',
    loggedAt: `${localDate}T12:00:00.000Z`,
  });
}

/** Returns the text of the file that last reached the share sheet. */
export function getSharedText({ adapters }: TestApp): string {
  return String(adapters.fileSharing.sharedFiles.at(-1)?.content);
}
