import { startSignedInPhone } from './chat.fixture';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

test('sendMessage succeeds once the outbox is stored, even if clearing the draft fails', async () => {
  const { adapters, chat, database, listTimeline } = await startSignedInPhone();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  adapters.network.setOnline(false);
  database.chatDraft.setValue('one');
  adapters.keyValueStoreFactory.failWritesAfter(1);

  chat.conversation.sendMessage('one');

  expect(listTimeline()).toEqual(['one: pending']);
});
