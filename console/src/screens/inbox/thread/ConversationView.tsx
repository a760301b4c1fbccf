import { useEffect, type ReactElement } from 'react';

import { Notice } from '../../../components/Notice';
import { NoticeButton } from '../../../components/NoticeButton';
import type { Conversation } from '../../../domain/conversation';
import { useServices } from '../../../hooks/useServices';
import { useShortcut } from '../../../hooks/useShortcut';
import { recordView } from '../../../stores/viewStore';
import { AssigneeBar } from './AssigneeBar';
import { CloseDialog } from './CloseDialog';
import { ClosedThreadFooter } from './ClosedThreadFooter';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { ThreadHeader } from './ThreadHeader';
import { useThreadActions } from './useThreadActions';

interface ConversationViewProps {
  conversation: Conversation;
  isOutdated: boolean;
  onRefresh(): void;
}

export function ConversationView({
  conversation,
  isOutdated,
  onRefresh,
}: ConversationViewProps): ReactElement {
  const { viewStore } = useServices();
  const { thread } = conversation;
  const isClosed = thread.status === 'closed';
  const actions = useThreadActions(conversation);
  useShortcut('toggleUrgency', actions.toggleUrgency);
  useShortcut('toggleAssignment', actions.toggleAssignment);
  useShortcut('closeThread', actions.requestClose);
  useEffect(() => recordView(viewStore, thread.lastMessageId), [viewStore, thread.lastMessageId]);

  return (
    <>
      <ThreadHeader thread={thread} actions={actions} />
      {!isClosed && <AssigneeBar thread={thread} actions={actions} />}
      <MessageList conversation={conversation} />
      <div className="flex flex-col gap-2 p-3 pb-[max(0.75rem,env(safe-area-inset-bottom))] md:p-4 md:pt-2">
        {actions.errorText && (
          <Notice
            tone="danger"
            action={<NoticeButton onPress={actions.dismissError}>Dismiss</NoticeButton>}
          >
            {actions.errorText}
          </Notice>
        )}
        {isOutdated && (
          <Notice
            tone="warning"
            action={<NoticeButton onPress={onRefresh}>Try again</NoticeButton>}
          >
            The latest messages didn’t load.
          </Notice>
        )}
        {isClosed ? (
          <ClosedThreadFooter threadId={thread.id} />
        ) : (
          <Composer conversation={conversation} onSubmitted={actions.dismissError} />
        )}
      </div>
      {actions.closeSnapshot && <CloseDialog snapshot={actions.closeSnapshot} actions={actions} />}
    </>
  );
}
