import type { QueueThread } from '@sorrel/api-client';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';

import type { Conversation } from '../../../domain/conversation';
import { describeError } from '../../../domain/errorText';
import { useServices } from '../../../hooks/useServices';
import { getConversationKey } from '../../../services/conversation.service';
import { setDraft } from '../../../stores/replyStore';

export interface ThreadActions {
  errorText: string | null;
  isPending: boolean;
  /** The conversation as it was when the close dialog opened. Null while the dialog is closed. */
  closeSnapshot: Conversation | null;
  dismissError(): void;
  toggleUrgency(): void;
  toggleAssignment(): void;
  requestClose(): void;
  cancelClose(): void;
  confirmClose(): void;
}

export function useThreadActions(conversation: Conversation): ThreadActions {
  const { account, api, socket, conversations, replyStore, applyThreadUpdate } = useServices();
  const { id: threadId, status, assigneeId, isUrgent } = conversation.thread;
  const [errorText, setErrorText] = useState<string | null>(null);
  const [closeSnapshot, setCloseSnapshot] = useState<Conversation | null>(null);
  const hasUnsentReply = useStore(replyStore, ({ outbox }) =>
    outbox.some((reply) => reply.threadId === threadId),
  );

  const { mutate, isPending } = useMutation({
    mutationFn: (sendRequest: () => Promise<QueueThread>) => sendRequest(),
    onMutate: () => setErrorText(null),
    onSuccess: applyThreadUpdate,
    onError: (error) => {
      setErrorText(describeError(error));
      void conversations.refreshConversations(getConversationKey(threadId));
    },
    onSettled: () => setCloseSnapshot(null),
  });
  const isAvailable = status !== 'closed' && !isPending;

  // Assigns once per opening, so that a release is not undone.
  const shouldAssignRef = useRef(status !== 'closed' && assigneeId === null);
  useEffect(() => {
    if (shouldAssignRef.current) {
      shouldAssignRef.current = false;
      // After a failure the thread reads "Unassigned", beside a button that retries.
      api.assignThread(threadId, { takeOver: false }).then(applyThreadUpdate, () => undefined);
    }
  }, [api, applyThreadUpdate, threadId]);

  function toggleUrgency(): void {
    if (isAvailable) {
      mutate(() => api.setThreadUrgency(threadId, { isUrgent: !isUrgent }));
    }
  }

  function toggleAssignment(): void {
    if (isAvailable) {
      mutate(() =>
        assigneeId === account.id
          ? api.unassignThread(threadId)
          : api.assignThread(threadId, { takeOver: assigneeId !== null }),
      );
    }
  }

  function requestClose(): void {
    if (!isAvailable) {
      return;
    }
    setErrorText(hasUnsentReply ? 'Not closed: your reply hasn’t been sent yet.' : null);
    setCloseSnapshot(hasUnsentReply ? null : conversation);
  }

  function confirmClose(): void {
    // The id comes from the snapshot, so the server refuses the close if any message arrived
    // after the dialog opened, even one that has been loaded behind the dialog.
    const lastMessageId = closeSnapshot?.messages.at(-1)?.id;
    if (lastMessageId === undefined) {
      return;
    }
    mutate(async () => {
      const closedThread = await socket.closeThread({ threadId, lastMessageId });
      setDraft(replyStore, threadId, '');
      return closedThread;
    });
  }

  return {
    errorText,
    isPending,
    closeSnapshot,
    dismissError: () => setErrorText(null),
    toggleUrgency,
    toggleAssignment,
    requestClose,
    cancelClose: () => setCloseSnapshot(null),
    confirmClose,
  };
}
