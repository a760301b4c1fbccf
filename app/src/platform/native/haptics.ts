import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { Haptics } from '../haptics';

export const nativeHaptics: Haptics = {
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
};
