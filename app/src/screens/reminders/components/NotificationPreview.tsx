import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HeroCard } from '@/components/HeroCard';
import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import { createDueContent } from '@/domain/reminders/notificationContent';
import { listReminders } from '@/domain/reminders/reminderQueries';
import { useNow } from '@/stores/clock';
import { useReminderRecords } from '@/stores/useReminderRecords';
import { useIsLargeText } from '@/theme/useIsLargeText';

/** The notification of the user's next reminder. Renders nothing without a reminder. */
export function NotificationPreview({ showsNames }: { showsNames: boolean }): ReactElement | null {
  const [reminder] = listReminders(useReminderRecords(), useNow());
  const isLargeText = useIsLargeText();
  if (!reminder) return null;

  const { title, body } = createDueContent([reminder.details], showsNames);
  return (
    <HeroCard>
      <Text variant="caption" className="text-center text-hero-muted">
        What your lock screen shows
      </Text>
      <View className="flex-row items-center gap-3 rounded-2xl bg-surface p-3">
        {!isLargeText && <Logo size={36} color="accent" />}
        <View className="flex-1">
          <Text variant="label">{title}</Text>
          <Text variant="caption">{body}</Text>
        </View>
      </View>
    </HeroCard>
  );
}
