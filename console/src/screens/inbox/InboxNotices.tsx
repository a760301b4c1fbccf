import { MessageCircle, WifiOff } from 'lucide-react';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Notice } from '../../components/Notice';
import { NoticeButton } from '../../components/NoticeButton';
import { updateRoute, useRoute } from '../../hooks/useRoute';
import { useServices } from '../../hooks/useServices';
import { dismissOutdatedReply } from '../../stores/replyStore';

/** What needs attention whichever thread is displayed. */
export function InboxNotices(): ReactElement {
  const { connectionStore, replyStore } = useServices();
  const route = useRoute();
  const isOffline = useStore(connectionStore) === 'offline';
  const outbox = useStore(replyStore, (state) => state.outbox);
  const outdatedReplies = useStore(replyStore, (state) => state.outdatedReplies);
  const failedReplies = outbox.filter(
    ({ errorCode, threadId }) => errorCode !== null && threadId !== route.threadId,
  );

  function viewOutdatedReply(threadId: string): void {
    dismissOutdatedReply(replyStore, threadId);
    updateRoute({ threadId });
  }

  return (
    <aside
      aria-label="Notices"
      className="flex max-h-[30dvh] shrink-0 flex-col gap-2 overflow-y-auto empty:hidden max-md:mx-3 max-md:mt-3"
    >
      {isOffline && (
        <Notice tone="warning" icon={WifiOff}>
          Connection lost. Replies will be sent when it’s back.
        </Notice>
      )}
      {failedReplies.map(({ clientMessageId, threadId, patientName }) => (
        <Notice
          key={clientMessageId}
          tone="danger"
          action={<NoticeButton onPress={() => updateRoute({ threadId })}>View</NoticeButton>}
        >
          Your reply to {patientName} wasn’t sent.
        </Notice>
      ))}
      {outdatedReplies.map(({ threadId, patientName }) => (
        <Notice
          key={threadId}
          tone="warning"
          icon={MessageCircle}
          action={
            <NoticeButton onPress={() => viewOutdatedReply(threadId)}>
              {threadId === route.threadId ? 'Got it' : 'View'}
            </NoticeButton>
          }
        >
          A new message arrived just before your reply to {patientName}. It may still need an
          answer.
        </Notice>
      ))}
    </aside>
  );
}
