import type { ApiErrorCode, ClinicianMessageRequest } from '@sorrel/api-client';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface OutboxReply extends ClinicianMessageRequest {
  patientName: string;
  /** Starts as `lastLoadedSequence`, and advances past the author's own earlier replies. */
  precedingSequence: number;
  /** Null while the reply is retried automatically. */
  errorCode: ApiErrorCode | null;
}

export interface ReplyState {
  /** Keyed by thread id. */
  drafts: Record<string, string>;
  outbox: OutboxReply[];
  /** Sent replies that the server stored after a message that their author had not loaded. */
  outdatedReplies: Pick<OutboxReply, 'threadId' | 'patientName'>[];
}

export type ReplyStore = StoreApi<ReplyState>;

export const EMPTY_REPLY_STATE: ReplyState = { drafts: {}, outbox: [], outdatedReplies: [] };

/** The key contains `accountId`, so the next clinician in this tab neither sees nor sends these. */
export function createReplyStore(storage: Storage, accountId: string): ReplyStore {
  return createStore<ReplyState>()(
    persist(() => EMPTY_REPLY_STATE, {
      name: `sorrel.replies.${accountId}`,
      storage: createJSONStorage(() => storage),
    }),
  );
}

export function hasUnsentText({ drafts, outbox }: ReplyState): boolean {
  return outbox.length > 0 || Object.values(drafts).some((draft) => draft.trim() !== '');
}

export function setDraft(store: ReplyStore, threadId: string, draft: string): void {
  const drafts = { ...store.getState().drafts, [threadId]: draft };
  if (draft === '') {
    delete drafts[threadId];
  }
  store.setState({ drafts });
}

export function dismissOutdatedReply(store: ReplyStore, threadId: string): void {
  store.setState(({ outdatedReplies }) => ({
    outdatedReplies: outdatedReplies.filter((reply) => reply.threadId !== threadId),
  }));
}

export function removeThreadReplies(store: ReplyStore, threadId: string): void {
  setDraft(store, threadId, '');
  dismissOutdatedReply(store, threadId);
  store.setState(({ outbox }) => ({
    outbox: outbox.filter((reply) => reply.threadId !== threadId),
  }));
}
