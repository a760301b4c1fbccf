import { createStore, type StoreApi } from 'zustand';

/** The `lastMessageId` of each thread that was displayed in this session, least recent first. */
export type ViewStore = StoreApi<{ messageIds: string[] }>;

export function createViewStore(): ViewStore {
  return createStore(() => ({ messageIds: [] as string[] }));
}

export function recordView(store: ViewStore, messageId: string): void {
  store.setState(({ messageIds }) => ({
    messageIds: [...messageIds.filter((id) => id !== messageId), messageId],
  }));
}
