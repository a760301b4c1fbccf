import type { QueueThread } from '@sorrel/api-client';
import { Flag, Sparkles } from 'lucide-react';
import type { ReactElement } from 'react';

import { Badge } from './Badge';

export function ThreadFlags({ thread }: { thread: QueueThread }): ReactElement {
  return (
    <>
      {thread.isUrgent && (
        <Badge tone="danger" icon={Flag}>
          Urgent
        </Badge>
      )}
      {thread.isPriority && (
        <Badge tone="violet" icon={Sparkles}>
          Priority
        </Badge>
      )}
    </>
  );
}
