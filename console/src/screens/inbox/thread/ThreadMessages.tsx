import type { Message } from '@sorrel/api-client';
import { useMutation, useQuery } from '@tanstack/react-query';
import { isSameDay } from 'date-fns';
import { Archive } from 'lucide-react';
import { Fragment, useState, type ReactElement } from 'react';

import { BusyButton } from '../../../components/BusyButton';
import { Notice } from '../../../components/Notice';
import type { Conversation } from '../../../domain/conversation';
import { describeError } from '../../../domain/errorText';
import { formatDay, formatTime } from '../../../domain/timeText';
import { useNow } from '../../../hooks/useNow';
import { useServices } from '../../../hooks/useServices';
import { getConversationKey } from '../../../services/conversation.service';
import { MessageBubble } from './MessageBubble';

/** A thread's loaded messages, below its older pages and then the patient's previous thread. */
export function ThreadMessages({ conversation }: { conversation: Conversation }): ReactElement {
  const { conversations } = useServices();
  const { thread, messages, hasOlderMessages, previousThreadId } = conversation;
  const olderPage = useMutation({ mutationFn: () => conversations.loadOlderMessages(thread.id) });

  return (
    <>
      {hasOlderMessages && (
        <LoadButton
          label="Show earlier messages"
          error={olderPage.error}
          isBusy={olderPage.isPending}
          onPress={() => olderPage.mutate()}
        />
      )}
      {!hasOlderMessages && previousThreadId !== null && (
        <PreviousThread threadId={previousThreadId} />
      )}
      <SentMessages messages={messages} />
    </>
  );
}

/** Fetches only on request, because the audit log records every read. */
function PreviousThread({ threadId }: { threadId: string }): ReactElement {
  const { conversations } = useServices();
  const now = useNow();
  const [isRequested, setIsRequested] = useState(false);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: getConversationKey(threadId),
    queryFn: () => conversations.fetchConversation(threadId),
    enabled: false,
  });

  function showThread(): void {
    setIsRequested(true);
    void refetch();
  }

  if (!isRequested || data === undefined) {
    return (
      <LoadButton
        label="Show previous thread"
        error={isRequested ? error : null}
        isBusy={isFetching}
        onPress={showThread}
      />
    );
  }
  return (
    <>
      <ThreadMessages conversation={data} />
      <p className="flex items-center gap-2 py-2 text-xs font-semibold text-muted">
        <span className="flex-1 border-t border-separator" />
        <Archive className="size-4 shrink-0" aria-hidden />
        Thread closed · {formatDay(data.thread.updatedAt, now)}
        <span className="flex-1 border-t border-separator" />
      </p>
    </>
  );
}

interface LoadButtonProps {
  label: string;
  error: Error | null;
  isBusy: boolean;
  onPress(): void;
}

function LoadButton({ label, error, isBusy, onPress }: LoadButtonProps): ReactElement {
  return (
    <>
      {error && <Notice tone="danger">{describeError(error)}</Notice>}
      <BusyButton
        variant="tertiary"
        // As the scroll anchor, this button would drag the view to the top of the new page.
        className="self-center [overflow-anchor:none]"
        isBusy={isBusy}
        onPress={onPress}
      >
        {label}
      </BusyButton>
    </>
  );
}

function SentMessages({ messages }: { messages: Message[] }): ReactElement[] {
  const now = useNow();
  return messages.map(({ id, body, senderRole, senderName, sentAt }, index) => {
    const previousMessage = messages[index - 1];
    const isFirstOfDay = !previousMessage || !isSameDay(previousMessage.sentAt, sentAt);
    return (
      <Fragment key={id}>
        {isFirstOfDay && (
          <p className="py-1 text-center text-xs font-semibold text-muted">
            {formatDay(sentAt, now)}
          </p>
        )}
        <MessageBubble
          variant={senderRole === 'user' ? 'patient' : 'clinician'}
          body={body}
          caption={`${senderName} · ${formatTime(sentAt)}`}
        />
      </Fragment>
    );
  });
}
