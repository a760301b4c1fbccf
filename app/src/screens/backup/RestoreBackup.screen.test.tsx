import { advanceTimers, pressControl } from '@dev/testing/renderApp';
import { TEST_EMAIL } from '@dev/testing/signInTestUser';
import { screen } from '@testing-library/react-native';

import { createBackedUpDevice, TEST_PASSPHRASE } from '@/services/backup/backup.fixture';

import {
  NEW_PASSPHRASE,
  openBackup,
  rejectAfterTimeout,
  renderSignedInApp,
  REQUEST_TIMEOUT_MILLISECONDS,
  submitPassphrase,
} from './backupScreens.fixture';

test('a wrong passphrase shows a message', async () => {
  await renderSignedInApp((await createBackedUpDevice()).server);
  await openBackup();
  await pressControl('Restore backup');

  await submitPassphrase(NEW_PASSPHRASE);

  expect(await screen.findByText(/^That isn’t the passphrase/)).toBeOnTheScreen();
});

test('a truncated archive shows a message', async () => {
  const { server } = await createBackedUpDevice();
  server.replaceArchive(TEST_EMAIL, server.getArchive(TEST_EMAIL)!.slice(0, 100));
  await renderSignedInApp(server);
  await openBackup();
  await pressControl('Restore backup');

  await submitPassphrase(TEST_PASSPHRASE);

  expect(await screen.findByText('The backup is damaged')).toBeOnTheScreen();
});

test('a restore that fails after Back shows a message', async () => {
  const { services } = await renderSignedInApp((await createBackedUpDevice()).server);
  jest.spyOn(services.backup, 'restore').mockImplementation(rejectAfterTimeout);
  await openBackup();
  await pressControl('Restore backup');
  await submitPassphrase(TEST_PASSPHRASE);
  await pressControl('Back');

  await advanceTimers(REQUEST_TIMEOUT_MILLISECONDS);

  expect(screen.getByText('The restore didn’t finish')).toBeOnTheScreen();
});
