import type { NotificationRequest } from '../reminders/notificationRequest';

/** Shown on the lock screen, so it holds no sender, no message text and no health term. */
export const REPLY_NOTIFICATION: NotificationRequest = {
  id: 'chat-reply',
  title: 'New message',
  body: 'Open Sorrel to read it.',
  categoryId: null,
  trigger: { kind: 'immediate' },
  slots: [],
};

export function isReplyNotification({ id }: NotificationRequest): boolean {
  return id === REPLY_NOTIFICATION.id;
}
