import { Button, Skeleton } from '@heroui/react';
import { useQuery } from '@tanstack/react-query';
import { CloudOff, UserRoundX } from 'lucide-react';
import { useEffect, type ReactElement } from 'react';

import { StatusMessage } from '../../../components/StatusMessage';
import { hasUnloadedMessages } from '../../../domain/conversation';
import { describeError, getErrorCode } from '../../../domain/errorText';
import { updateRoute } from '../../../hooks/useRoute';
import { useServices } from '../../../hooks/useServices';
import { getConversationKey } from '../../../services/conversation.service';
import { removeThreadReplies } from '../../../stores/replyStore';
import { BackButton } from './BackButton';
import { ConversationView } from './ConversationView';

export function ThreadPane({ threadId }: { threadId: string }): ReactElement {
  return (
    <section
      aria-label="Thread"
      className="flex min-w-0 flex-1 flex-col overflow-y-auto bg-surface md:rounded-3xl"
    >
      <ThreadContent threadId={threadId} />
    </section>
  );
}

function ThreadContent({ threadId }: { threadId: string }): ReactElement {
  const { conversations, replyStore } = useServices();
  const { data, error, isPending, isFetching, refetch } = useQuery({
    queryKey: getConversationKey(threadId),
    queryFn: () => conversations.fetchConversation(threadId),
  });
  // The server answers `invalid_request` when the URL holds a malformed thread id.
  const isMissing =
    error !== null && ['not_found', 'invalid_request'].includes(getErrorCode(error));

  useEffect(() => {
    if (isMissing) {
      removeThreadReplies(replyStore, threadId);
    }
  }, [isMissing, replyStore, threadId]);

  const backButton = (
    <Button variant="tertiary" onPress={() => updateRoute({ threadId: null })}>
      Back to the queue
    </Button>
  );

  if (isPending) {
    return <ThreadSkeleton />;
  }
  if (isMissing) {
    return (
      <StatusMessage
        icon={UserRoundX}
        tone="neutral"
        title="This thread is no longer available"
        description="The patient may have deleted their account and its messages."
      >
        {backButton}
      </StatusMessage>
    );
  }
  if (data === undefined) {
    return (
      <StatusMessage
        icon={CloudOff}
        tone="danger"
        title="The thread didn’t load"
        description={describeError(error)}
      >
        {backButton}
        <Button onPress={() => void refetch()}>Try again</Button>
      </StatusMessage>
    );
  }
  return (
    <ConversationView
      conversation={data}
      isOutdated={!isFetching && (error !== null || hasUnloadedMessages(data))}
      onRefresh={() => void refetch()}
    />
  );
}

function ThreadSkeleton(): ReactElement {
  return (
    <div role="status" aria-label="Loading the thread">
      <div className="flex items-center gap-3 border-b border-separator p-3 md:p-4">
        <BackButton />
        <Skeleton className="size-11 rounded-2xl max-md:hidden" />
        <Skeleton className="h-5 w-44 rounded-full" />
      </div>
      <div className="flex flex-col gap-4 p-6">
        <Skeleton className="h-20 w-3/5 rounded-3xl" />
        <Skeleton className="h-14 w-1/2 self-end rounded-3xl" />
        <Skeleton className="h-14 w-2/5 rounded-3xl" />
      </div>
    </div>
  );
}
