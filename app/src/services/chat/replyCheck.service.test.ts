import { TEST_EMAIL } from '@dev/testing/signInTestUser';

import { advanceTime, openPhone, startSignedInPhone } from './chat.fixture';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

/** A headless process, after a reply arrived while the app was closed. */
async function openPhoneAfterReply() {
  const { adapters, server, stop } = await startSignedInPhone();
  adapters.notifications.setPermission('granted');
  stop();
  server.addReply(TEST_EMAIL, 'Your ALT is raised.');
  return openPhone(server, adapters.storage);
}

test('the check raises a neutral notification that survives the reminders’ reconciliation', async () => {
  const { adapters, chat, reminders } = await openPhoneAfterReply();

  await chat.replyCheck.runCheck();
  await reminders.start();

  expect(adapters.notifications.deliverDue()).toMatchObject([
    { request: { title: 'New message', body: 'Open Sorrel to read it.' } },
  ]);
});

test('a reply is notified once', async () => {
  const { adapters, chat } = await openPhoneAfterReply();
  await chat.replyCheck.runCheck();
  await adapters.notifications.dismiss('chat-reply');

  await chat.replyCheck.runCheck();

  expect(adapters.notifications.deliverDue()).toEqual([]);
});

test('a press that launches the app opens Chat and not Reminders', async () => {
  const { adapters, chat, reminders, start } = await openPhoneAfterReply();
  await chat.replyCheck.runCheck();
  await adapters.notifications.press('chat-reply', 'open');

  start();
  await advanceTime();

  expect(chat.replyCheck.wasOpened.getSnapshot()).toBe(true);
  expect(reminders.responses.wasOpened.getSnapshot()).toBe(false);
});

test('the check sends pending messages', async () => {
  const { chat, server } = await openPhoneAfterReply();
  chat.conversation.sendMessage('one');

  await chat.replyCheck.runCheck();

  expect(server.listBodies(TEST_EMAIL)).toContain('one');
});

test('the check sends pending messages when the notification fails', async () => {
  const { adapters, chat, server } = await openPhoneAfterReply();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  adapters.notifications.setSchedulingAvailable(false);
  chat.conversation.sendMessage('one');

  await chat.replyCheck.runCheck();

  expect(server.listBodies(TEST_EMAIL)).toContain('one');
});

test('a reply is notified when only the Reminders channel is blocked', async () => {
  const { adapters, chat } = await openPhoneAfterReply();
  jest.spyOn(adapters.notifications, 'getPermission').mockResolvedValue('denied');

  await chat.replyCheck.runCheck();

  expect(adapters.notifications.deliverDue()).toHaveLength(1);
});

test('sign-out unregisters the check', async () => {
  const { account, adapters } = await startSignedInPhone();
  expect(adapters.backgroundCheck.isEnabled()).toBe(true);

  await account.signOut();

  expect(adapters.backgroundCheck.isEnabled()).toBe(false);
});
