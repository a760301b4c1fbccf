import { Button } from '@heroui/react';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { describeErrorCode } from '../../../domain/errorText';
import { useServices } from '../../../hooks/useServices';
import type { OutboxReply } from '../../../stores/replyStore';
import { MessageBubble } from './MessageBubble';

export function UnsentReply({ reply }: { reply: OutboxReply }): ReactElement {
  const { outbox, connectionStore } = useServices();
  const { clientMessageId, body, errorCode } = reply;
  const isConnected = useStore(connectionStore) === 'connected';
  const [isConfirming, setIsConfirming] = useState(false);

  if (errorCode === null) {
    return (
      <MessageBubble
        variant="pending"
        body={body}
        caption={isConnected ? 'Sending…' : 'Waiting to send'}
      />
    );
  }
  return (
    <MessageBubble
      variant="failed"
      body={body}
      caption={`Not sent. ${describeErrorCode(errorCode)}`}
    >
      <div className="flex flex-wrap justify-end gap-2">
        <Button variant="tertiary" onPress={() => setIsConfirming(true)}>
          Discard
        </Button>
        {errorCode !== 'thread_closed' && (
          <Button onPress={() => outbox.retryReply(clientMessageId)}>Send again</Button>
        )}
      </div>
      {isConfirming && (
        <ConfirmDialog
          title="Discard this reply?"
          cancelLabel="Keep it"
          confirmLabel="Discard"
          isDestructive
          onCancel={() => setIsConfirming(false)}
          onConfirm={() => outbox.discardReply(clientMessageId)}
        >
          Its text will be deleted.
        </ConfirmDialog>
      )}
    </MessageBubble>
  );
}
