import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { Notice } from '../../../components/Notice';
import { listLatestPatientMessages, type Conversation } from '../../../domain/conversation';
import { formatTimeOrDay } from '../../../domain/timeText';
import { useNow } from '../../../hooks/useNow';
import { useServices } from '../../../hooks/useServices';
import { MessageBubble } from './MessageBubble';
import type { ThreadActions } from './useThreadActions';

interface CloseDialogProps {
  snapshot: Conversation;
  actions: ThreadActions;
}

/** Repeats the patient's latest messages, because one may have arrived a moment ago. */
export function CloseDialog({ snapshot, actions }: CloseDialogProps): ReactElement {
  const now = useNow();
  const { thread, messages } = snapshot;
  const isUnanswered = thread.status === 'open' || messages.at(-1)?.senderRole === 'user';
  const hasDraft = useStore(useServices().replyStore, ({ drafts }) =>
    Boolean(drafts[thread.id]?.trim()),
  );

  return (
    <ConfirmDialog
      title="Close this thread?"
      cancelLabel="Keep open"
      confirmLabel="Close thread"
      isPending={actions.isPending}
      isConfirmDefault={!isUnanswered && !hasDraft}
      onCancel={actions.cancelClose}
      onConfirm={actions.confirmClose}
    >
      <p>If {thread.patientName} writes again, a new thread starts. They last wrote:</p>
      <div
        role="group"
        aria-label="Latest messages from the patient"
        tabIndex={0}
        className="flex max-h-[35dvh] shrink-0 flex-col-reverse overflow-y-auto rounded-2xl outline-focus"
      >
        <div className="flex flex-col gap-2">
          {listLatestPatientMessages(messages).map(({ id, body, sentAt }) => (
            <MessageBubble
              key={id}
              variant="patient"
              body={body}
              caption={formatTimeOrDay(sentAt, now)}
            />
          ))}
        </div>
      </div>
      {isUnanswered && <Notice tone="warning">Nobody has replied to this yet.</Notice>}
      {hasDraft && <Notice tone="warning">Your draft will be deleted.</Notice>}
    </ConfirmDialog>
  );
}
