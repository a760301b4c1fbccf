import type { FakeServer } from '@dev/fakes/fakeServer';
import { signInTestUser, TEST_EMAIL } from '@dev/testing/signInTestUser';

import { advanceTime, createServer, startSignedInPhone } from './chat.fixture';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

function addReplies(server: FakeServer, count: number) {
  for (let index = 0; index < count; index += 1) server.addReply(TEST_EMAIL, `reply ${index}`);
  return server;
}

test('the first connection fetches only the newest page', async () => {
  const { database } = await startSignedInPhone(addReplies(createServer(), 120));

  expect(database.chatMessages.listAfter(0)[0]?.sequence).toBe(71);
});

test('loadMessagesBefore fetches the previous page', async () => {
  const { chat, database } = await startSignedInPhone(addReplies(createServer(), 120));

  await chat.history.loadMessagesBefore(71);

  expect(database.chatMessages.listAfter(0)).toHaveLength(100);
});

test('a reconnection fetches every missed page', async () => {
  const { adapters, database, server } = await startSignedInPhone();
  adapters.network.setOnline(false);
  addReplies(server, 120);

  adapters.network.setOnline(true);
  await advanceTime();

  expect(database.chatMessages.listAfter(0)).toHaveLength(120);
});

test('an event that follows a gap fetches the missing message', async () => {
  const { server, listTimeline } = await startSignedInPhone();
  server.addReply(TEST_EMAIL, 'one', { isEmitted: false });

  server.addReply(TEST_EMAIL, 'two');
  await advanceTime();

  expect(listTimeline()).toEqual(['one: sent', 'two: sent']);
});

test('a new message rewrites only the last page', async () => {
  const { connection, server } = await startSignedInPhone();
  addReplies(server, 120);
  const setSpy = jest.spyOn(connection.getStore(), 'set');

  server.addReply(TEST_EMAIL, 'new');

  const pageKeys = setSpy.mock.calls
    .map(([key]) => key)
    .filter((key) => key.startsWith('chatMessages/'));
  expect(pageKeys).toEqual(['chatMessages/2']);
});

test('signing in again shows a reply whose sequence a restored server reused', async () => {
  const { chat, database, listTimeline, server, services } = await startSignedInPhone(
    addReplies(createServer(), 1),
  );
  const [reply] = database.chatMessages.listAfter(0);
  chat.history.saveMessages([{ ...reply!, id: 'lost', sequence: 2, body: 'lost in the restore' }]);
  server.expireSessions();
  server.addReply(TEST_EMAIL, 'after the restore');

  await signInTestUser(services);
  await advanceTime();

  expect(listTimeline()).toEqual(['reply 0: sent', 'after the restore: sent']);
});
