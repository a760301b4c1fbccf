import { pressControl } from '@dev/testing/renderApp';
import { act, screen } from '@testing-library/react-native';

import {
  createBackedUpDevice,
  createServer,
  TEST_PASSPHRASE,
} from '@/services/backup/backup.fixture';

import { NETWORK_ERROR, openBackup, renderSignedInApp } from './backupScreens.fixture';

test('a free user without a backup is offered Pro', async () => {
  await renderSignedInApp(createServer(), { isPro: false });
  await openBackup();

  await pressControl('See Sorrel Pro');

  expect(screen.getByRole('button', { name: /^Unlock Pro/ })).toBeOnTheScreen();
});

test('Try again completes a failed backup', async () => {
  const { server } = await createBackedUpDevice();
  await renderSignedInApp(server, { isRestored: true });
  await pressControl(/^Water/);
  await openBackup();
  server.failCalls('uploadBackup', NETWORK_ERROR);
  await pressControl('Backup now');
  expect(await screen.findByText('Can’t reach Sorrel')).toBeOnTheScreen();

  await pressControl('Try again');

  expect(await screen.findByText('All backed up')).toBeOnTheScreen();
});

test('Try again finds the backup after a failed lookup', async () => {
  const { server } = await createBackedUpDevice();
  await renderSignedInApp(server);
  server.failCalls('getBackupStatus', NETWORK_ERROR);
  await openBackup();

  await pressControl('Try again');

  expect(screen.getByText('Backup found')).toBeOnTheScreen();
});

test('a backup that another device made during the set-up is offered after Back', async () => {
  const server = createServer();
  await renderSignedInApp(server);
  await openBackup();
  await pressControl('Set up backup');
  await createBackedUpDevice(server);

  await pressControl('Back');

  expect(screen.getByText('Backup found')).toBeOnTheScreen();
});

test('Finish restoring completes an interrupted restore without Pro', async () => {
  const { server } = await createBackedUpDevice();
  const { services } = await renderSignedInApp(server, { isPro: false });
  jest.spyOn(services.database.records, 'merge').mockRejectedValueOnce(new Error('Interrupted'));
  await act(() => Promise.allSettled([services.backup.restore(TEST_PASSPHRASE)]));
  await openBackup();

  await pressControl('Finish restoring');

  expect(await screen.findByText('Your record is restored')).toBeOnTheScreen();
});
