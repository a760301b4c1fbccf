import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useIsUnlocked } from '@/stores/useIsUnlocked';
import { useServices } from '@/stores/useServices';
import { useSnapshot } from '@/stores/useSnapshot';

/** Marks replies as read for as long as the user can see the conversation. */
export function useMarkRepliesRead(): void {
  const { appLifecycle, appLock, chat, database } = useServices();
  const isFocused = useIsFocused();
  const isUnlocked = useIsUnlocked();
  const { syncedSequence } = useSnapshot(database.chatState);

  useEffect(() => {
    if (!isFocused || !isUnlocked) return;
    function markAllRead(): void {
      // The same foreground event can have just locked the app.
      if (appLock.status.getSnapshot() !== 'unlocked') return;
      try {
        chat.conversation.markAllRead();
      } catch (error) {
        console.warn('Marking replies as read failed', error);
      }
    }
    if (AppState.currentState !== 'background') markAllRead();
    return appLifecycle.addForegroundListener(markAllRead);
  }, [appLifecycle, appLock, chat, isFocused, isUnlocked, syncedSequence]);
}
