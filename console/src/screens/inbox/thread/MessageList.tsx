import { Button } from '@heroui/react';
import { ArrowDown } from 'lucide-react';
import { useEffect, useRef, useState, type ReactElement, type UIEvent } from 'react';
import { useStore } from 'zustand';

import { getLastLoadedSequence, type Conversation } from '../../../domain/conversation';
import { useServices } from '../../../hooks/useServices';
import { ThreadMessages } from './ThreadMessages';
import { UnsentReply } from './UnsentReply';

const SCROLL_END_TOLERANCE_PIXELS = 24;

export function MessageList({ conversation }: { conversation: Conversation }): ReactElement {
  const { replyStore } = useServices();
  const { thread, messages } = conversation;
  const lastSequence = getLastLoadedSequence(conversation);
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
    const isAtEnd = currentTarget.scrollTop > -SCROLL_END_TOLERANCE_PIXELS;
    setLastViewedSequence((sequence) => (isAtEnd ? null : (sequence ?? lastSequence)));
  }

  return (
    <div className="relative flex min-h-24 flex-1 flex-col border-t border-separator @max-3xs:min-h-[60dvh]">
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
          <ThreadMessages conversation={conversation} />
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
