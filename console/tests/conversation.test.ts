import { expect, test } from 'vitest';

import {
  appendMessages,
  listLatestPatientMessages,
  mergeThread,
  prependPage,
} from '../src/domain/conversation';
import { buildConversation, buildHistory, buildMessage, buildThread } from './support/records';

test.each([
  { name: 'appends the next message', sequence: 3, expected: [1, 2, 3] },
  { name: 'ignores a duplicate', sequence: 2, expected: [1, 2] },
  { name: 'ignores a message after a gap', sequence: 4, expected: [1, 2] },
])('appendMessages $name', ({ sequence, expected }) => {
  const { messages } = appendMessages(buildConversation([1, 2]), [buildMessage(sequence)]);

  expect(messages.map((message) => message.sequence)).toEqual(expected);
});

test('mergeThread ignores an older version', () => {
  const conversation = mergeThread(
    buildConversation(),
    buildThread({ version: 3, isUrgent: true }),
  );

  expect(mergeThread(conversation, buildThread({ version: 2 })).thread.isUrgent).toBe(true);
});

test('prependPage skips messages that are already loaded', () => {
  const page = buildHistory({ messages: [buildMessage(1), buildMessage(2)] });

  expect(
    prependPage(buildConversation([2, 3]), page).messages.map(({ sequence }) => sequence),
  ).toEqual([1, 2, 3]);
});

test('listLatestPatientMessages returns the messages before a final reply', () => {
  const messages = [
    buildMessage(1),
    buildMessage(2, { senderRole: 'clinician' }),
    buildMessage(3),
    buildMessage(4),
    buildMessage(5, { senderRole: 'clinician' }),
  ];

  expect(listLatestPatientMessages(messages).map(({ sequence }) => sequence)).toEqual([3, 4]);
});
