import type { FakeServer } from '@dev/fakes/fakeServer';
import { advanceTimers, pressControl } from '@dev/testing/renderApp';
import { act, screen } from '@testing-library/react-native';

import {
  createBackedUpDevice,
  createServer,
  openSignedInDevice,
} from '@/services/backup/backup.fixture';

import { NEW_PASSPHRASE, renderSignedInApp } from './backupScreens.fixture';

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
