import { Button, cn, Kbd, TextArea, type PressEvent } from '@heroui/react';
import { getMessageLength, isSendable, MAX_MESSAGE_LENGTH } from '@sorrel/api-client';
import { ArrowRight } from 'lucide-react';
import { useEffect, useId, useRef, type KeyboardEvent, type ReactElement } from 'react';
import { useStore } from 'zustand';

import type { Conversation } from '../../../domain/conversation';
import { isAssignedToColleague } from '../../../domain/queue';
import { useNextThread } from '../../../hooks/useQueue';
import { useServices } from '../../../hooks/useServices';
import { COMMAND_KEY_LABEL, useShortcut } from '../../../hooks/useShortcut';
import { focusStore } from '../../../stores/focusStore';
import { setDraft } from '../../../stores/replyStore';
import { openThread, openThreadOnPress } from '../openThread';

const COUNTER_THRESHOLD = MAX_MESSAGE_LENGTH - 500;

interface ComposerProps {
  conversation: Conversation;
  onSubmitted(): void;
}

export function Composer({ conversation, onSubmitted }: ComposerProps): ReactElement {
  const { account, outbox, replyStore } = useServices();
  const { id: threadId, assigneeName, patientName } = conversation.thread;
  const draft = useStore(replyStore, ({ drafts }) => drafts[threadId] ?? '');
  const nextThreadId = useNextThread()?.id ?? null;
  const fieldRef = useRef<HTMLTextAreaElement>(null);
  const hintId = useId();
  const length = getMessageLength(draft);
  const isTooLong = length > MAX_MESSAGE_LENGTH;
  const canSend = isSendable(draft);
  useShortcut('focusReply', () => fieldRef.current?.focus());

  useEffect(() => {
    if (focusStore.getState().threadId === threadId) {
      fieldRef.current?.focus();
      // Deferred, because StrictMode repeats the effect in which the heading takes the focus.
      queueMicrotask(() => focusStore.setState({ threadId: null }));
    }
  }, [threadId]);

  function sendReply(): void {
    if (outbox.submitDraft(conversation)) {
      onSubmitted();
      fieldRef.current?.focus();
    }
  }

  function sendReplyAndOpenNext(event: PressEvent): void {
    if (outbox.submitDraft(conversation)) {
      openThreadOnPress(nextThreadId, event);
    }
  }

  function handleKeyDown(event: KeyboardEvent<HTMLTextAreaElement>): void {
    if (event.nativeEvent.isComposing) {
      return;
    }
    if (event.key === 'Escape') {
      event.currentTarget.blur();
    } else if (event.key === 'Enter' && (event.ctrlKey || event.metaKey)) {
      event.preventDefault();
      if (!event.shiftKey) {
        sendReply();
      } else if (outbox.submitDraft(conversation)) {
        // If the focus left the field, typing the next reply would trigger shortcuts.
        openThread(nextThreadId, { shouldFocusReply: true });
      }
    }
  }

  return (
    <div
      className={cn(
        'rounded-3xl border pt-3 focus-within:ring-1',
        isTooLong
          ? 'border-danger ring-danger'
          : 'border-border ring-accent focus-within:border-accent',
      )}
    >
      <TextArea
        ref={fieldRef}
        aria-label="Reply"
        aria-describedby={hintId}
        aria-invalid={isTooLong}
        dir="auto"
        placeholder={
          isAssignedToColleague(conversation.thread, account.id)
            ? `${assigneeName} may be replying`
            : `Reply to ${patientName}`
        }
        className="block field-sizing-content max-h-[28dvh] min-h-9 w-full resize-none rounded-none border-0 bg-transparent px-4 py-0 text-base shadow-none ring-0 outline-none md:min-h-14"
        value={draft}
        onChange={(event) => setDraft(replyStore, threadId, event.target.value)}
        onKeyDown={handleKeyDown}
      />
      <div className="flex flex-wrap items-center justify-end gap-2 p-2 pl-4">
        <p
          id={hintId}
          className={cn('mr-auto text-sm', isTooLong ? 'font-semibold text-danger' : 'text-muted')}
        >
          {length > COUNTER_THRESHOLD ? (
            `${isTooLong ? 'Too long: ' : ''}${length.toLocaleString()} of ${MAX_MESSAGE_LENGTH.toLocaleString()} characters`
          ) : (
            <span className="max-lg:hidden">
              <Kbd>{COMMAND_KEY_LABEL}</Kbd> <Kbd>Enter</Kbd> to send
            </span>
          )}
        </p>
        <div className="flex flex-wrap justify-end gap-2">
          <Button variant="tertiary" isDisabled={!canSend} onPress={sendReplyAndOpenNext}>
            Send and next
            <ArrowRight />
          </Button>
          <Button className="px-6" isDisabled={!canSend} onPress={sendReply}>
            Send
          </Button>
        </div>
      </div>
    </div>
  );
}
