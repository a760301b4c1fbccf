import { Button, cn, Kbd, TextArea } from '@heroui/react';
import { ArrowRight } from 'lucide-react';
import { useId, useRef, type KeyboardEvent, type ReactElement } from 'react';
import { useStore } from 'zustand';

import type { Conversation } from '../../../domain/conversation';
import { getReplyLength, isReplySendable, MAX_REPLY_LENGTH } from '../../../domain/replyBody';
import { useNextThread } from '../../../hooks/useQueue';
import { updateRoute } from '../../../hooks/useRoute';
import { useServices } from '../../../hooks/useServices';
import { COMMAND_KEY_LABEL, useShortcut } from '../../../hooks/useShortcut';
import { setDraft } from '../../../stores/replyStore';

const COUNTER_THRESHOLD = MAX_REPLY_LENGTH - 500;

interface ComposerProps {
  conversation: Conversation;
  onSubmitted(): void;
}

export function Composer({ conversation, onSubmitted }: ComposerProps): ReactElement {
  const { outbox, replyStore } = useServices();
  const { id: threadId, patientName } = conversation.thread;
  const draft = useStore(replyStore, ({ drafts }) => drafts[threadId] ?? '');
  const nextThread = useNextThread();
  const fieldRef = useRef<HTMLTextAreaElement>(null);
  const hintId = useId();
  const length = getReplyLength(draft);
  const isTooLong = length > MAX_REPLY_LENGTH;
  const isSendable = isReplySendable(draft);
  useShortcut('focusReply', () => fieldRef.current?.focus());

  function sendReply(): void {
    if (outbox.submitDraft(conversation)) {
      onSubmitted();
      fieldRef.current?.focus();
    }
  }

  function sendReplyAndOpenNext(): void {
    if (outbox.submitDraft(conversation)) {
      updateRoute({ status: 'open', threadId: nextThread?.id ?? null });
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
      const send = event.shiftKey ? sendReplyAndOpenNext : sendReply;
      send();
    }
  }

  return (
    <div
      className={cn(
        'rounded-3xl border focus-within:ring-1',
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
        placeholder={`Reply to ${patientName}`}
        className="block field-sizing-content max-h-[28dvh] min-h-12 w-full resize-none rounded-3xl border-0 bg-transparent px-4 pt-3 text-base shadow-none ring-0 outline-none md:min-h-18"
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
            `${isTooLong ? 'Too long: ' : ''}${length.toLocaleString()} of ${MAX_REPLY_LENGTH.toLocaleString()} characters`
          ) : (
            <span className="max-lg:hidden">
              <Kbd>{COMMAND_KEY_LABEL}</Kbd> <Kbd>Enter</Kbd> to send
            </span>
          )}
        </p>
        <div className="flex gap-2">
          <Button variant="tertiary" isDisabled={!isSendable} onPress={sendReplyAndOpenNext}>
            Send and next
            <ArrowRight />
          </Button>
          <Button className="px-6" isDisabled={!isSendable} onPress={sendReply}>
            Send
          </Button>
        </div>
      </div>
    </div>
  );
}
