import { createStore } from 'zustand/vanilla';

import { hasActiveSession } from '@/domain/account/account';
import { isReply } from '@/domain/chat/message';
import { isPending } from '@/domain/chat/outbox';
import { REPLY_NOTIFICATION } from '@/domain/chat/replyNotification';
import { updateChatState } from '@/storage/chatValues';
import type { Observable } from '@/storage/observable';

import type { ChatDependencies } from './chatDependencies';
import type { ConnectionService } from './connection.service';
import type { HistoryService } from './history.service';

/** With a history request of 10 seconds, this stays within the 30 that iOS typically grants. */
const OUTBOX_TIMEOUT_MILLISECONDS = 15_000;

export interface ReplyCheckService {
  /** Keeps the system's task registered while a session is active. Returns the stop function. */
  start(): () => void;
  /**
   * Fetches replies, notifies about new ones and sends the outbox. Opens the store itself, so a
   * background task can call it. Rejects if the server is unreachable.
   */
  runCheck(): Promise<void>;
  /** True from a press on the notification until `acknowledgeOpen`. The UI then shows Chat. */
  wasOpened: Observable<boolean>;
  handleOpen(): void;
  acknowledgeOpen(): void;
}

export function createReplyCheckService(
  { backgroundCheck, connection, database, notifications }: ChatDependencies,
  services: { connection: ConnectionService; history: HistoryService },
): ReplyCheckService {
  const { account, chatMessages, chatOutbox, chatState } = database;
  const openStore = createStore<boolean>(() => false);

  async function notifyAboutNewReplies(): Promise<void> {
    const { readSequence, notifiedSequence } = chatState.getSnapshot();
    const reply = chatMessages
      .listAfter(Math.max(readSequence, notifiedSequence))
      .findLast(isReply);
    if (!reply) return;
    try {
      // The system enforces the permission. `getPermission` would also report "denied" when only
      // Android's Reminders channel is blocked.
      await notifications.schedule(REPLY_NOTIFICATION);
      updateChatState(database, { notifiedSequence: reply.sequence });
    } catch (error) {
      console.warn('Scheduling the reply notification failed', error);
    }
  }

  function waitUntilOutboxIsSent(): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(stopWaiting, OUTBOX_TIMEOUT_MILLISECONDS);
      const unsubscribe = chatOutbox.subscribe(() => {
        if (!chatOutbox.getSnapshot().some(isPending)) stopWaiting();
      });

      function stopWaiting(): void {
        clearTimeout(timer);
        unsubscribe();
        resolve();
      }
    });
  }

  async function updateRegistration(): Promise<void> {
    const currentAccount = account.getSnapshot();
    try {
      await backgroundCheck.setEnabled(hasActiveSession(currentAccount));
      if (currentAccount === null) await notifications.dismiss(REPLY_NOTIFICATION.id);
    } catch (error) {
      console.warn('Updating the background check failed', error);
    }
  }

  return {
    wasOpened: { getSnapshot: openStore.getState, subscribe: openStore.subscribe },
    handleOpen: () => openStore.setState(true),
    acknowledgeOpen: () => openStore.setState(false),

    start() {
      void updateRegistration();
      return account.subscribe(updateRegistration);
    },

    async runCheck() {
      await connection.open();
      if (!hasActiveSession(account.getSnapshot())) return;
      await services.history.fetchMissedMessages();
      await notifyAboutNewReplies();
      if (!chatOutbox.getSnapshot().some(isPending)) return;
      const releaseConnection = services.connection.retain();
      await waitUntilOutboxIsSent();
      releaseConnection();
    },
  };
}
