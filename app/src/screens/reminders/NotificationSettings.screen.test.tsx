import { pressControl, type TestApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

import { openRemindersTab } from './reminderScreens.fixture';

async function openNotificationSettings(arrange?: (app: TestApp) => unknown) {
  const app = await openRemindersTab({ now: '2027-01-15T07:30', arrange });
  await pressControl(/Choose what they show/);
  return app;
}

test('the preview has no medicine name by default', async () => {
  await openNotificationSettings();

  expect(screen.getByText('Check today’s list in Sorrel first.')).toBeOnTheScreen();
});

test('Show names adds the name to the preview and the scheduled request', async () => {
  const { adapters } = await openNotificationSettings();
  const expectedBody = 'Tenofovir 245 mg. Check today’s list in Sorrel first.';

  await pressControl('Show names', 'switch');

  expect(screen.getByText(expectedBody)).toBeOnTheScreen();
  expect(await adapters.notifications.listScheduled()).toMatchObject([{ body: expectedBody }]);
});

test('the test notification is delivered', async () => {
  const { adapters } = await openNotificationSettings();

  await pressControl('Send a test notification');

  expect(await adapters.notifications.listDelivered()).toMatchObject([{ request: { id: 'test' } }]);
});

test('without permission, the test notification is reported as not sent', async () => {
  await openNotificationSettings(({ adapters }) => adapters.notifications.setPermission('denied'));

  await pressControl('Send a test notification');

  expect(screen.getByText('Not sent. Allow notifications first.')).toBeOnTheScreen();
});
