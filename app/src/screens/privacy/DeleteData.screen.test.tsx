import { FAKE_SIGN_IN_CODE } from '@dev/fakes/fakeServer';
import { advanceTimers, fillField, pressControl, renderApp } from '@dev/testing/renderApp';
import { signInTestUser, TEST_EMAIL } from '@dev/testing/signInTestUser';
import { ApiError } from '@sorrel/api-client';
import { QueryClient } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { createBackedUpDevice, TEST_PASSPHRASE } from '@/services/backup/backup.fixture';
import type { Services } from '@/services/createServices';

/** The server holds a backup for TEST_EMAIL. */
async function openDeleteData(arrange?: (services: Services) => Promise<void>) {
  const { server } = await createBackedUpDevice();
  await renderApp({ server, arrange: ({ services }) => arrange?.(services) });
  await pressControl('Settings');
  await pressControl('Delete all data');
  return server;
}

async function confirmDeletion() {
  await pressControl('Delete everything');
  await pressControl('Delete for good');
}

test('a phone that never signed in returns to onboarding', async () => {
  await openDeleteData();

  await confirmDeletion();

  expect(screen.getByText('Welcome to Sorrel')).toBeOnTheScreen();
});

test('a signed-in user returns to onboarding, and the account is gone', async () => {
  const server = await openDeleteData(signInTestUser);

  await confirmDeletion();

  expect(screen.getByText('Welcome to Sorrel')).toBeOnTheScreen();
  expect(server.hasAccount(TEST_EMAIL)).toBe(false);
});

test('Cancel deletes nothing', async () => {
  const server = await openDeleteData(signInTestUser);
  await pressControl('Delete everything');

  await pressControl('Cancel');

  expect(server.countCalls('deleteBackup')).toBe(0);
});

describe('when the server is unreachable', () => {
  async function failDeletion() {
    const server = await openDeleteData(signInTestUser);
    server.failCalls('deleteBackup', new ApiError('network', 'Offline.'));
    await confirmDeletion();
    expect(screen.getByText('Can’t reach Sorrel')).toBeOnTheScreen();
    return server;
  }

  test('Try again deletes the account', async () => {
    const server = await failDeletion();

    await pressControl('Try again');

    expect(server.hasAccount(TEST_EMAIL)).toBe(false);
  });

  test('the phone alone can be erased', async () => {
    const server = await failDeletion();

    await pressControl('Erase this phone only');
    await pressControl('Erase this phone');

    expect(screen.getByText('Welcome to Sorrel')).toBeOnTheScreen();
    expect(server.getArchive(TEST_EMAIL)).not.toBeNull();
  });
});

test('a signed-out phone that used an account offers sign-in', async () => {
  await openDeleteData(async (services) => {
    await signInTestUser(services);
    await services.account.signOut();
  });

  await pressControl('Sign in to delete everything');

  expect(screen.getByText('What’s your email?')).toBeOnTheScreen();
});

test('a sign-in after a refused deletion leads to a new confirmation', async () => {
  const server = await openDeleteData(signInTestUser);
  server.failCalls('deleteBackup', new ApiError('unauthorized', 'The token expired.'));
  await confirmDeletion();
  await pressControl('Sign in to delete everything');
  await fillField('Email address', 'grace@example.com');
  await pressControl('Send code');
  await fillField('Sign-in code', FAKE_SIGN_IN_CODE);
  await advanceTimers();

  await pressControl('Delete everything');

  expect(screen.getByText(/gone for good, with the account grace@example.com/)).toBeOnTheScreen();
});

test('a failed erase of a signed-out phone shows a message', async () => {
  await openDeleteData(async (services) => {
    await signInTestUser(services);
    await services.account.signOut();
    jest.spyOn(services.connection, 'erase').mockRejectedValue(new Error('Keychain failure'));
  });
  await pressControl('Erase this phone only');

  await pressControl('Erase this phone');

  expect(screen.getByText(/^The deletion didn’t finish/)).toBeOnTheScreen();
});

test("a phone that backed up to another account warns about that account's backup", async () => {
  await openDeleteData(async (services) => {
    await signInTestUser(services);
    await services.backup.restore(TEST_PASSPHRASE);
    await services.backup.turnOff();
    await services.account.verifyCode('grace@example.com', FAKE_SIGN_IN_CODE);
  });

  expect(screen.getByText('This phone backed up to another account')).toBeOnTheScreen();
});

test('a deletion clears the request cache', async () => {
  const clearSpy = jest.spyOn(QueryClient.prototype, 'clear');
  await openDeleteData(signInTestUser);

  await confirmDeletion();

  expect(clearSpy).toHaveBeenCalled();
});
