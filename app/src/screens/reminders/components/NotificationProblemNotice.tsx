import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ComponentProps, ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import type { NotificationProblem } from '@/services/reminders/notification.service';
import { useServices } from '@/stores/useServices';
import { useSnapshot } from '@/stores/useSnapshot';

import { useOpenSystemSettings } from '../hooks/useOpenSystemSettings';

type ProblemContent = ComponentProps<typeof Notice> & { buttonLabel: string };

const PROBLEM_CONTENTS: Record<NotificationProblem, ProblemContent> = {
  permissionDenied: {
    icon: BellOff,
    title: 'Notifications are off',
    body: 'Sorrel can’t alert you until you allow notifications in your phone’s settings.',
    buttonLabel: 'Open settings',
  },
  permissionUndetermined: {
    icon: BellOff,
    title: 'Turn on notifications',
    body: 'Sorrel needs your permission to alert you when something is due.',
    buttonLabel: 'Allow notifications',
  },
  schedulingFailed: {
    tone: 'danger',
    title: 'Some alerts aren’t set',
    body: 'Your phone didn’t accept them, so they may not arrive. Your reminders are saved.',
    buttonLabel: 'Try again',
  },
  exactAlarmsUnconfirmed: {
    icon: AlarmClock,
    tone: 'blue',
    title: 'Get alerts on time',
    body: 'Android can delay alerts unless you allow “Alarms & reminders” for Sorrel.',
    buttonLabel: 'Open alarm settings',
  },
};

export function NotificationProblemNotice(): ReactElement | null {
  const { notifications } = useServices().reminders;
  const { problem } = useSnapshot(notifications.status);
  const { openNotificationSettings, openExactAlarmSettings } = useOpenSystemSettings();
  if (problem === null) return null;

  const handlersByProblem: Record<NotificationProblem, () => void> = {
    permissionDenied: openNotificationSettings,
    permissionUndetermined: notifications.requestPermission,
    schedulingFailed: notifications.rescheduleAll,
    exactAlarmsUnconfirmed: openExactAlarmSettings,
  };
  const { buttonLabel, ...notice } = PROBLEM_CONTENTS[problem];
  return (
    <Notice {...notice}>
      <Button label={buttonLabel} isCompact onPress={handlersByProblem[problem]} />
    </Notice>
  );
}
