import { TEST_EMAIL } from '@dev/testing/signInTestUser';

import { advanceTime, createServer, openPhone, startSignedInPhone } from './chat/chat.fixture';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

test('a token left in the keychain is deleted when the database is new', async () => {
  const { adapters, start } = await openPhone(createServer());
  await adapters.secureStore.setItem('sessionToken', 'stale');

  start();

  expect(await adapters.secureStore.getItem('sessionToken')).toBeNull();
});

test('sign-out offline clears the chat and keeps the health record', async () => {
  const { account, adapters, chat, database, profile, server } = await startSignedInPhone();
  profile.updateProfile({ birthYear: 1977 });
  server.addReply(TEST_EMAIL, 'secret reply');
  adapters.network.setOnline(false);
  chat.conversation.sendMessage('secret message');
  database.chatDraft.setValue('secret draft');

  await account.signOut();

  const storedText = [...adapters.storage.keys()].map((key) => adapters.storage.get(key)).join();
  expect(storedText).not.toMatch(/secret|token-|ada@/);
  expect(storedText).toContain('"birthYear":1977');
});

test('sign-out revokes the token', async () => {
  const { account, server } = await startSignedInPhone();

  await account.signOut();
  await advanceTime();

  expect(server.countSessions()).toBe(0);
});

test('signOutOtherDevices expires the session of every device but the caller', async () => {
  const otherPhone = await startSignedInPhone();
  const { account, database } = await startSignedInPhone(otherPhone.server);

  await account.signOutOtherDevices();

  expect(otherPhone.database.account.getSnapshot()?.isSessionExpired).toBe(true);
  expect(database.account.getSnapshot()?.isSessionExpired).toBe(false);
});

test('sendRequest rejects a response that arrives after sign-out', async () => {
  const { account } = await startSignedInPhone();

  const request = account.sendRequest(() => account.signOut());

  await expect(request).rejects.toMatchObject({ code: 'unauthorized' });
});

test('a refused request expires the session', async () => {
  const { account, database, server, stop } = await startSignedInPhone();
  stop();
  server.expireSessions();

  await expect(account.exportData()).rejects.toMatchObject({ code: 'unauthorized' });

  expect(database.account.getSnapshot()?.isSessionExpired).toBe(true);
});

test('a failed deletion keeps the account', async () => {
  const { account, adapters, database } = await startSignedInPhone();
  adapters.network.setOnline(false);

  await expect(account.deleteAccount()).rejects.toMatchObject({ code: 'network' });

  expect(database.account.getSnapshot()?.email).toBe(TEST_EMAIL);
});

test.each([
  ['no backup', null, false],
  ['a backup in another account', { accountId: 'other', state: 'off', archive: null }, true],
] as const)('deleteAccount with %s sets hasUsedAccount', async (_, backupLink, expected) => {
  const { account, database } = await startSignedInPhone();
  database.backupLink.setValue(backupLink);

  await account.deleteAccount();

  expect(database.hasUsedAccount.getSnapshot()).toBe(expected);
});
