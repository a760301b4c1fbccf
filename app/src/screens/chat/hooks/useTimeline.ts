import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { buildTimeline, type TimelineItem } from '@/domain/chat/timeline';
import { HISTORY_PAGE_SIZE } from '@/services/chat/history.service';
import { useServices } from '@/stores/useServices';
import { useSnapshot } from '@/stores/useSnapshot';

export interface Timeline {
  /** Newest first. */
  items: TimelineItem[];
  olderStatus: 'none' | 'available' | 'failed';
  loadOlder(): void;
}

/** Starts with the newest page, and grows from the phone's copy or else from the server. */
export function useTimeline(): Timeline {
  const { chat, database } = useServices();
  const history = useSnapshot(database.chatMessages);
  const outbox = useSnapshot(database.chatOutbox);
  const [afterSequence, setAfterSequence] = useState(() =>
    Math.max(0, history.getLastSequence() - HISTORY_PAGE_SIZE),
  );
  const messages = useMemo(() => history.listAfter(afterSequence), [afterSequence, history]);
  const items = useMemo(() => buildTimeline(messages, outbox).reverse(), [messages, outbox]);
  const oldestSequence = messages[0]?.sequence ?? 1;

  const olderPage = useMutation({
    mutationFn: chat.history.loadMessagesBefore,
    onSuccess: (_, sequence) => setAfterSequence(Math.max(0, sequence - 1 - HISTORY_PAGE_SIZE)),
  });
  const hasOlder = oldestSequence > 1;

  return {
    items,
    olderStatus: hasOlder ? (olderPage.isError ? 'failed' : 'available') : 'none',
    loadOlder() {
      if (hasOlder && !olderPage.isPending) olderPage.mutate(oldestSequence);
    },
  };
}
