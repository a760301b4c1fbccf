import { useEffect, useRef } from 'react';

import { useAnnounce } from '@/components/feedback/useAnnounce';
import type { TimelineItem } from '@/domain/chat/timeline';

/** Tells a screen reader about a new reply and a failed message. `items` must be newest first. */
export function useAnnounceChanges(items: readonly TimelineItem[]): void {
  const lastSentItem = items.find(({ state }) => state === 'sent');
  const lastSentKey = lastSentItem?.key;
  const clinicianName = lastSentItem?.clinicianName;
  const failedCount = items.filter(({ state }) => state === 'failed').length;
  const previousRef = useRef({ lastSentKey, failedCount });

  const announce = useAnnounce();
  useEffect(() => {
    const previous = previousRef.current;
    previousRef.current = { lastSentKey, failedCount };
    // Without a previous message, the change is the first page of the history.
    const hasNewMessage =
      previous.lastSentKey !== undefined && lastSentKey !== previous.lastSentKey;
    if (hasNewMessage && clinicianName) {
      announce(`New reply from ${clinicianName}`);
    }
    if (failedCount > previous.failedCount) {
      announce('Your message wasn’t sent');
    }
  }, [announce, clinicianName, failedCount, lastSentKey]);
}
