import type { ApiClient, Message, QueueThread } from '@sorrel/api-client';
import type { QueryClient, QueryKey } from '@tanstack/react-query';

import {
  appendMessages,
  createConversation,
  getLastLoadedSequence,
  mergeThread,
  prependPage,
  type Conversation,
} from '../domain/conversation';

const CONVERSATIONS_KEY = ['conversation'];

export function getConversationKey(threadId: string): QueryKey {
  return [...CONVERSATIONS_KEY, threadId];
}

export interface ConversationService {
  /** Fetches the newest page or, if the thread is cached, every message after the cached ones. */
  fetchConversation(threadId: string): Promise<Conversation>;
  loadOlderMessages(threadId: string): Promise<void>;
  storeMessage(message: Message): void;
  storeThread(thread: QueueThread): void;
  /** Drops the cached messages. If the thread is displayed, it is fetched again. */
  resetConversation(threadId: string): void;
  refreshConversations(queryKey?: QueryKey): Promise<void>;
}

export function createConversationService(
  api: ApiClient,
  queryClient: QueryClient,
): ConversationService {
  function getCached(threadId: string): Conversation | undefined {
    return queryClient.getQueryData<Conversation>(getConversationKey(threadId));
  }

  function updateCached(threadId: string, update: (cached: Conversation) => Conversation): void {
    queryClient.setQueryData<Conversation>(
      getConversationKey(threadId),
      (cached) => cached && update(cached),
    );
  }

  async function fetchConversation(threadId: string): Promise<Conversation> {
    const cached = getCached(threadId);
    if (cached === undefined) {
      return createConversation(await api.getThreadHistory(threadId));
    }
    const newMessages: Message[] = [];
    let page;
    do {
      const after = newMessages.at(-1)?.sequence ?? getLastLoadedSequence(cached);
      page = await api.getThreadHistory(threadId, { after });
      newMessages.push(...page.messages);
    } while (page.hasMore);
    // Events and older pages may have changed the cache during the requests.
    return mergeThread(appendMessages(getCached(threadId) ?? cached, newMessages), page.thread);
  }

  async function loadOlderMessages(threadId: string): Promise<void> {
    const before = getCached(threadId)?.messages[0]?.sequence;
    const page = await api.getThreadHistory(threadId, { before });
    updateCached(threadId, (cached) => prependPage(cached, page));
  }

  async function refreshConversations(queryKey: QueryKey = CONVERSATIONS_KEY): Promise<void> {
    // Invalidation alone would reuse a first request in flight, whose response may be outdated.
    await queryClient.cancelQueries({
      queryKey,
      predicate: ({ state }) => state.data === undefined,
    });
    await queryClient.invalidateQueries({ queryKey });
  }

  function fetchUnloadedMessages(threadId: string, lastSequence: number): void {
    const cached = getCached(threadId);
    if (cached === undefined || lastSequence > getLastLoadedSequence(cached)) {
      void refreshConversations(getConversationKey(threadId));
    }
  }

  function storeMessage(message: Message): void {
    updateCached(message.threadId, (cached) => appendMessages(cached, [message]));
    fetchUnloadedMessages(message.threadId, message.sequence);
  }

  function storeThread(thread: QueueThread): void {
    updateCached(thread.id, (cached) => mergeThread(cached, thread));
    fetchUnloadedMessages(thread.id, thread.lastSequence);
  }

  function resetConversation(threadId: string): void {
    void queryClient.resetQueries({ queryKey: getConversationKey(threadId) });
  }

  return {
    fetchConversation,
    loadOlderMessages,
    storeMessage,
    storeThread,
    resetConversation,
    refreshConversations,
  };
}
