import { cn } from '@heroui/react';
import { useEffect, type ReactElement } from 'react';

import { formatQueueCount } from '../../domain/queue';
import { useNextThread, useQueueCounts } from '../../hooks/useQueue';
import { useRoute } from '../../hooks/useRoute';
import { useShortcut } from '../../hooks/useShortcut';
import { InboxHeader } from './InboxHeader';
import { InboxNotices } from './InboxNotices';
import { openThread } from './openThread';
import { QueueSummary } from './QueueSummary';
import { QueuePane } from './queue/QueuePane';
import { ThreadPane } from './thread/ThreadPane';
import { useUnloadWarning } from './useUnloadWarning';

const TITLE = 'Sorrel console';

/**
 * Below the `md` breakpoint it shows either the queue or the thread. Its descendants' `@max-3xs`
 * classes apply on a phone with a large text size.
 */
export function InboxScreen(): ReactElement {
  const { threadId } = useRoute();
  const nextThread = useNextThread();
  const openCount = useQueueCounts()?.open;
  const queueOnlyClass = cn(threadId !== null && 'max-md:hidden');

  useUnloadWarning();
  useShortcut('openNextThread', () => {
    if (nextThread) {
      openThread(nextThread.id);
    }
  });
  useEffect(() => {
    document.title = openCount ? `(${formatQueueCount(openCount)}) ${TITLE}` : TITLE;
    return () => {
      document.title = TITLE;
    };
  }, [openCount]);

  return (
    <div
      className={cn(
        '@container mx-auto flex h-dvh max-w-[1600px] flex-col md:gap-3 md:p-3',
        threadId !== null && 'max-md:bg-surface',
      )}
    >
      <InboxHeader className={queueOnlyClass} />
      <InboxNotices />
      <main className="flex min-h-0 flex-1 gap-3">
        <h1 className="sr-only">Patient messages</h1>
        <QueuePane className={queueOnlyClass} />
        {threadId === null ? <QueueSummary /> : <ThreadPane key={threadId} threadId={threadId} />}
      </main>
    </div>
  );
}
