import type { Message } from '@sorrel/api-client';

import { toLocalDate, toLocalTime, type LocalDate, type LocalTime } from '../dates/localDate';
import { isReply } from './message';
import { isPending, type OutboxMessage } from './outbox';

const GROUP_INTERVAL_MILLISECONDS = 5 * 60_000;

interface TimelineMessage {
  /** Stays the same when an outbox message is acknowledged. */
  key: string;
  clientMessageId: string;
  body: string;
  /** Null for the patient's own message. */
  clinicianName: string | null;
  state: 'pending' | 'failed' | 'sent';
  instant: Date;
}

export interface TimelineItem extends TimelineMessage {
  localDate: LocalDate;
  localTime: LocalTime;
  startsDay: boolean;
  /** A group is a run of messages with one sender and state, at most 5 minutes apart. */
  startsGroup: boolean;
  endsGroup: boolean;
}

function convertStoredMessage(message: Message): TimelineMessage {
  const { id, clientMessageId, body, senderName, sentAt } = message;
  return {
    key: isReply(message) ? id : clientMessageId,
    clientMessageId,
    body,
    clinicianName: isReply(message) ? senderName : null,
    state: 'sent',
    instant: new Date(sentAt),
  };
}

function convertOutboxMessage(message: OutboxMessage): TimelineMessage {
  const { clientMessageId, body, createdAt } = message;
  return {
    key: clientMessageId,
    clientMessageId,
    body,
    clinicianName: null,
    state: isPending(message) ? 'pending' : 'failed',
    instant: new Date(createdAt),
  };
}

function isSameDay(first: TimelineMessage | undefined, second: TimelineMessage): boolean {
  return first !== undefined && toLocalDate(first.instant) === toLocalDate(second.instant);
}

function isSameGroup(first?: TimelineMessage, second?: TimelineMessage): boolean {
  return (
    first !== undefined &&
    second !== undefined &&
    first.clinicianName === second.clinicianName &&
    first.state === second.state &&
    first.state !== 'failed' &&
    isSameDay(first, second) &&
    second.instant.getTime() - first.instant.getTime() <= GROUP_INTERVAL_MILLISECONDS
  );
}

/** Returns the stored messages followed by the outbox, oldest first. */
export function buildTimeline(
  storedMessages: readonly Message[],
  outbox: readonly OutboxMessage[],
): TimelineItem[] {
  const sentMessages = storedMessages.map(convertStoredMessage);
  const sentKeys = new Set(sentMessages.map(({ key }) => key));
  const messages = [
    ...sentMessages,
    ...outbox.map(convertOutboxMessage).filter(({ key }) => !sentKeys.has(key)),
  ];
  return messages.map((message, index) => ({
    ...message,
    localDate: toLocalDate(message.instant),
    localTime: toLocalTime(message.instant),
    startsDay: !isSameDay(messages[index - 1], message),
    startsGroup: !isSameGroup(messages[index - 1], message),
    endsGroup: !isSameGroup(message, messages[index + 1]),
  }));
}

/** Returns the patient's messages since the last reply. `items` must be newest first. */
export function listUnansweredItems(items: readonly TimelineItem[]): readonly TimelineItem[] {
  const replyIndex = items.findIndex(({ clinicianName }) => clinicianName !== null);
  return replyIndex === -1 ? items : items.slice(0, replyIndex);
}
