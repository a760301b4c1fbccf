import type { Message } from '@sorrel/api-client';
import { z } from 'zod';

import { messageSchema } from '@/domain/chat/message';
import { groupItems } from '@/domain/lists/groupItems';

import { createObservableReader, type Observable } from './observable';
import { readJson, type StorageContext } from './storageContext';

const KEY_PREFIX = 'chatMessages/';
/** Part of the stored format: page 0 holds sequences 1 to 50. */
const MESSAGES_PER_PAGE = 50;
const pageSchema = z.array(messageSchema);

interface MessageHistoryReader {
  /** Returns the messages with a sequence above `sequence`, in ascending order. */
  listAfter(sequence: number): Message[];
  hasSequence(sequence: number): boolean;
  /** Returns 0 if no message is stored. */
  getLastSequence(): number;
}

/** This phone's copy of the acknowledged chat messages. A write touches only its own pages. */
export interface MessageHistory extends MessageHistoryReader, Observable<MessageHistoryReader> {
  /** Ignores messages that are already stored. */
  saveMessages(messages: readonly Message[]): void;
  clear(): void;
}

function getPageIndex(sequence: number): number {
  return Math.floor((sequence - 1) / MESSAGES_PER_PAGE);
}

export function createMessageHistory(context: StorageContext): MessageHistory {
  const messagesByPageIndex = new Map<number, Message[]>();
  let pageIndexes: number[] | undefined;

  function listPageIndexes(): number[] {
    pageIndexes ??= context
      .getStore()
      .getAllKeys()
      .filter((key) => key.startsWith(KEY_PREFIX))
      .map((key) => Number(key.slice(KEY_PREFIX.length)))
      .sort((first, second) => first - second);
    return pageIndexes;
  }

  function readPage(pageIndex: number): Message[] {
    const messages =
      messagesByPageIndex.get(pageIndex) ??
      readJson(context.getStore(), KEY_PREFIX + pageIndex, pageSchema) ??
      [];
    messagesByPageIndex.set(pageIndex, messages);
    return messages;
  }

  function addToPage(pageIndex: number, newMessages: Message[]): void {
    const messages = pageSchema
      .parse([...readPage(pageIndex), ...newMessages])
      .sort((first, second) => first.sequence - second.sequence);
    context.getStore().set(KEY_PREFIX + pageIndex, JSON.stringify(messages));
    messagesByPageIndex.set(pageIndex, messages);
    if (!pageIndexes?.includes(pageIndex)) pageIndexes = undefined;
  }

  function clearCaches(): void {
    messagesByPageIndex.clear();
    pageIndexes = undefined;
    notifyChange();
  }

  const reader: MessageHistoryReader = {
    listAfter: (sequence) =>
      listPageIndexes()
        .filter((pageIndex) => pageIndex >= getPageIndex(sequence + 1))
        .flatMap(readPage)
        .filter((message) => message.sequence > sequence),
    hasSequence: (sequence) =>
      readPage(getPageIndex(sequence)).some((message) => message.sequence === sequence),
    getLastSequence: () => readPage(listPageIndexes().at(-1) ?? 0).at(-1)?.sequence ?? 0,
  };
  const { notifyChange, ...observable } = createObservableReader(reader);
  context.addResetListener(clearCaches);

  return {
    ...reader,
    ...observable,

    saveMessages(messages) {
      const newMessages = messages.filter(({ sequence }) => !reader.hasSequence(sequence));
      const pages = groupItems(newMessages, ({ sequence }) => getPageIndex(sequence));
      for (const [pageIndex, pageMessages] of pages) addToPage(pageIndex, pageMessages);
      if (newMessages.length > 0) notifyChange();
    },

    clear() {
      listPageIndexes().forEach((pageIndex) => context.getStore().remove(KEY_PREFIX + pageIndex));
      clearCaches();
    },
  };
}
