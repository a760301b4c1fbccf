import { Button, Skeleton } from '@heroui/react';
import type { ThreadStatus } from '@sorrel/api-client';
import { Archive, CloudOff, Inbox, MessageCircle } from 'lucide-react';
import { useRef, type ComponentProps, type ReactElement } from 'react';

import { BusyButton } from '../../../components/BusyButton';
import { Notice } from '../../../components/Notice';
import { StatusMessage } from '../../../components/StatusMessage';
import { describeError } from '../../../domain/errorText';
import { useNow } from '../../../hooks/useNow';
import { useQueue } from '../../../hooks/useQueue';
import { useServices } from '../../../hooks/useServices';
import { useShortcut } from '../../../hooks/useShortcut';
import { QueueRow } from './QueueRow';

const SKELETON_ROW_COUNT = 5;

const EMPTY_STATES: Record<ThreadStatus, ComponentProps<typeof StatusMessage>> = {
  open: {
    icon: Inbox,
    tone: 'accent',
    title: 'No open threads',
    description: 'New messages appear here as they arrive.',
  },
  answered: {
    icon: MessageCircle,
    tone: 'blue',
    title: 'No answered threads',
    description:
      'After a reply, a thread stays here until it’s closed or the patient writes again.',
  },
  closed: {
    icon: Archive,
    tone: 'neutral',
    title: 'No closed threads',
    description: 'Close a thread when it needs nothing more.',
  },
};

interface QueueListProps {
  status: ThreadStatus;
  selectedThreadId: string | null;
}

export function QueueList({ status, selectedThreadId }: QueueListProps): ReactElement {
  const { queue } = useServices();
  const query = useQueue(status);
  const now = useNow();
  const listRef = useRef<HTMLUListElement>(null);

  // These keys only move the focus, because opening a thread assigns it and is audited.
  function moveFocus(offset: number): void {
    const links = Array.from(listRef.current?.querySelectorAll('a') ?? []);
    const currentLink =
      links.find((link) => link === document.activeElement) ??
      links.find((link) => link.getAttribute('aria-current') === 'true');
    links[currentLink ? links.indexOf(currentLink) + offset : 0]?.focus();
  }
  useShortcut('focusNextRow', () => moveFocus(1));
  useShortcut('focusPreviousRow', () => moveFocus(-1));

  function loadNextPage(): void {
    const cancelsRefetch = query.isRefetching;
    void query.fetchNextPage();
    if (cancelsRefetch) {
      void queue.refreshQueue();
    }
  }

  if (query.isPending) {
    return <QueueSkeleton />;
  }
  if (query.data === undefined) {
    return (
      <StatusMessage
        icon={CloudOff}
        tone="danger"
        title="The queue didn’t load"
        description={describeError(query.error)}
      >
        <Button onPress={() => void queue.refreshQueue()}>Try again</Button>
      </StatusMessage>
    );
  }
  return (
    <>
      {query.isRefetchError && (
        <div className="px-1 pb-2">
          <Notice tone="warning">This list may be out of date.</Notice>
        </div>
      )}
      {query.data.length === 0 ? (
        <StatusMessage {...EMPTY_STATES[status]} />
      ) : (
        <ul ref={listRef}>
          {query.data.map((thread) => (
            <QueueRow
              key={thread.id}
              thread={thread}
              isSelected={thread.id === selectedThreadId}
              now={now}
            />
          ))}
        </ul>
      )}
      {query.hasNextPage && (
        <div className="flex flex-col gap-2 p-2">
          {query.isFetchNextPageError && (
            <Notice tone="danger">{describeError(query.error)}</Notice>
          )}
          <BusyButton
            variant="tertiary"
            fullWidth
            isBusy={query.isFetchingNextPage}
            onPress={loadNextPage}
          >
            Show more
          </BusyButton>
        </div>
      )}
    </>
  );
}

function QueueSkeleton(): ReactElement {
  return (
    <div role="status" aria-label="Loading the queue">
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <div key={index} className="flex items-center gap-3 p-3">
          <Skeleton className="size-11 rounded-2xl" />
          <div className="flex flex-1 flex-col gap-2">
            <Skeleton className="h-4 w-1/2 rounded-full" />
            <Skeleton className="h-3 w-3/4 rounded-full" />
          </div>
        </div>
      ))}
    </div>
  );
}
