import { ApiError } from '@sorrel/api-client';
import { beforeEach, expect, test, vi } from 'vitest';

import { createOutboxService, type OutboxService } from '../src/services/outbox.service';
import { createReplyStore, setDraft, type ReplyStore } from '../src/stores/replyStore';
import { createFakeSocket, type FakeSocket } from './support/fakeSocket';
import { buildConversation, buildMessage } from './support/records';

let socket: FakeSocket;
let store: ReplyStore;
let outbox: OutboxService;

beforeEach(() => {
  vi.useFakeTimers();
  socket = createFakeSocket();
  store = createReplyStore(sessionStorage, 'clinician-1');
  outbox = createOutboxService({ socket, store, onSent: vi.fn(), onUnauthorized: vi.fn() });
});

async function submitReply(body: string): Promise<void> {
  setDraft(store, 'thread-1', body);
  outbox.submitDraft(buildConversation());
  await vi.advanceTimersByTimeAsync(0);
}

async function submitRepliesOffline(...bodies: string[]): Promise<void> {
  socket.isConnected.mockReturnValue(false);
  for (const body of bodies) {
    await submitReply(body);
  }
  socket.isConnected.mockReturnValue(true);
}

test('a timed-out reply is resent with the same clientMessageId', async () => {
  socket.sendMessage.mockRejectedValueOnce(new ApiError('timeout', ''));
  await submitReply('Hello');
  await vi.advanceTimersByTimeAsync(3_000);

  expect(socket.sendMessage).toHaveBeenCalledTimes(2);
  expect(socket.sendMessage.mock.calls[1]).toEqual(socket.sendMessage.mock.calls[0]);
});

test('a rate-limited reply waits for retryAfterSeconds', async () => {
  socket.sendMessage.mockRejectedValueOnce(new ApiError('rate_limited', '', 40));
  await submitReply('Hello');

  await vi.advanceTimersByTimeAsync(39_000);
  expect(store.getState().outbox).toHaveLength(1);
  await vi.advanceTimersByTimeAsync(1_000);
  expect(store.getState().outbox).toEqual([]);
});

test('replies written offline are sent in order', async () => {
  await submitRepliesOffline('First', 'Second');
  await outbox.sendPendingReplies();

  expect(socket.sendMessage.mock.calls.map(([{ body }]) => body)).toEqual(['First', 'Second']);
});

test('a refused reply keeps its text and does not block the next one', async () => {
  socket.sendMessage.mockRejectedValueOnce(new ApiError('thread_closed', ''));
  await submitReply('First');
  await submitReply('Second');

  expect(store.getState().outbox).toMatchObject([{ body: 'First', errorCode: 'thread_closed' }]);
});

test('a reply stays pending in storage after the session expires', async () => {
  socket.sendMessage.mockRejectedValueOnce(new ApiError('unauthorized', ''));
  await submitReply('Hello');

  expect(createReplyStore(sessionStorage, 'clinician-1').getState().outbox).toMatchObject([
    { body: 'Hello', errorCode: null },
  ]);
});

test('another account does not receive the pending replies', async () => {
  await submitRepliesOffline('Hello');

  expect(createReplyStore(sessionStorage, 'clinician-2').getState().outbox).toEqual([]);
});

test('a reply stored after an unloaded message is reported as outdated', async () => {
  socket.sendMessage.mockResolvedValueOnce(buildMessage(3));
  await submitReply('Hello');

  expect(store.getState().outdatedReplies).toEqual([
    { threadId: 'thread-1', patientName: 'Patient B2C3D4' },
  ]);
});

test('each queued reply carries the sequence that was loaded when it was written', async () => {
  socket.sendMessage.mockResolvedValueOnce(buildMessage(3));
  await submitRepliesOffline('First', 'Second');
  await outbox.sendPendingReplies();

  expect(socket.sendMessage.mock.calls).toMatchObject([
    [{ body: 'First', lastLoadedSequence: 1 }],
    [{ body: 'Second', lastLoadedSequence: 1 }],
  ]);
});

test('consecutive replies are not reported as outdated', async () => {
  await submitRepliesOffline('First', 'Second');
  await outbox.sendPendingReplies();

  expect(store.getState().outdatedReplies).toEqual([]);
});
