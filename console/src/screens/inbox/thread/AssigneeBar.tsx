import { Button, cn } from '@heroui/react';
import type { QueueThread } from '@sorrel/api-client';
import { ArrowRight, UserRound } from 'lucide-react';
import type { ReactElement } from 'react';

import { ThreadFlags } from '../../../components/ThreadFlags';
import { TONE_CLASSES } from '../../../components/tones';
import { useNextThread } from '../../../hooks/useQueue';
import { useServices } from '../../../hooks/useServices';
import { openThreadOnPress } from '../openThread';
import type { ThreadActions } from './useThreadActions';

interface Assignment {
  text: string;
  buttonLabel: string;
  className: string;
}

function describeAssignment(thread: QueueThread, accountId: string): Assignment {
  if (thread.assigneeId === null) {
    return { text: 'Unassigned', buttonLabel: 'Assign to me', className: TONE_CLASSES.neutral };
  }
  if (thread.assigneeId === accountId) {
    return { text: 'Assigned to you', buttonLabel: 'Release', className: TONE_CLASSES.neutral };
  }
  return {
    text: `Assigned to ${thread.assigneeName}`,
    buttonLabel: 'Take over',
    className: TONE_CLASSES.warning,
  };
}

interface AssigneeBarProps {
  thread: QueueThread;
  actions: ThreadActions;
}

export function AssigneeBar({ thread, actions }: AssigneeBarProps): ReactElement {
  const { text, buttonLabel, className } = describeAssignment(thread, useServices().account.id);
  const nextThread = useNextThread();
  return (
    <div className="flex flex-wrap items-center gap-x-3 gap-y-2 px-3 pb-3 md:px-4">
      <div
        className={cn(
          'flex min-w-0 items-center gap-2 rounded-3xl pl-3.5 max-md:grow @max-3xs:flex-wrap @max-3xs:justify-end @max-3xs:gap-y-0',
          className,
        )}
      >
        <UserRound className="size-4 shrink-0" aria-hidden />
        <p
          role="status"
          className="min-w-0 flex-1 py-1 @max-3xs:basis-4/5 text-sm font-medium wrap-anywhere"
        >
          {text}
        </p>
        <Button
          variant="ghost"
          className="shrink-0 text-foreground md:min-h-9"
          onPress={actions.toggleAssignment}
        >
          {buttonLabel}
        </Button>
      </div>
      <div className="flex flex-wrap gap-1.5 empty:hidden">
        <ThreadFlags thread={thread} />
      </div>
      {nextThread && (
        <Button
          variant="ghost"
          className="ml-auto min-h-9 text-accent max-md:hidden"
          onPress={(event) => openThreadOnPress(nextThread.id, event)}
        >
          Next thread
          <ArrowRight />
        </Button>
      )}
    </div>
  );
}
