import { isReplyNotification } from '@/domain/chat/replyNotification';
import type { NotificationResponseListener, Notifications } from '@/platform/notifications';

import type { ReplyCheckService } from './replyCheck.service';

/** Returns a listener that handles a press on the reply notification and forwards all others. */
export function interceptReplyResponses(
  listener: NotificationResponseListener,
  replyCheck: ReplyCheckService,
): NotificationResponseListener {
  return async (response) =>
    isReplyNotification(response.request) ? replyCheck.handleOpen() : listener(response);
}

/**
 * Returns the adapter as the reminders see it. They cancel every request outside their plan, and
 * their listener is the only one, because only the first listener gets the launch response.
 */
export function hideReplyNotification(
  notifications: Notifications,
  replyCheck: ReplyCheckService,
): Notifications {
  return {
    ...notifications,
    addResponseListener: (listener) =>
      notifications.addResponseListener(interceptReplyResponses(listener, replyCheck)),
    listScheduled: async () =>
      (await notifications.listScheduled()).filter((request) => !isReplyNotification(request)),
  };
}
