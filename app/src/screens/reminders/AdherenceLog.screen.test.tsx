import { pressControl } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

import { createDetails } from '@/domain/reminders/reminders.fixture';

import { openRemindersTab } from './reminderScreens.fixture';

/** Every dose from 31 December to 14 January is missed, and that of 15 January is due. */
async function openLog(reminders = [createDetails()]) {
  await openRemindersTab({ reminders, createdAt: '2026-12-31T07:00' });
  await pressControl(/^Adherence log/);
}

test('the log counts the doses of the last 7 and 30 days', async () => {
  await openLog();

  expect(screen.getByText('6 missed')).toBeOnTheScreen();
  expect(screen.getByText('15 missed')).toBeOnTheScreen();
});

test('correcting a missed dose updates its day and the count', async () => {
  await openLog();
  await pressControl('Tuesday 12 January: None taken');
  await pressControl('Tenofovir 245 mg, 08:00, Missed');

  await pressControl('Mark as taken');

  expect(screen.getByRole('button', { name: 'Tuesday 12 January: All taken' })).toBeOnTheScreen();
  expect(screen.getByText('1 of 6 taken')).toBeOnTheScreen();
});

test('clearing a record makes a past dose missed again', async () => {
  await openLog();
  await pressControl(/^Tuesday 12 January/);
  await pressControl(/08:00, Missed/);
  await pressControl('Mark as skipped');
  await pressControl(/08:00, Skipped/);

  await pressControl('Clear this record');

  expect(screen.getByRole('button', { name: /08:00, Missed/ })).toBeOnTheScreen();
});

test('each medicine has its own percentages', async () => {
  await openLog([createDetails(), createDetails({ title: 'Entecavir', dose: null })]);

  await pressControl('Entecavir, 08:00, Due now');
  await pressControl('Mark as taken');

  expect(screen.getByText('14%')).toBeOnTheScreen();
  expect(screen.getByText('6%')).toBeOnTheScreen();
});

test('the calendar goes back to the month of the first medicine and no further', async () => {
  await openLog();

  await pressControl('Previous month');

  expect(screen.getByRole('heading', { name: 'Thursday 31 December' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
});

test('without a medicine, an appointment of an earlier month can be corrected', async () => {
  const schedule = { kind: 'once' as const, date: '2026-12-31', times: ['10:30'] };
  await openLog([createDetails({ type: 'appointment', title: 'Clinic', dose: null, schedule })]);
  await pressControl('Previous month');
  await pressControl('Thursday 31 December: Reminder');
  await pressControl('Clinic, 10:30, Not marked');

  await pressControl('Mark as done');

  expect(screen.getByRole('button', { name: 'Clinic, 10:30, Done' })).toBeOnTheScreen();
});
