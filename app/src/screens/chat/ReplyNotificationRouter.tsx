import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/stores/useServices';
import { useSnapshot } from '@/stores/useSnapshot';

/** Opens Chat after a press on the reply notification, including the press that launched the app. */
export function ReplyNotificationRouter(): null {
  const navigation = useNavigation();
  const { replyCheck } = useServices().chat;
  const wasOpened = useSnapshot(replyCheck.wasOpened);

  useEffect(() => {
    if (!wasOpened) return;
    replyCheck.acknowledgeOpen();
    navigation.navigate('Chat', undefined, { pop: true });
  }, [navigation, replyCheck, wasOpened]);

  return null;
}
