import { isSendable, MAX_MESSAGE_LENGTH, toMessageBody } from '@sorrel/api-client';

import { CALCULATOR_KINDS } from '@/domain/calculators/calculation';
import { listScores } from '@/domain/calculators/scoreHistory';
import { setFailedAttemptCount } from '@/domain/chat/outbox';
import { REPLY_NOTIFICATION } from '@/domain/chat/replyNotification';
import { ALCOHOL_SUMMARY_DAY_COUNT, type LatestResults } from '@/domain/chat/resultsSummary';
import { getTrailingRange, toLocalDate } from '@/domain/dates/localDate';
import { MEASUREMENT_KINDS } from '@/domain/measurements/measurement';
import { updateChatState } from '@/storage/chatValues';

import type { ChatDependencies } from './chatDependencies';

/** The patient's actions in Chat. All are local writes: the socket session observes the outbox. */
export interface ConversationService {
  recordConsent(): void;
  /** Adds `draft` to the outbox and clears the stored draft. Throws without consent. */
  sendMessage(draft: string): void;
  retryMessage(clientMessageId: string): void;
  discardMessage(clientMessageId: string): void;
  markAllRead(): void;
  getLatestResults(): LatestResults;
}

export function createConversationService({
  clock,
  connection,
  database,
  notifications,
}: ChatDependencies): ConversationService {
  const { chatDraft, chatOutbox, chatState } = database;

  return {
    recordConsent: () => updateChatState(database, { hasConsented: true }),

    sendMessage(draft) {
      if (!chatState.getSnapshot().hasConsented) throw new Error('sendMessage requires consent');
      if (!isSendable(draft)) {
        throw new RangeError(`draft must have 1 to ${MAX_MESSAGE_LENGTH} characters`);
      }
      const message = {
        clientMessageId: connection.createId(),
        body: toMessageBody(draft),
        createdAt: clock.getNow().toISOString(),
        failedAttemptCount: 0,
      };
      chatOutbox.setValue([...chatOutbox.getSnapshot(), message]);
      try {
        chatDraft.setValue('');
      } catch (error) {
        // The message is already in the outbox: a reported failure would make the user send it twice.
        console.warn('Clearing the draft failed', error);
      }
    },

    retryMessage(clientMessageId) {
      chatOutbox.setValue(setFailedAttemptCount(chatOutbox.getSnapshot(), clientMessageId, 0));
    },

    discardMessage(clientMessageId) {
      chatOutbox.setValue(
        chatOutbox.getSnapshot().filter((message) => message.clientMessageId !== clientMessageId),
      );
    },

    markAllRead() {
      const { readSequence, syncedSequence } = chatState.getSnapshot();
      // A reply that is still missing below the last stored message must stay unread.
      if (syncedSequence === null || syncedSequence <= readSequence) return;
      updateChatState(database, { readSequence: syncedSequence });
      void Promise.allSettled([notifications.dismiss(REPLY_NOTIFICATION.id)]);
    },

    getLatestResults() {
      const calculations = database.calculations.listAll();
      const bloodTests = database.bloodTests.listAll();
      return {
        scores: CALCULATOR_KINDS.flatMap(
          (kind) => listScores(kind, calculations, bloodTests).at(-1) ?? [],
        ),
        measurements: MEASUREMENT_KINDS.filter((kind) => kind !== 'alcohol').flatMap(
          (kind) => database.measurements[kind].findLatest() ?? [],
        ),
        alcoholEntries: database.measurements.alcohol.listRange(
          getTrailingRange(toLocalDate(clock.getNow()), ALCOHOL_SUMMARY_DAY_COUNT),
        ),
      };
    },
  };
}
