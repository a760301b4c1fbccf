import {
  fillField,
  pickDateTime,
  pressControl,
  renderApp,
  type TestApp,
} from '@dev/testing/renderApp';
import { act, screen } from '@testing-library/react-native';

import { createDailyDetails } from '@/domain/reminders/reminders.fixture';

import { openRemindersTab } from './reminderScreens.fixture';

async function openNewReminder(arrange?: (app: TestApp) => unknown) {
  const app = await openRemindersTab({ reminders: [], arrange });
  await pressControl('Add reminder');
  await fillField('Name', 'Entecavir');
  return app;
}

function listSavedDetails({ services }: TestApp) {
  return services.database.reminderVersions.listAll().map(({ details }) => details);
}

test('a daily medicine is saved with its dose, times and end date', async () => {
  const app = await openNewReminder();
  await fillField('Dose', '0.5 mg');
  await pressControl('Add a time');
  await pickDateTime('Time 2', '21:30');
  await pressControl('Set an end date', 'switch');
  await pickDateTime('Last day', '2027-02-01');

  await pressControl('Save');

  expect(listSavedDetails(app)).toEqual([
    {
      type: 'medication',
      title: 'Entecavir',
      dose: '0.5 mg',
      schedule: { kind: 'daily', times: ['08:00', '21:30'] },
      endDate: '2027-02-01',
      alertsDayBefore: false,
    },
  ]);
  expect(screen.getByText('Saved. Next: Today, 21:30')).toBeOnTheScreen();
});

test('the permission is requested at the first save, and not before', async () => {
  const { adapters } = await renderApp();
  await pressControl('Reminders', 'tab');
  await pressControl('Add reminder');
  await fillField('Name', 'Entecavir');
  expect(await adapters.notifications.getPermission()).toBe('undetermined');

  await pressControl('Save');

  expect(await adapters.notifications.getPermission()).toBe('granted');
});

test('an empty name is refused', async () => {
  const app = await openNewReminder();
  await fillField('Name', ' ');

  await pressControl('Save');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(listSavedDetails(app)).toEqual([]);
});

test('a duplicate time is refused', async () => {
  await openNewReminder();
  await pressControl('Add a time');
  await pickDateTime('Time 2', '08:00');

  await pressControl('Save');

  expect(screen.getByText('Each time can be added only once.')).toBeOnTheScreen();
});

test('a removed time is not saved', async () => {
  const app = await openNewReminder();
  await pressControl('Add a time');

  await pressControl('Remove time 1');
  await pressControl('Save');

  expect(listSavedDetails(app)).toMatchObject([{ schedule: { times: ['20:00'] } }]);
});

test('a double tap on Remove removes one time', async () => {
  const app = await openNewReminder();
  await pressControl('Add a time');
  await pressControl('Add a time');

  await pressControl('Remove time 1');
  await pressControl('Remove time 1');
  await pressControl('Save');

  expect(listSavedDetails(app)).toMatchObject([{ schedule: { times: ['14:00', '20:00'] } }]);
});

test('a daily lab test has no switch for the day before', async () => {
  await openNewReminder();

  await pressControl('Lab test', 'radio');

  expect(screen.queryByText('Alert the day before')).toBeNull();
});

test('a locked schedule opens Pro and keeps the input', async () => {
  await openNewReminder();

  await pressControl('Weekly, needs Pro', 'radio');
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  await pressControl('Back');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Entecavir');
  expect(screen.getByRole('radio', { name: 'Daily' })).toBeChecked();
});

test('a purchase selects the locked schedule that opened Pro', async () => {
  const { services } = await openNewReminder();
  await pressControl('Weekly, needs Pro', 'radio');

  await act(() => services.pro.purchase());
  await pressControl('Done');

  expect(screen.getByRole('radio', { name: 'Weekly' })).toBeChecked();
});

test('without Pro, a lab test can become an appointment with a date', async () => {
  const app = await openNewReminder();
  await pressControl('Lab test', 'radio');

  await pressControl('Make it an appointment');
  await pickDateTime('Date', '2027-01-21');
  await pressControl('Save');

  expect(listSavedDetails(app)).toMatchObject([
    { type: 'appointment', schedule: { kind: 'once' } },
  ]);
});

test('the 6 months preset saves an interval of 182 days', async () => {
  const app = await openNewReminder(({ services }) => services.pro.purchase());
  await pressControl('Lab test', 'radio');
  await pressControl('Interval', 'radio');

  await pressControl('6 months', 'radio');
  await pressControl('Save');

  expect(listSavedDetails(app)).toMatchObject([{ schedule: { intervalDays: 182 } }]);
});

test('an appointment has a date and an alert the day before without Pro', async () => {
  const app = await openNewReminder();
  await pressControl('Appointment', 'radio');
  await pickDateTime('Date', '2027-01-21');

  await pressControl('Save');

  expect(listSavedDetails(app)).toMatchObject([
    { schedule: { kind: 'once', date: '2027-01-21' }, alertsDayBefore: true },
  ]);
});

test('choosing a later date clears the error of a time that has passed', async () => {
  await openNewReminder();
  await pressControl('Appointment', 'radio');
  await pressControl('Save');
  expect(screen.getByText(/That time has already passed/)).toBeOnTheScreen();

  await pickDateTime('Date', '2027-01-21');

  expect(screen.queryByText(/That time has already passed/)).toBeNull();
});

test('with Pro, a weekly schedule is saved with its days', async () => {
  await openNewReminder(({ services }) => services.pro.purchase());
  await pressControl('Weekly', 'radio');
  await pressControl('Thursday', 'checkbox');
  await pressControl('Monday', 'checkbox');

  await pressControl('Save');

  expect(screen.getByText('Mon 18 Jan, 08:00 · Every Mon, Thu')).toBeOnTheScreen();
});

test('an edit after today’s dose is taken starts tomorrow', async () => {
  await openRemindersTab();
  await pressControl(/^Taken: /);
  await pressControl(/Every day/);
  await pressControl('Edit');
  await pickDateTime('Time', '09:00');

  await pressControl('Save');

  expect(
    screen.getByText('Saved. The change starts tomorrow. Next: Tomorrow, 09:00'),
  ).toBeOnTheScreen();
});

test('after a deferred change, the reminder names the amount of today’s dose', async () => {
  await openRemindersTab({ reminders: [createDailyDetails('08:00', '20:00')] });
  await pressControl(/^Taken: /);
  await pressControl(/Every day/);
  await pressControl('Edit');
  await fillField('Dose', '490 mg');
  await pressControl('Remove time 1');

  await pressControl('Save');

  expect(screen.getByText('Today, 20:00 (still 245 mg) · Every day')).toBeOnTheScreen();
});

test('leaving with unsaved input requires a confirmation', async () => {
  await openNewReminder();

  await pressControl('Back');
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Entecavir');
});

test('a failed write keeps the input', async () => {
  const { adapters } = await openNewReminder();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  adapters.keyValueStoreFactory.failWritesAfter(0);

  await pressControl('Save');
  await pressControl('OK');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Entecavir');
});
