import { FAKE_SIGN_IN_CODE, type FakeServer } from '@dev/fakes/fakeServer';
import { createTestAdapters } from '@dev/testing/createTestAdapters';
import { advanceTimers, fillField, launchApp, pressControl } from '@dev/testing/renderApp';
import { TEST_EMAIL } from '@dev/testing/signInTestUser';
import { screen } from '@testing-library/react-native';

import {
  createBackedUpDevice,
  createServer,
  TEST_PASSPHRASE,
} from '@/services/backup/backup.fixture';

import { submitPassphrase } from './backupScreens.fixture';

async function signInToRestore(server: FakeServer) {
  await launchApp(createTestAdapters({ server }));
  for (const name of ['Restore a backup', 'I understand and accept', 'Sign in']) {
    await pressControl(name);
  }
  await fillField('Email address', TEST_EMAIL);
  await pressControl('Send code');
  await fillField('Sign-in code', FAKE_SIGN_IN_CODE);
  await advanceTimers();
}

test('a restore leads to Today', async () => {
  const device = await createBackedUpDevice();
  device.habits.logAction('water');
  await device.backup.sync();
  await signInToRestore(device.server);

  await submitPassphrase(TEST_PASSPHRASE);

  expect(await screen.findByRole('button', { name: 'Water, 1 today' })).toBeOnTheScreen();
});

test('an account without a backup can continue onboarding', async () => {
  await signInToRestore(createServer());

  await pressControl('Start without a backup');

  expect(screen.getByText('Choose your units')).toBeOnTheScreen();
});
