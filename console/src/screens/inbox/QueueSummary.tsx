import { Button, Kbd } from '@heroui/react';
import { ArrowRight } from 'lucide-react';
import type { ReactElement } from 'react';

import { HeroCard } from '../../components/HeroCard';
import { formatQueueCount, isAssignedToColleague } from '../../domain/queue';
import { useNextThread, useQueue, useQueueCounts } from '../../hooks/useQueue';
import { useServices } from '../../hooks/useServices';
import { openThreadOnPress } from './openThread';

function describeQueue(
  openCount: number | undefined,
  colleagueThreadCount: number,
): { title: string; description: string } {
  if (openCount === undefined) {
    return { title: 'Your queue', description: 'Choose a thread to read and answer it.' };
  }
  if (openCount === 0) {
    return { title: 'All caught up', description: 'Nobody is waiting for a reply.' };
  }
  return {
    title:
      openCount === 1
        ? '1 patient is waiting'
        : `${formatQueueCount(openCount)} patients are waiting`,
    description:
      colleagueThreadCount === openCount
        ? 'Every open thread is with a colleague. Choose one to take it over.'
        : 'Urgent comes first, then priority, then the longest wait.',
  };
}

/** Fills the thread's pane while no thread is selected. */
export function QueueSummary(): ReactElement {
  const nextThread = useNextThread();
  const { account } = useServices();
  const { data: openThreads = [] } = useQueue('open');
  const { title, description } = describeQueue(
    useQueueCounts()?.open,
    openThreads.filter((thread) => isAssignedToColleague(thread, account.id)).length,
  );

  return (
    <div className="flex flex-1 flex-col items-center justify-center gap-5 rounded-3xl bg-surface p-6 max-md:hidden">
      <HeroCard className="w-full max-w-lg p-8" logoClassName="-right-6 -bottom-8 size-44">
        <h2 className="text-3xl font-bold tracking-tight">{title}</h2>
        <p className="mt-2 text-hero-muted">{description}</p>
        {nextThread && (
          <Button
            className="mt-8 bg-hero-accent px-5 text-base text-hero-end"
            onPress={(event) => openThreadOnPress(nextThread.id, event)}
          >
            Open next thread
            <ArrowRight />
          </Button>
        )}
      </HeroCard>
      <p className="text-sm text-muted">
        Press <Kbd>?</Kbd> for keyboard shortcuts
      </p>
    </div>
  );
}
