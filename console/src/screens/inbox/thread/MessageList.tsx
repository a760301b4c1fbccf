import { Button } from '@heroui/react';
import type { Message } from '@sorrel/api-client';
import { useMutation } from '@tanstack/react-query';
import { isSameDay } from 'date-fns';
import { ArrowDown } from 'lucide-react';
import { Fragment, useEffect, useRef, useState, type ReactElement, type UIEvent } from 'react';
import { useStore } from 'zustand';

import { BusyButton } from '../../../components/BusyButton';
import { Notice } from '../../../components/Notice';
import { getLastLoadedSequence, type Conversation } from '../../../domain/conversation';
import { describeError } from '../../../domain/errorText';
import { formatDay, formatTime } from '../../../domain/timeText';
import { useNow } from '../../../hooks/useNow';
import { useServices } from '../../../hooks/useServices';
import { MessageBubble } from './MessageBubble';
import { UnsentReply } from './UnsentReply';

const SCROLL_END_TOLERANCE_PX = 24;

export function MessageList({ conversation }: { conversation: Conversation }): ReactElement {
  const { conversations, replyStore } = useServices();
  const { thread, messages, hasOlderMessages } = conversation;
  const lastSequence = getLastLoadedSequence(conversation);
  const olderPage = useMutation({ mutationFn: () => conversations.loadOlderMessages(thread.id) });
  const scrollerRef = useRef<HTMLDivElement>(null);
  // The last sequence when the clinician scrolled away from the end. Null while at the end.
  const [lastViewedSequence, setLastViewedSequence] = useState<number | null>(null);

  // A reply whose acknowledgement was lost is in both the history and the outbox.
  const unsentReplies = useStore(replyStore, (state) => state.outbox).filter(
    ({ threadId, clientMessageId }) =>
      threadId === thread.id &&
      !messages.some((message) => message.clientMessageId === clientMessageId),
  );
  const lastUnsentId = unsentReplies.at(-1)?.clientMessageId;

  useEffect(() => {
    if (lastUnsentId !== undefined) {
      scrollerRef.current?.scrollTo({ top: 0 });
    }
  }, [lastUnsentId]);

  function trackScroll({ currentTarget }: UIEvent): void {
    const isAtEnd = currentTarget.scrollTop > -SCROLL_END_TOLERANCE_PX;
    setLastViewedSequence((sequence) => (isAtEnd ? null : (sequence ?? lastSequence)));
  }

  return (
    <div className="relative flex min-h-24 flex-1 flex-col border-t border-separator">
      {/* With column-reverse, scrollTop 0 is the end, and older pages don't move the content. */}
      <div
        ref={scrollerRef}
        role="log"
        aria-label="Messages"
        tabIndex={0}
        className="flex min-h-0 flex-1 basis-0 flex-col-reverse overflow-y-auto -outline-offset-2 outline-focus"
        onScroll={trackScroll}
      >
        <div className="mb-auto flex flex-col gap-3 p-3 md:px-6 md:py-4">
          {olderPage.isError && <Notice tone="danger">{describeError(olderPage.error)}</Notice>}
          {hasOlderMessages && (
            <BusyButton
              variant="tertiary"
              // As the scroll anchor, this button would drag the view to the top of the new page.
              className="self-center [overflow-anchor:none]"
              isBusy={olderPage.isPending}
              onPress={() => olderPage.mutate()}
            >
              Show earlier messages
            </BusyButton>
          )}
          <SentMessages messages={messages} />
          {unsentReplies.map((reply) => (
            <UnsentReply key={reply.clientMessageId} reply={reply} />
          ))}
        </div>
      </div>
      {lastViewedSequence !== null && (
        <div className="absolute right-4 bottom-2">
          <Button
            variant={lastSequence > lastViewedSequence ? 'primary' : 'tertiary'}
            className="shadow-overlay"
            onPress={() => scrollerRef.current?.scrollTo({ top: 0 })}
          >
            <ArrowDown />
            {lastSequence > lastViewedSequence ? 'New message' : 'Latest'}
          </Button>
        </div>
      )}
    </div>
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
          <p className="py-1 text-center text-[13px] font-semibold text-muted">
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
