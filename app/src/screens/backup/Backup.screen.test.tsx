import { FAKE_SIGN_IN_CODE, type FakeServer } from '@dev/fakes/fakeServer';
import { createTestAdapters } from '@dev/testing/createTestAdapters';
import {
  advanceTimers,
  fillField,
  launchApp,
  pressControl,
  renderApp,
} from '@dev/testing/renderApp';
import { signInTestUser, TEST_EMAIL } from '@dev/testing/signInTestUser';
import { ApiError } from '@sorrel/api-client';
import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  createBackedUpDevice,
  createServer,
  openSignedInDevice,
  TEST_PASSPHRASE,
} from '@/services/backup/backup.fixture';

const NEW_PASSPHRASE = 'blue mountain kettle';
const NETWORK_ERROR = new ApiError('network', 'Offline.');
const REQUEST_TIMEOUT_MILLISECONDS = 10_000;

function rejectAfterTimeout(): Promise<never> {
  return new Promise((_, reject) =>
    setTimeout(reject, REQUEST_TIMEOUT_MILLISECONDS, NETWORK_ERROR),
  );
}

function renderSignedInApp(server: FakeServer, { isPro = true, isRestored = false } = {}) {
  return renderApp({
    server,
    async arrange({ services }) {
      await signInTestUser(services);
      if (isPro) await services.pro.purchase();
      if (isRestored) await services.backup.restore(TEST_PASSPHRASE);
    },
  });
}

async function openBackup() {
  await pressControl('Settings');
  await pressControl(/^Backup and sync/);
}

async function submitNewPassphrase(buttonName: string, confirmation = NEW_PASSPHRASE) {
  await fillField('Passphrase', NEW_PASSPHRASE);
  await fillField('Passphrase again', confirmation);
  await pressControl(buttonName);
}

async function submitPassphrase(passphrase: string) {
  await fillField('Passphrase', passphrase);
  await pressControl('Restore');
}

test('a free user without a backup is led to Pro', async () => {
  await renderSignedInApp(createServer(), { isPro: false });
  await openBackup();

  await pressControl('See Sorrel Pro');

  expect(screen.getByText('Pay once and keep it. No subscription.')).toBeOnTheScreen();
});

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

test.each<[string, (server: FakeServer) => Promise<unknown>]>([
  [
    'Your backup was deleted',
    async (server) => (await openSignedInDevice(server)).backup.deleteBackup(),
  ],
  [
    'Your backup needs its passphrase',
    async (server) => (await openSignedInDevice(server)).backup.replace(NEW_PASSPHRASE),
  ],
  ['Your sign-in has expired', async (server) => server.expireSessions()],
])('Today asks when "%s"', async (expectedTitle, interruptBackup) => {
  const { server } = await createBackedUpDevice();
  const { adapters } = await renderSignedInApp(server, { isRestored: true });
  await act(() => interruptBackup(server));

  act(() => adapters.appLifecycle.emitForeground());
  await advanceTimers();

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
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

describe('after the session has expired', () => {
  async function openExpiredBackup() {
    const { server } = await createBackedUpDevice();
    const app = await renderSignedInApp(server, { isPro: false, isRestored: true });
    act(() => app.services.account.expireSession());
    await pressControl('Open backup');
    return app;
  }

  test('the main action is sign-in, also without Pro', async () => {
    await openExpiredBackup();

    expect(screen.getByRole('button', { name: 'Sign in to continue' })).toBeOnTheScreen();
  });

  test('Leave backup off keeps the key until it is confirmed', async () => {
    const { adapters } = await openExpiredBackup();

    await pressControl('Leave backup off');

    expect(await adapters.secureStore.getItem('backupKey')).not.toBeNull();
  });
});

test.each([
  ['backupMissing', 'Your backup needs its passphrase', createBackedUpDevice],
  ['passphraseNeeded', 'Your backup was deleted', openSignedInDevice],
] as const)(
  'the outdated link state %s is shown as "%s"',
  async (state, expectedTitle, arrangeServer) => {
    const { server } = await arrangeServer(createServer());
    const { database } = (await renderSignedInApp(server)).services;
    const accountId = database.account.getSnapshot()!.id;
    act(() => database.backupLink.setValue({ accountId, state, archive: null }));

    await pressControl('Open backup');

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  },
);

describe('in onboarding', () => {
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
});
