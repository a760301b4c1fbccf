import { cn, Tabs } from '@heroui/react';
import type { ThreadStatus } from '@sorrel/api-client';
import type { ReactElement } from 'react';

import { formatQueueCount, STATUS_LABELS, STATUSES } from '../../../domain/queue';
import { useQueueCounts } from '../../../hooks/useQueue';
import { updateRoute, useRoute } from '../../../hooks/useRoute';
import { useShortcut } from '../../../hooks/useShortcut';
import { QueueList } from './QueueList';

export function QueuePane({ className }: { className: string }): ReactElement {
  const route = useRoute();
  const counts = useQueueCounts();
  useShortcut('showOpen', () => updateRoute({ status: 'open' }));
  useShortcut('showAnswered', () => updateRoute({ status: 'answered' }));
  useShortcut('showClosed', () => updateRoute({ status: 'closed' }));

  return (
    <section
      aria-label="Queue"
      className={cn(
        'flex min-w-0 flex-1 rounded-3xl bg-surface max-md:m-3 md:w-[20rem] md:flex-none lg:w-[24rem]',
        className,
      )}
    >
      <Tabs
        className="min-w-0 flex-1 gap-0"
        selectedKey={route.status}
        onSelectionChange={(key) => updateRoute({ status: key as ThreadStatus })}
      >
        <Tabs.ListContainer className="m-3 mb-2 rounded-[26px]">
          <Tabs.List aria-label="Filter" className="@max-3xs:flex-col">
            {STATUSES.map((status) => (
              <Tabs.Tab
                key={status}
                id={status}
                className="h-auto min-h-11 w-auto flex-auto gap-x-1.5 px-2 leading-tight font-semibold max-[380px]:flex-col md:max-lg:flex-col lg:min-h-9 @max-3xs:flex-row"
              >
                {STATUS_LABELS[status]}{' '}
                {counts && (
                  <span className="font-normal tabular-nums">
                    {formatQueueCount(counts[status])}
                  </span>
                )}
                <Tabs.Indicator />
              </Tabs.Tab>
            ))}
          </Tabs.List>
        </Tabs.ListContainer>
        <Tabs.Panel
          key={route.status}
          id={route.status}
          className="relative mt-0 flex min-h-0 flex-1 flex-col overflow-y-auto rounded-b-3xl px-2 pt-1 pb-2"
        >
          <QueueList status={route.status} selectedThreadId={route.threadId} />
        </Tabs.Panel>
      </Tabs>
    </section>
  );
}
