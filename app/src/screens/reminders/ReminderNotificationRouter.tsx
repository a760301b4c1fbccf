import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/stores/useServices';
import { useSnapshot } from '@/stores/useSnapshot';

/** Shows the Reminders tab after a press on a notification has opened the app. */
export function ReminderNotificationRouter(): null {
  const navigation = useNavigation();
  const { responses } = useServices().reminders;
  const wasOpened = useSnapshot(responses.wasOpened);

  useEffect(() => {
    if (!wasOpened) return;
    responses.acknowledgeOpen();
    navigation.navigate('Tabs', { screen: 'Reminders' }, { pop: true });
  }, [navigation, responses, wasOpened]);

  return null;
}
