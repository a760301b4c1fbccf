import { Button, Kbd } from '@heroui/react';
import { ArrowRight } from 'lucide-react';
import type { ReactElement } from 'react';

import { HeroCard } from '../../components/HeroCard';
import { formatQueueCount } from '../../domain/queue';
import { useNextThread, useQueueCounts } from '../../hooks/useQueue';
import { updateRoute } from '../../hooks/useRoute';

function describeQueue(openCount: number | undefined): { title: string; description: string } {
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
    description: 'Urgent comes first, then priority, then the longest wait.',
  };
}

/** Fills the thread's pane while no thread is selected. */
export function QueueSummary(): ReactElement {
  const nextThread = useNextThread();
  const { title, description } = describeQueue(useQueueCounts()?.open);

  return (
    <div className="flex flex-1 flex-col items-center justify-center gap-5 rounded-3xl bg-surface p-6 max-md:hidden">
      <HeroCard className="w-full max-w-lg p-8" logoClassName="-right-6 -bottom-8 size-44">
        <h2 className="text-3xl font-bold tracking-tight">{title}</h2>
        <p className="mt-2 text-hero-muted">{description}</p>
        {nextThread && (
          <Button
            className="mt-8 bg-hero-accent px-5 text-base text-hero-end"
            onPress={() => updateRoute({ status: 'open', threadId: nextThread.id })}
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
