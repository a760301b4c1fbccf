import type { ChatDependencies } from './chatDependencies';
import type { HistoryService } from './history.service';
import { createOutboxSender } from './outboxSender.service';

const FETCH_RETRY_DELAY_MILLISECONDS = 10_000;

/** `offline` also covers a connected socket whose history request failed. */
export type ConnectionStatus = 'connecting' | 'online' | 'offline';

interface SocketSessionOptions {
  history: HistoryService;
  onStatusChange(status: ConnectionStatus): void;
}

/** Keeps one socket connected for the signed-in account. Returns the close function. */
export function openSocketSession(
  dependencies: ChatDependencies,
  { history, onStatusChange }: SocketSessionOptions,
): () => void {
  const { account, appLifecycle, database, network, server } = dependencies;
  const socket = server.createSocket(account.getToken);
  const sender = createOutboxSender(dependencies, {
    socket,
    reconnect,
    onAcknowledged(message) {
      history.saveMessages([message]);
      if (history.isBehindServer()) void fetchMissedMessages();
    },
  });
  let fetchRetryTimer: ReturnType<typeof setTimeout> | undefined;

  function reconnect(status: ConnectionStatus = 'connecting'): void {
    socket.disconnect();
    onStatusChange(status);
    socket.connect();
  }

  async function fetchMissedMessages(): Promise<void> {
    const [{ status }] = await Promise.allSettled([history.fetchMissedMessages()]);
    clearTimeout(fetchRetryTimer);
    // The next "connect" event fetches again.
    if (!socket.isConnected()) return;
    onStatusChange(status === 'fulfilled' ? 'online' : 'offline');
    if (status === 'rejected') {
      fetchRetryTimer = setTimeout(fetchMissedMessages, FETCH_RETRY_DELAY_MILLISECONDS);
    }
  }

  /** An event that cannot be stored is recovered like one that never arrived. */
  function saveEvent(save: () => void): void {
    try {
      save();
      if (!history.isBehindServer()) return;
    } catch (error) {
      console.warn('Storing a chat event failed', error);
    }
    void fetchMissedMessages();
  }

  const unsubscribeFunctions = [
    socket.subscribe('connect', () => {
      void fetchMissedMessages();
      void sender.sendPendingMessages();
    }),
    socket.subscribe('offline', () => onStatusChange('offline')),
    socket.subscribe('unauthorized', account.expireSession),
    socket.subscribe('message:new', (message) => saveEvent(() => history.saveMessages([message]))),
    socket.subscribe('thread:update', (thread) => saveEvent(() => history.saveThread(thread))),
    database.chatOutbox.subscribe(sender.sendPendingMessages),
    // A socket does not survive a change of network, and would otherwise wait for its backoff.
    network.addChangeListener((isOnline) => reconnect(isOnline ? 'connecting' : 'offline')),
    appLifecycle.addForegroundListener(() =>
      socket.isConnected() ? void fetchMissedMessages() : reconnect(),
    ),
  ];
  reconnect();

  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    clearTimeout(fetchRetryTimer);
    sender.stop();
    socket.disconnect();
  };
}
