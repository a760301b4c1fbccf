import { pressControl } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

import { createDetails } from '@/domain/reminders/reminders.fixture';

import { openRemindersTab } from '../reminderScreens.fixture';

/** Each is due at 08:00. */
const reminders = ['Lactulose', 'Rifaximin', 'Carvedilol', 'Thiamine'].map((title) =>
  createDetails({ title, dose: null }),
);

test('one button records all the doses of a time', async () => {
  await openRemindersTab({ reminders });

  await pressControl(/^All 4 taken/);

  expect(screen.getByText('4 of 4 doses taken')).toBeOnTheScreen();
});

test('Undo reverts all the doses that one button recorded', async () => {
  await openRemindersTab({ reminders });
  await pressControl(/^All 4 taken/);

  await pressControl('Undo');

  expect(screen.getAllByText('Due now')).toHaveLength(4);
});

test('four taken doses are collapsed until their row is pressed', async () => {
  await openRemindersTab({ reminders });
  await pressControl(/^All 4 taken/);
  expect(screen.queryByText('Taken 08:05')).toBeNull();

  await pressControl('4 doses taken');

  expect(screen.getAllByText('Taken 08:05')).toHaveLength(4);
});

test('the sheet of a missed dose corrects all the missed doses of its time', async () => {
  await openRemindersTab({ reminders, now: '2027-01-15T12:00' });
  await pressControl('Rifaximin, 08:00, Missed');

  await pressControl('Mark all 4 at 08:00 as taken');

  expect(screen.getByText('4 of 4 doses taken')).toBeOnTheScreen();
});
