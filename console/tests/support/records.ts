import type { Message, QueueThread, SignInResult, ThreadHistory } from '@sorrel/api-client';

import type { Conversation } from '../../src/domain/conversation';

const TIMESTAMP = '2027-01-15T09:00:00Z';

export const SESSION: SignInResult = {
  token: 'token-1',
  expiresAt: '2027-01-15T21:00:00Z',
  account: { id: 'clinician-1', role: 'clinician', displayName: 'Dr Test Clinician' },
};

export function buildThread(overrides: Partial<QueueThread> = {}): QueueThread {
  return {
    id: 'thread-1',
    patientName: 'Patient B2C3D4',
    status: 'open',
    assigneeId: null,
    assigneeName: null,
    isPriority: false,
    isUrgent: false,
    lastMessageId: 'message-1',
    lastSequence: 1,
    unansweredCount: 1,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    waitingSince: TIMESTAMP,
    version: 1,
    ...overrides,
  };
}

export function buildMessage(sequence: number, overrides: Partial<Message> = {}): Message {
  return {
    id: `message-${sequence}`,
    clientMessageId: `client-${sequence}`,
    threadId: 'thread-1',
    sequence,
    senderRole: 'user',
    senderName: 'Patient B2C3D4',
    body: `Message ${sequence}`,
    sentAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildHistory(overrides: Partial<ThreadHistory> = {}): ThreadHistory {
  return {
    thread: buildThread(),
    messages: [buildMessage(1)],
    hasMore: false,
    previousThreadId: null,
    ...overrides,
  };
}

export function buildConversation(sequences = [1]): Conversation {
  const messages = sequences.map((sequence) => buildMessage(sequence));
  return { thread: buildThread(), messages, hasOlderMessages: false, previousThreadId: null };
}
