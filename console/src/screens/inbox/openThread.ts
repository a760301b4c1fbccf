import type { PressEvent } from '@heroui/react';

import { updateRoute } from '../../hooks/useRoute';
import { focusStore } from '../../stores/focusStore';

/** Shows the open queue and the thread with `threadId`, or no thread if it is null. */
export function openThread(threadId: string | null, { shouldFocusReply = false } = {}): void {
  focusStore.setState({ threadId: shouldFocusReply ? threadId : null });
  updateRoute({ status: 'open', threadId });
}

/** Only a mouse press focuses the reply field: after a touch, the keyboard would cover the thread. */
export function openThreadOnPress(threadId: string | null, { pointerType }: PressEvent): void {
  openThread(threadId, { shouldFocusReply: pointerType === 'mouse' });
}
