import { Button, cn } from '@heroui/react';
import type { QueueThread } from '@sorrel/api-client';
import { Archive, Flag } from 'lucide-react';
import { useEffect, useRef, type ReactElement } from 'react';

import { PatientAvatar } from '../../../components/PatientAvatar';
import { STATUS_LABELS } from '../../../domain/queue';
import { formatTimeOrDay, formatWaitingTime } from '../../../domain/timeText';
import { useNow } from '../../../hooks/useNow';
import { BackButton } from './BackButton';
import type { ThreadActions } from './useThreadActions';

const ACTION_BUTTON_CLASS = 'shrink-0 max-lg:w-11 max-lg:p-0';

interface ThreadHeaderProps {
  thread: QueueThread;
  actions: ThreadActions;
}

export function ThreadHeader({ thread, actions }: ThreadHeaderProps): ReactElement {
  const now = useNow();
  const headingRef = useRef<HTMLHeadingElement>(null);
  // Tells a screen reader which thread opened, and takes the focus off a hidden queue row.
  useEffect(() => headingRef.current?.focus(), []);

  return (
    <div className="flex items-center gap-2 p-3 md:p-4 @max-3xs:flex-wrap">
      <BackButton />
      <PatientAvatar name={thread.patientName} className="max-md:hidden" />
      <div className="ml-1 min-w-0 flex-1 @max-3xs:order-last @max-3xs:basis-full">
        <h2
          ref={headingRef}
          tabIndex={-1}
          className="leading-tight font-bold outline-none min-[380px]:text-lg md:text-xl"
        >
          {thread.patientName}
        </h2>
        <p className="text-sm text-muted">
          {thread.waitingSince === null
            ? `${STATUS_LABELS[thread.status]} · ${formatTimeOrDay(thread.updatedAt, now)}`
            : `Waiting ${formatWaitingTime(thread.waitingSince, now)}`}
        </p>
      </div>
      {thread.status !== 'closed' && (
        <>
          <Button
            variant={thread.isUrgent ? 'danger-soft' : 'tertiary'}
            className={ACTION_BUTTON_CLASS}
            onPress={actions.toggleUrgency}
          >
            <Flag className={cn(thread.isUrgent && 'fill-current')} />
            <span className="max-lg:sr-only">
              {thread.isUrgent ? 'Remove flag' : 'Flag urgent'}
            </span>
          </Button>
          <Button variant="tertiary" className={ACTION_BUTTON_CLASS} onPress={actions.requestClose}>
            <Archive />
            <span className="max-lg:sr-only">Close thread</span>
          </Button>
        </>
      )}
    </div>
  );
}
