import type {
  AccountProfile,
  ApiClient,
  ClinicianSocket,
  QueueThread,
  SignInResult,
} from '@sorrel/api-client';
import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';

import { getErrorCode } from '../domain/errorText';
import {
  createReplyStore,
  EMPTY_REPLY_STATE,
  removeThreadReplies,
  type ReplyStore,
} from '../stores/replyStore';
import type { SessionState } from '../stores/sessionStore';
import { createViewStore, type ViewStore } from '../stores/viewStore';
import type { Adapters } from './adapters';
import { createConversationService, type ConversationService } from './conversation.service';
import { createQueryClient } from './createQueryClient';
import { createOutboxService, type OutboxService } from './outbox.service';
import { createQueueService, type QueueService } from './queue.service';

export type ConnectionStatus = 'connecting' | 'connected' | 'offline';

/** Everything that belongs to one signed-in session. No cached data outlives it. */
export interface Services {
  account: AccountProfile;
  api: ApiClient;
  socket: ClinicianSocket;
  queryClient: QueryClient;
  connectionStore: StoreApi<ConnectionStatus>;
  replyStore: ReplyStore;
  viewStore: ViewStore;
  conversations: ConversationService;
  queue: QueueService;
  outbox: OutboxService;
  /** Updates the thread's conversation and the queue. */
  applyThreadUpdate(thread: QueueThread): void;
  /** Connects the socket. Returns a function that disconnects it. */
  connect(): () => void;
  signOut(): Promise<void>;
}

export function createServices(
  adapters: Adapters,
  sessionStore: StoreApi<SessionState>,
  { token, account }: SignInResult,
): Services {
  const api = adapters.createApi(token);
  const socket = adapters.createSocket(token);
  const queryClient = createQueryClient(expireSession);
  const connectionStore = createStore<ConnectionStatus>(() => 'connecting');
  const replyStore = createReplyStore(adapters.storage, account.id);
  const conversations = createConversationService(api, queryClient);
  const queue = createQueueService(queryClient);
  const outbox = createOutboxService({
    socket,
    store: replyStore,
    onSent: conversations.storeMessage,
    onUnauthorized: expireSession,
  });

  function expireSession(): void {
    // A late response must not end a newer session or relabel a sign-out.
    if (sessionStore.getState().session?.token === token) {
      sessionStore.setState({ session: null, endReason: 'expired' });
    }
  }

  function applyThreadUpdate(thread: QueueThread): void {
    conversations.storeThread(thread);
    queue.storeThread(thread);
  }

  function connect(): () => void {
    const unsubscribeFunctions = [
      socket.subscribe('connect', () => {
        connectionStore.setState('connected');
        void queue.refreshQueue();
        void conversations.refreshConversations();
        void outbox.sendPendingReplies();
      }),
      socket.subscribe('offline', () => connectionStore.setState('offline')),
      socket.subscribe('unauthorized', expireSession),
      socket.subscribe('message:new', conversations.storeMessage),
      socket.subscribe('thread:update', applyThreadUpdate),
      socket.subscribe('thread:remove', ({ threadId }) => {
        removeThreadReplies(replyStore, threadId);
        conversations.resetConversation(threadId);
        void queue.refreshQueue();
      }),
    ];
    socket.connect();
    return () => {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      socket.disconnect();
    };
  }

  async function signOut(): Promise<void> {
    replyStore.setState(EMPTY_REPLY_STATE);
    sessionStore.setState({ session: null, endReason: null });
    try {
      await api.signOut();
    } catch (error) {
      if (getErrorCode(error) !== 'unauthorized') {
        sessionStore.setState({ endReason: 'not_revoked' });
      }
    }
  }

  return {
    account,
    api,
    socket,
    queryClient,
    connectionStore,
    replyStore,
    viewStore: createViewStore(),
    conversations,
    queue,
    outbox,
    applyThreadUpdate,
    connect,
    signOut,
  };
}
