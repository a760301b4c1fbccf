import { signInTestUser, TEST_EMAIL } from '@dev/testing/signInTestUser';
import { ApiError } from '@sorrel/api-client';

import { advanceTime, openPhone, startSignedInPhone } from './chat.fixture';

const SERVER_ERROR = new ApiError('service_unavailable', 'Simulated');

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

test('a message stays pending through an hour offline', async () => {
  const { adapters, chat, listTimeline } = await startSignedInPhone();
  adapters.network.setOnline(false);

  chat.conversation.sendMessage('one');
  await advanceTime(3_600_000);

  expect(listTimeline()).toEqual(['one: pending']);
});

test('messages written offline are sent in order after a restart', async () => {
  const { adapters, chat, server, stop } = await startSignedInPhone();
  adapters.network.setOnline(false);
  chat.conversation.sendMessage('one');
  chat.conversation.sendMessage('two');
  stop();

  const restartedPhone = await openPhone(server, adapters.storage);
  restartedPhone.start();
  restartedPhone.adapters.network.setOnline(true);
  await advanceTime();

  expect(restartedPhone.listTimeline()).toEqual(['one: sent', 'two: sent']);
});

test('a message that needs 3 retries is sent before the next one', async () => {
  const { chat, server } = await startSignedInPhone();
  server.failCalls('sendMessage', SERVER_ERROR, 3);

  chat.conversation.sendMessage('one');
  chat.conversation.sendMessage('two');
  await advanceTime(60_000);

  expect(server.listBodies(TEST_EMAIL)).toEqual(['one', 'two']);
});

test('a message is failed after 3 failed retries, and does not block the next one', async () => {
  const { chat, server, listTimeline } = await startSignedInPhone();
  server.failCalls('sendMessage', SERVER_ERROR, 4);

  chat.conversation.sendMessage('one');
  chat.conversation.sendMessage('two');
  await advanceTime(60_000);

  expect(listTimeline()).toEqual(['two: sent', 'one: failed']);
});

test.each([new ApiError('network', 'Simulated'), new ApiError('rate_limited', 'Simulated', 5)])(
  'error code $code uses no retry',
  async (error) => {
    const { chat, server, listTimeline } = await startSignedInPhone();
    server.failCalls('sendMessage', error, 6);

    chat.conversation.sendMessage('one');
    await advanceTime(60_000);

    expect(listTimeline()).toEqual(['one: sent']);
  },
);

test('a timeout on a dead connection is not retried until a new connection succeeds', async () => {
  const { chat, server } = await startSignedInPhone();
  server.failCalls('sendMessage', new ApiError('timeout', 'Simulated'), 4);
  server.failCalls('connect', new ApiError('network', 'Simulated'));

  chat.conversation.sendMessage('one');
  await advanceTime(60_000);

  expect(server.countCalls('sendMessage')).toBe(1);
});

test('an outbox message that the server already stored appears once', async () => {
  const { adapters, chat, database, listTimeline } = await startSignedInPhone();
  adapters.network.setOnline(false);
  chat.conversation.sendMessage('one');
  const outbox = database.chatOutbox.getSnapshot();
  adapters.network.setOnline(true);
  await advanceTime();

  database.chatOutbox.setValue(outbox);
  await advanceTime();

  expect(listTimeline()).toEqual(['one: sent']);
});

test('a message from a Pro user marks the thread priority', async () => {
  const { chat, database, server } = await startSignedInPhone();
  database.proOwnership.setValue('owned');

  chat.conversation.sendMessage('one');
  await advanceTime();

  expect(server.getThread(TEST_EMAIL)?.isPriority).toBe(true);
});

test.each([
  { email: TEST_EMAIL, expectedBodies: ['one'] },
  { email: 'other@example.com', expectedBodies: [] },
])('after an expired session, $email sends $expectedBodies', async ({ email, expectedBodies }) => {
  const { chat, server, services } = await startSignedInPhone();
  server.expireSessions();
  chat.conversation.sendMessage('one');

  await signInTestUser(services, email);
  await advanceTime(60_000);

  expect(server.listBodies(email)).toEqual(expectedBodies);
});
