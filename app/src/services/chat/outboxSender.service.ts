import { ApiError, type Message, type PatientSocket } from '@sorrel/api-client';

import {
  getRetryDelayMilliseconds,
  isPending,
  setFailedAttemptCount,
  type OutboxMessage,
} from '@/domain/chat/outbox';

import type { ChatDependencies } from './chatDependencies';

const DEFAULT_RATE_LIMIT_SECONDS = 60;
const STORAGE_RETRY_DELAY_MILLISECONDS = 10_000;

interface SenderOptions {
  socket: PatientSocket;
  onAcknowledged(message: Message): void;
  reconnect(): void;
}

export interface OutboxSender {
  /** Sends the pending messages one at a time while the socket is connected. Never rejects. */
  sendPendingMessages(): Promise<void>;
  /** Also ignores the outcome of the message in flight. */
  stop(): void;
}

export function createOutboxSender(
  { account, database: { chatOutbox }, pro }: ChatDependencies,
  { socket, onAcknowledged, reconnect }: SenderOptions,
): OutboxSender {
  let isSending = false;
  let isStopped = false;
  let pauseTimer: ReturnType<typeof setTimeout> | undefined;

  function pauseSending(milliseconds: number): void {
    clearTimeout(pauseTimer);
    pauseTimer = setTimeout(() => {
      pauseTimer = undefined;
      void sendPendingMessages();
    }, milliseconds);
  }

  function handleFailure(message: OutboxMessage, error: ApiError): void {
    // A lost connection, an expired session and the rate limit use no retry.
    if (error.code === 'network') return;
    if (error.code === 'unauthorized') return account.expireSession();
    if (error.code === 'rate_limited') {
      return pauseSending((error.retryAfterSeconds ?? DEFAULT_RATE_LIMIT_SECONDS) * 1000);
    }
    const failedAttemptCount = message.failedAttemptCount + 1;
    pauseSending(getRetryDelayMilliseconds(failedAttemptCount));
    chatOutbox.setValue(
      setFailedAttemptCount(chatOutbox.getSnapshot(), message.clientMessageId, failedAttemptCount),
    );
    // Without a signal, a socket reports "connected" until its heartbeat fails, which would use up
    // every retry. A new connection succeeds only if the server is reachable.
    if (error.code === 'timeout') reconnect();
  }

  async function sendMessage(message: OutboxMessage): Promise<void> {
    const { clientMessageId, body } = message;
    try {
      const sentMessage = await socket.sendMessage({ clientMessageId, body, isPro: pro.isPro() });
      if (!isStopped) onAcknowledged(sentMessage);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (!isStopped) handleFailure(message, error);
    }
  }

  function findNextMessage(): OutboxMessage | undefined {
    const canSend = !isStopped && pauseTimer === undefined && socket.isConnected();
    return canSend ? chatOutbox.getSnapshot().find(isPending) : undefined;
  }

  async function sendPendingMessages(): Promise<void> {
    if (isSending) return;
    isSending = true;
    try {
      for (let message = findNextMessage(); message; message = findNextMessage()) {
        await sendMessage(message);
      }
    } catch (error) {
      console.warn('Updating the outbox failed', error);
      pauseSending(STORAGE_RETRY_DELAY_MILLISECONDS);
    } finally {
      isSending = false;
    }
  }

  return {
    sendPendingMessages,
    stop() {
      isStopped = true;
      clearTimeout(pauseTimer);
    },
  };
}
