import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/stores/useServices';
import { useSnapshot } from '@/stores/useSnapshot';

/** Marks replies as read for as long as the user can see the conversation. */
export function useMarkRepliesRead(): void {
  const { appLifecycle, chat, database } = useServices();
  const isFocused = useIsFocused();
  const { syncedSequence } = useSnapshot(database.chatState);

  useEffect(() => {
    if (!isFocused) return;
    function markAllRead(): void {
      try {
        chat.conversation.markAllRead();
      } catch (error) {
        console.warn('Marking replies as read failed', error);
      }
    }
    if (AppState.currentState !== 'background') markAllRead();
    return appLifecycle.addForegroundListener(markAllRead);
  }, [appLifecycle, chat, isFocused, syncedSequence]);
}
