import { createFakeServer } from '@dev/fakes/fakeServer';
import { pressControl, renderApp } from '@dev/testing/renderApp';
import { signInTestUser } from '@dev/testing/signInTestUser';
import { ApiError } from '@sorrel/api-client';
import { screen } from '@testing-library/react-native';

async function openOtherDevicesDialog() {
  const server = createFakeServer({ getNow: () => new Date() });
  await renderApp({ server, arrange: ({ services }) => signInTestUser(services) });
  await pressControl('Settings');
  await pressControl(/^Account/);
  await pressControl('Sign out other devices');
  return server;
}

test('Cancel leaves the other devices signed in', async () => {
  const server = await openOtherDevicesDialog();

  await pressControl('Cancel');

  expect(server.countCalls('signOutOtherDevices')).toBe(0);
});

test('a failure to sign out the other devices shows a message', async () => {
  const server = await openOtherDevicesDialog();
  server.failCalls('signOutOtherDevices', new ApiError('network', 'Simulated'));

  await pressControl('Sign them out');

  expect(screen.getByText('Other devices may still be signed in')).toBeOnTheScreen();
});
