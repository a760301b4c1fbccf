import { openTestStore } from '@dev/testing/openTestStore';
import { launchApp, pressControl } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

import { createServices } from '@/services/createServices';

async function createOnboardedDevice() {
  const device = await openTestStore();
  const services = createServices(device.adapters);
  await services.connection.open();
  services.profile.acceptDisclaimer();
  services.profile.updateProfile({});
  services.habits.logAction('water');
  return device;
}

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

test('Try again opens the record after a failed key read', async () => {
  const { adapters } = await createOnboardedDevice();
  adapters.secureStore.setAvailable(false);
  await launchApp(adapters);
  expect(screen.getByText('Sorrel can’t unlock your record')).toBeOnTheScreen();
  adapters.secureStore.setAvailable(true);

  await pressControl('Try again');

  expect(screen.getByRole('button', { name: 'Water, 1 today' })).toBeOnTheScreen();
});

test('an unreadable partition shows the recovery screen', async () => {
  const { adapters, connection } = await createOnboardedDevice();
  connection.getStore().set('records/actionLogs/2027-01', '[{');

  await launchApp(adapters);

  expect(screen.getByText('Part of your record can’t be read')).toBeOnTheScreen();
});

test('a newer format asks for an update and offers no erase', async () => {
  const { adapters, connection } = await createOnboardedDevice();
  connection.getStore().set('formatVersion', '2');

  await launchApp(adapters);

  expect(screen.getByText('Please update Sorrel')).toBeOnTheScreen();
  expect(screen.queryByText('Erase and start again')).toBeNull();
});

test('a confirmed erase after a lost key returns to onboarding', async () => {
  const { adapters } = await createOnboardedDevice();
  adapters.secureStore.clearItems();
  await launchApp(adapters);

  await pressControl('Erase and start again');
  await pressControl('Erase everything');

  expect(screen.getByText('Welcome to Sorrel')).toBeOnTheScreen();
});

test('Warning signs opens while the record cannot be read', async () => {
  const { adapters } = await createOnboardedDevice();
  adapters.secureStore.clearItems();
  await launchApp(adapters);

  await pressControl('Warning signs');

  expect(screen.getByText('Get emergency care now')).toBeOnTheScreen();
});
