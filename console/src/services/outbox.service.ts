import {
  ApiError,
  isSendable,
  toMessageBody,
  type ApiErrorCode,
  type ClinicianSocket,
  type Message,
} from '@sorrel/api-client';

import { getLastLoadedSequence, type Conversation } from '../domain/conversation';
import { getErrorCode } from '../domain/errorText';
import {
  dismissOutdatedReply,
  setDraft,
  type OutboxReply,
  type ReplyStore,
} from '../stores/replyStore';

const RETRY_DELAY_SECONDS = 3;
const TRANSIENT_ERROR_CODES: ApiErrorCode[] = [
  'network',
  'timeout',
  'rate_limited',
  'service_unavailable',
];

interface OutboxDependencies {
  socket: ClinicianSocket;
  store: ReplyStore;
  onSent(message: Message): void;
  onUnauthorized(): void;
}

export interface OutboxService {
  /** Moves the thread's draft to the outbox. Returns false if the draft is blank or too long. */
  submitDraft(conversation: Conversation): boolean;
  retryReply(clientMessageId: string): void;
  discardReply(clientMessageId: string): void;
  /** Sends pending replies in order while the socket is connected. */
  sendPendingReplies(): Promise<void>;
}

/** Every attempt reuses the reply's `clientMessageId`, so the server stores the reply once. */
export function createOutboxService(dependencies: OutboxDependencies): OutboxService {
  const { socket, store, onSent, onUnauthorized } = dependencies;
  let isSending = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function submitDraft(conversation: Conversation): boolean {
    const { id: threadId, patientName } = conversation.thread;
    const draft = store.getState().drafts[threadId] ?? '';
    if (!isSendable(draft)) {
      return false;
    }
    const lastLoadedSequence = getLastLoadedSequence(conversation);
    const reply: OutboxReply = {
      clientMessageId: crypto.randomUUID(),
      threadId,
      body: toMessageBody(draft),
      lastLoadedSequence,
      patientName,
      precedingSequence: lastLoadedSequence,
      errorCode: null,
    };
    store.setState(({ outbox }) => ({ outbox: [...outbox, reply] }));
    setDraft(store, threadId, '');
    void sendPendingReplies();
    return true;
  }

  function setErrorCode(clientMessageId: string, errorCode: ApiErrorCode | null): void {
    store.setState(({ outbox }) => ({
      outbox: outbox.map((reply) =>
        reply.clientMessageId === clientMessageId ? { ...reply, errorCode } : reply,
      ),
    }));
  }

  function retryReply(clientMessageId: string): void {
    setErrorCode(clientMessageId, null);
    void sendPendingReplies();
  }

  function discardReply(clientMessageId: string): void {
    store.setState(({ outbox }) => ({
      outbox: outbox.filter((reply) => reply.clientMessageId !== clientMessageId),
    }));
  }

  function completeReply(sentReply: OutboxReply, message: Message): void {
    const { threadId, patientName } = sentReply;
    onSent(message);
    discardReply(sentReply.clientMessageId);
    // A message that arrived meanwhile is displayed above the reply, where it looks answered.
    if (message.sequence > sentReply.precedingSequence + 1) {
      dismissOutdatedReply(store, threadId);
      store.setState(({ outdatedReplies }) => ({
        outdatedReplies: [...outdatedReplies, { threadId, patientName }],
      }));
    }
    store.setState(({ outbox }) => ({
      outbox: outbox.map((reply) =>
        reply.threadId === threadId && reply.precedingSequence < message.sequence
          ? { ...reply, precedingSequence: message.sequence }
          : reply,
      ),
    }));
  }

  /** Returns whether the next reply may be sent. */
  async function sendReply(reply: OutboxReply): Promise<boolean> {
    const { clientMessageId, threadId, body, lastLoadedSequence } = reply;
    const request = { clientMessageId, threadId, body, lastLoadedSequence };
    try {
      completeReply(reply, await socket.sendMessage(request));
      return true;
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (errorCode === 'unauthorized') {
        onUnauthorized();
        return false;
      }
      if (error instanceof ApiError && TRANSIENT_ERROR_CODES.includes(errorCode)) {
        const delaySeconds = error.retryAfterSeconds ?? RETRY_DELAY_SECONDS;
        retryTimer = setTimeout(sendPendingReplies, delaySeconds * 1_000);
        return false;
      }
      setErrorCode(clientMessageId, errorCode);
      return true;
    }
  }

  async function sendPendingReplies(): Promise<void> {
    if (isSending) {
      return;
    }
    isSending = true;
    clearTimeout(retryTimer);
    while (socket.isConnected()) {
      const reply = store.getState().outbox.find(({ errorCode }) => errorCode === null);
      if (reply === undefined || !(await sendReply(reply))) {
        break;
      }
    }
    isSending = false;
  }

  return { submitDraft, retryReply, discardReply, sendPendingReplies };
}
