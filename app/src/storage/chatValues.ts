import type { Thread } from '@sorrel/api-client';
import { z } from 'zod';

import { threadSchema } from '@/domain/chat/message';
import { outboxMessageSchema, type OutboxMessage } from '@/domain/chat/outbox';

import { createLocalValue, type LocalValue } from './localValue';
import { createMessageHistory, type MessageHistory } from './messageHistory';
import type { StorageContext } from './storageContext';

const chatStateSchema = z.object({
  hasConsented: z.boolean(),
  /** No message is missing between the oldest stored one and this. Null before the first fetch. */
  syncedSequence: z.int().nullable(),
  /** Replies above this are unread. */
  readSequence: z.int(),
  /** Replies up to this raise no further notification. */
  notifiedSequence: z.int(),
});
export type ChatState = z.infer<typeof chatStateSchema>;

const INITIAL_CHAT_STATE: ChatState = {
  hasConsented: false,
  syncedSequence: null,
  readSequence: 0,
  notifiedSequence: 0,
};

/** The chat of the stored account. None of it is synced or backed up. */
export interface ChatValues {
  chatDraft: LocalValue<string>;
  chatMessages: MessageHistory;
  /** In the order of writing. */
  chatOutbox: LocalValue<OutboxMessage[]>;
  chatState: LocalValue<ChatState>;
  /** The most recent thread. */
  chatThread: LocalValue<Thread | null>;
}

export function createChatValues(context: StorageContext): ChatValues {
  return {
    chatDraft: createLocalValue(context, {
      name: 'chatDraft',
      schema: z.string(),
      defaultValue: '',
    }),
    chatMessages: createMessageHistory(context),
    chatOutbox: createLocalValue(context, {
      name: 'chatOutbox',
      schema: z.array(outboxMessageSchema),
      defaultValue: [],
    }),
    chatState: createLocalValue(context, {
      name: 'chatState',
      schema: chatStateSchema,
      defaultValue: INITIAL_CHAT_STATE,
    }),
    chatThread: createLocalValue(context, {
      name: 'chatThread',
      schema: threadSchema.nullable(),
      defaultValue: null,
    }),
  };
}

export function updateChatState({ chatState }: ChatValues, changes: Partial<ChatState>): void {
  chatState.setValue({ ...chatState.getSnapshot(), ...changes });
}

/** Discards the copy of the server's messages. The outbox, the draft and the consent stay. */
export function clearChatHistory(values: ChatValues): void {
  // The state goes first, so that an interrupted call leaves a history that is fetched again.
  updateChatState(values, { syncedSequence: null });
  values.chatMessages.clear();
  values.chatThread.setValue(null);
}

export function clearChat(values: ChatValues): void {
  values.chatState.setValue(INITIAL_CHAT_STATE);
  clearChatHistory(values);
  values.chatOutbox.setValue([]);
  values.chatDraft.setValue('');
}
