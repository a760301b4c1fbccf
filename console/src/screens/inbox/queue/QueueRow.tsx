import { cn } from '@heroui/react';
import type { QueueThread } from '@sorrel/api-client';
import { Clock, PencilLine, SendHorizontal } from 'lucide-react';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Badge } from '../../../components/Badge';
import { PatientAvatar } from '../../../components/PatientAvatar';
import { ThreadFlags } from '../../../components/ThreadFlags';
import { formatRoute } from '../../../domain/route';
import { formatTimeOrDay, formatWaitingTime, isLongWait } from '../../../domain/timeText';
import { useServices } from '../../../hooks/useServices';

interface QueueRowProps {
  thread: QueueThread;
  isSelected: boolean;
  now: Date;
}

export function QueueRow({ thread, isSelected, now }: QueueRowProps): ReactElement {
  const { account, replyStore } = useServices();
  const { id, status, patientName, waitingSince, unansweredCount } = thread;
  const hasDraft = useStore(replyStore, ({ drafts }) => Boolean(drafts[id]?.trim()));
  const hasUnsentReply = useStore(replyStore, ({ outbox }) =>
    outbox.some(({ threadId }) => threadId === id),
  );
  const assigneeText =
    thread.assigneeId === account.id ? 'You' : (thread.assigneeName ?? 'Unassigned');

  return (
    <li className="p-0.5 [contain-intrinsic-size:auto_72px] [content-visibility:auto]">
      <a
        href={formatRoute({ status, threadId: id })}
        aria-current={isSelected}
        className={cn(
          'flex gap-3 rounded-2xl p-2.5 outline-focus transition-colors focus-visible:outline-2',
          isSelected
            ? 'bg-accent/6 ring-1 ring-accent/50'
            : 'hover:bg-default/60 active:bg-default',
        )}
      >
        <PatientAvatar name={patientName} className="@max-3xs:hidden" />
        <div className="min-w-0 flex-1">
          <div className="flex items-center justify-between gap-x-2 @max-3xs:flex-wrap">
            <span className="truncate font-semibold">{patientName}</span>
            {waitingSince === null ? (
              <span className="shrink-0 text-sm text-muted">
                {formatTimeOrDay(thread.updatedAt, now)}
              </span>
            ) : (
              <span
                className={cn(
                  'flex shrink-0 items-center gap-1 text-sm',
                  isLongWait(waitingSince, now) ? 'font-bold text-warning' : 'text-muted',
                )}
              >
                <Clock className="size-3.5" role="img" aria-label="Waiting" />
                {formatWaitingTime(waitingSince, now)}
              </span>
            )}
          </div>
          <p className="truncate text-sm text-muted @max-3xs:whitespace-normal">
            {unansweredCount > 0 && `${unansweredCount} unanswered · `}
            {assigneeText}
          </p>
          <div className="mt-1.5 flex flex-wrap gap-1.5 empty:hidden">
            <ThreadFlags thread={thread} />
            {hasDraft && (
              <Badge tone="blue" icon={PencilLine}>
                Draft
              </Badge>
            )}
            {hasUnsentReply && (
              <Badge tone="warning" icon={SendHorizontal}>
                Unsent
              </Badge>
            )}
          </div>
        </div>
      </a>
    </li>
  );
}
