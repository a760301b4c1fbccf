import type { HistoryQuery, Message, PatientHistory, Thread } from '@sorrel/api-client';

import { isNewerThread, isReply } from '@/domain/chat/message';
import { updateChatState } from '@/storage/chatValues';

import type { ChatDependencies } from './chatDependencies';

export const HISTORY_PAGE_SIZE = 50;

/** Synchronizes the phone's copy of the conversation with the server. */
export interface HistoryService {
  /** Stores acknowledged messages and removes them from the outbox. */
  saveMessages(messages: readonly Message[]): void;
  saveThread(thread: Thread): void;
  /** True if the server is known to hold newer messages than the gapless part of the copy. */
  isBehindServer(): boolean;
  /** Fetches the newest page on the first call, and afterwards everything since. */
  fetchMissedMessages(): Promise<void>;
  /** Fetches the page below `sequence` unless it is stored. */
  loadMessagesBefore(sequence: number): Promise<void>;
}

export function createHistoryService({ account, database }: ChatDependencies): HistoryService {
  const { chatMessages, chatOutbox, chatState, chatThread } = database;
  let lastFetch: Promise<unknown> = Promise.resolve();

  function advanceSyncedSequence(): void {
    const { syncedSequence } = chatState.getSnapshot();
    if (syncedSequence === null) return;
    let sequence = syncedSequence;
    while (chatMessages.hasSequence(sequence + 1)) sequence += 1;
    if (sequence > syncedSequence) updateChatState(database, { syncedSequence: sequence });
  }

  function saveMessages(messages: readonly Message[]): void {
    // The history is written first: after an interruption a message is in both, never in neither.
    chatMessages.saveMessages(messages);
    const sentIds = new Set(messages.map(({ clientMessageId }) => clientMessageId));
    const outbox = chatOutbox.getSnapshot();
    const unsentMessages = outbox.filter(({ clientMessageId }) => !sentIds.has(clientMessageId));
    if (unsentMessages.length < outbox.length) chatOutbox.setValue(unsentMessages);
    advanceSyncedSequence();
  }

  function saveThread(thread: Thread): void {
    if (isNewerThread(thread, chatThread.getSnapshot())) chatThread.setValue(thread);
  }

  async function fetchPage(query: HistoryQuery): Promise<PatientHistory> {
    const page = await account.sendRequest((api) =>
      api.getHistory({ ...query, limit: HISTORY_PAGE_SIZE }),
    );
    saveMessages(page.messages);
    if (page.thread) saveThread(page.thread);
    return page;
  }

  async function fetchFirstPage(): Promise<void> {
    const { messages } = await fetchPage({});
    const lastSequence = messages.at(-1)?.sequence ?? 0;
    // The patient has seen the replies that precede their own last message.
    const lastOwnSequence = messages.findLast((message) => !isReply(message))?.sequence ?? 0;
    const readSequence = Math.min(chatState.getSnapshot().readSequence, lastSequence);
    updateChatState(database, {
      syncedSequence: lastSequence,
      readSequence: Math.max(lastOwnSequence, readSequence),
      notifiedSequence: lastSequence,
    });
    advanceSyncedSequence();
  }

  async function fetchNewPages(): Promise<void> {
    const { syncedSequence } = chatState.getSnapshot();
    if (syncedSequence === null) return fetchFirstPage();
    const { hasMore } = await fetchPage({ after: syncedSequence });
    if (hasMore) await fetchNewPages();
  }

  return {
    saveMessages,
    saveThread,

    isBehindServer() {
      const { syncedSequence } = chatState.getSnapshot();
      const threadSequence = chatThread.getSnapshot()?.lastSequence ?? 0;
      return (
        syncedSequence === null ||
        Math.max(threadSequence, chatMessages.getLastSequence()) > syncedSequence
      );
    },

    fetchMissedMessages() {
      const currentFetch = lastFetch.then(fetchNewPages);
      lastFetch = Promise.allSettled([currentFetch]);
      return currentFetch;
    },

    async loadMessagesBefore(sequence) {
      if (!chatMessages.hasSequence(sequence - 1)) await fetchPage({ before: sequence });
    },
  };
}
