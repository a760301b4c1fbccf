import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '@/stores/useServices';

/** Returns a function that sends `message` to the screen reader, unless the app is locked. */
export function useAnnounce(): (message: string) => void {
  const { status } = useServices().appLock;
  return useCallback(
    (message) => {
      if (status.getSnapshot() === 'unlocked') AccessibilityInfo.announceForAccessibility(message);
    },
    [status],
  );
}
