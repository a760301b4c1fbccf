import { FAKE_SIGN_IN_CODE } from '@dev/fakes/fakeServer';
import { advanceTimers, fillField, pressControl } from '@dev/testing/renderApp';
import { TEST_EMAIL } from '@dev/testing/signInTestUser';
import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  createBackedUpDevice,
  createServer,
  openSignedInDevice,
  TEST_PASSPHRASE,
} from '@/services/backup/backup.fixture';

import {
  NEW_PASSPHRASE,
  openBackup,
  rejectAfterTimeout,
  renderSignedInApp,
  REQUEST_TIMEOUT_MILLISECONDS,
} from './backupScreens.fixture';

async function submitNewPassphrase(buttonName: string, confirmation = NEW_PASSPHRASE) {
  await fillField('Passphrase', NEW_PASSPHRASE);
  await fillField('Passphrase again', confirmation);
  await pressControl(buttonName);
}

test('setting up shows the time and size of the backup', async () => {
  await renderSignedInApp(createServer());
  await openBackup();
  await pressControl('Set up backup');

  await submitNewPassphrase('Turn on backup');

  expect(await screen.findByText('Today, 09:00 · 1 KB')).toBeOnTheScreen();
});

test('passphrases that differ upload nothing', async () => {
  const server = createServer();
  await renderSignedInApp(server);
  await openBackup();
  await pressControl('Set up backup');

  await submitNewPassphrase('Turn on backup', TEST_PASSPHRASE);

  expect(screen.getByText(/^The two don’t match/)).toBeOnTheScreen();
  expect(server.getArchive(TEST_EMAIL)).toBeNull();
});

test.each([
  ['Replace for good', 2],
  ['Cancel', 1],
])('starting over and pressing %s leaves %i uploads', async (buttonName, expectedCount) => {
  const { server } = await createBackedUpDevice();
  await renderSignedInApp(server);
  await openBackup();
  await pressControl('Restore backup');
  await pressControl('Forgotten your passphrase?');
  await pressControl('Start a new backup');
  await submitNewPassphrase('Replace backup');

  await pressControl(buttonName);

  expect(server.countCalls('uploadBackup')).toBe(expectedCount);
});

test('a record backed up to another account is uploaded only after a question', async () => {
  const { server } = await createBackedUpDevice();
  const { services } = await renderSignedInApp(server, { isRestored: true });
  await openBackup();
  await act(() => services.account.verifyCode('grace@example.com', FAKE_SIGN_IN_CODE));
  await pressControl('Set up backup');

  await submitNewPassphrase('Turn on backup');

  expect(screen.getByText('Add this record to a different account?')).toBeOnTheScreen();
  expect(server.getArchive('grace@example.com')).toBeNull();
});

test('a double tap on Save passphrase uploads once', async () => {
  const { server } = await createBackedUpDevice();
  const { services } = await renderSignedInApp(server, { isRestored: true });
  const changeSpy = jest.spyOn(services.backup, 'changePassphrase');
  await openBackup();
  await pressControl('Change passphrase');
  await fillField('Passphrase', NEW_PASSPHRASE);
  await fillField('Passphrase again', NEW_PASSPHRASE);
  const button = screen.getByRole('button', { name: 'Save passphrase' });

  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTimers();

  expect(changeSpy).toHaveBeenCalledTimes(1);
});

test('a passphrase change that fails after Back shows a message', async () => {
  const { server } = await createBackedUpDevice();
  const { services } = await renderSignedInApp(server, { isRestored: true });
  jest.spyOn(services.backup, 'changePassphrase').mockImplementation(rejectAfterTimeout);
  await openBackup();
  await pressControl('Change passphrase');
  await submitNewPassphrase('Save passphrase');
  await pressControl('Back');

  await advanceTimers(REQUEST_TIMEOUT_MILLISECONDS);

  expect(screen.getByText('The passphrase change didn’t finish')).toBeOnTheScreen();
});

test("replacing another account's backup asks one question with both warnings", async () => {
  const { server } = await createBackedUpDevice();
  const otherDevice = await openSignedInDevice(server);
  await otherDevice.account.verifyCode('grace@example.com', FAKE_SIGN_IN_CODE);
  await otherDevice.backup.create(TEST_PASSPHRASE);
  const { services } = await renderSignedInApp(server, { isRestored: true });
  await openBackup();
  await act(() => services.account.verifyCode('grace@example.com', FAKE_SIGN_IN_CODE));
  await pressControl('Restore backup');
  await pressControl('Forgotten your passphrase?');
  await pressControl('Start a new backup');

  await submitNewPassphrase('Replace backup');

  expect(screen.getByText(/gone for good.*backup of grace@example.com/)).toBeOnTheScreen();
});
