import type { Message, QueueThread, ThreadHistory } from '@sorrel/api-client';

/** The loaded part of a thread. `messages` ascends by `sequence` without gaps. */
export interface Conversation {
  thread: QueueThread;
  messages: Message[];
  hasOlderMessages: boolean;
  previousThreadId: string | null;
}

export function createConversation(history: ThreadHistory): Conversation {
  const { thread, messages, hasMore, previousThreadId } = history;
  return { thread, messages, hasOlderMessages: hasMore, previousThreadId };
}

export function getLastLoadedSequence({ messages }: Conversation): number {
  return messages.at(-1)?.sequence ?? 0;
}

export function hasUnloadedMessages(conversation: Conversation): boolean {
  return conversation.thread.lastSequence > getLastLoadedSequence(conversation);
}

/** Events arrive out of order, so the highest `version` wins. */
export function mergeThread(conversation: Conversation, thread: QueueThread): Conversation {
  return thread.version > conversation.thread.version ? { ...conversation, thread } : conversation;
}

/** Ignores duplicates, and messages after a gap: a close must never refer to one of those. */
export function appendMessages(conversation: Conversation, newMessages: Message[]): Conversation {
  const messages = [...conversation.messages];
  let nextSequence = getLastLoadedSequence(conversation) + 1;
  for (const message of newMessages) {
    if (message.sequence === nextSequence) {
      messages.push(message);
      nextSequence += 1;
    }
  }
  return { ...conversation, messages };
}

export function prependPage(conversation: Conversation, page: ThreadHistory): Conversation {
  const firstSequence = conversation.messages[0]?.sequence ?? Infinity;
  const olderMessages = page.messages.filter(({ sequence }) => sequence < firstSequence);
  return {
    ...conversation,
    messages: [...olderMessages, ...conversation.messages],
    hasOlderMessages: page.hasMore,
  };
}

/** Returns the patient's most recent consecutive messages, whether or not a reply follows. */
export function listLatestPatientMessages(messages: Message[]): Message[] {
  const endIndex = messages.findLastIndex(({ senderRole }) => senderRole === 'user') + 1;
  const candidates = messages.slice(0, endIndex);
  const startIndex = candidates.findLastIndex(({ senderRole }) => senderRole === 'clinician') + 1;
  return candidates.slice(startIndex);
}
