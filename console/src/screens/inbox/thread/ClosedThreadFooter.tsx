import { Archive } from 'lucide-react';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Notice } from '../../../components/Notice';
import { NoticeButton } from '../../../components/NoticeButton';
import { useNextThread } from '../../../hooks/useQueue';
import { useServices } from '../../../hooks/useServices';
import { setDraft } from '../../../stores/replyStore';
import { openThreadOnPress } from '../openThread';

export function ClosedThreadFooter({ threadId }: { threadId: string }): ReactElement {
  const { replyStore } = useServices();
  const draft = useStore(replyStore, ({ drafts }) => drafts[threadId]?.trim());
  const nextThread = useNextThread();

  return (
    <>
      {draft && (
        <>
          <Notice
            tone="warning"
            action={
              <NoticeButton onPress={() => setDraft(replyStore, threadId, '')}>
                Discard draft
              </NoticeButton>
            }
          >
            The thread was closed before you sent this draft.
          </Notice>
          <p
            tabIndex={0}
            className="max-h-32 overflow-y-auto rounded-2xl border border-separator px-4 py-3 wrap-anywhere whitespace-pre-wrap"
          >
            {draft}
          </p>
        </>
      )}
      <Notice
        tone="neutral"
        icon={Archive}
        action={
          nextThread && (
            <NoticeButton onPress={(event) => openThreadOnPress(nextThread.id, event)}>
              Next thread
            </NoticeButton>
          )
        }
      >
        This thread is closed. A new message starts another.
      </Notice>
    </>
  );
}
