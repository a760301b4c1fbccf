import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useRunWrite } from '@/components/feedback/useRunWrite';
import { useShowToast } from '@/components/feedback/useShowToast';
import { Footnote } from '@/components/Footnote';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SwitchRow } from '@/components/SwitchRow';
import { addDays, toLocalDate } from '@/domain/dates/localDate';
import { useToday } from '@/stores/clock';
import { useServices } from '@/stores/useServices';
import { useSnapshot } from '@/stores/useSnapshot';

import { NotificationPreview } from './components/NotificationPreview';
import { useOpenSystemSettings } from './hooks/useOpenSystemSettings';

/** The expiry note is shown only if the plan expires within this number of days. */
const EXPIRY_NOTE_DAY_COUNT = 90;

export function NotificationSettingsScreen(): ReactElement {
  const { database, dateFormatter, reminders } = useServices();
  const { notifications } = reminders;
  const { permission, expiresAt } = useSnapshot(notifications.status);
  const { showsNames } = useSnapshot(database.reminderSettings);
  const { openNotificationSettings, openExactAlarmSettings } = useOpenSystemSettings();
  const runWrite = useRunWrite();
  const showToast = useShowToast();
  const today = useToday();
  const expiryDate = expiresAt && toLocalDate(expiresAt);
  const isAllowed = permission === 'granted';
  const canPrompt = permission === 'undetermined';

  async function sendTestNotification(): Promise<void> {
    try {
      const isSent = await notifications.sendTestNotification();
      showToast(isSent ? 'Test sent' : 'Not sent. Allow notifications first.');
    } catch (error) {
      console.warn('Sending the test notification failed', error);
      showToast('Not sent. Restart your phone and try again.');
    }
  }

  return (
    <Screen header={<Header title="Notifications" />}>
      <NotificationPreview showsNames={showsNames} />
      <ListGroup>
        <SwitchRow
          icon={Eye}
          tone="violet"
          title="Show names"
          description="Anyone who sees your phone could read them"
          isOn={showsNames}
          onChange={(isOn) => runWrite(() => notifications.setShowsNames(isOn))}
        />
        <ListRow
          icon={isAllowed ? Bell : BellOff}
          tone={isAllowed ? 'success' : 'warning'}
          title={isAllowed ? 'Notifications are on' : 'Notifications are off'}
          description={canPrompt ? 'Tap to allow them' : 'Change this in your phone’s settings'}
          onPress={canPrompt ? notifications.requestPermission : openNotificationSettings}
        />
        {notifications.hasExactAlarmSetting && (
          <ListRow
            icon={AlarmClock}
            tone="blue"
            title="Alarms & reminders"
            description="Allow this so that alerts arrive on time"
            onPress={openExactAlarmSettings}
          />
        )}
      </ListGroup>
      <Button
        label="Send a test notification"
        icon={BellRing}
        variant="secondary"
        onPress={sendTestNotification}
      />
      {expiryDate !== null && expiryDate <= addDays(today, EXPIRY_NOTE_DAY_COUNT) && (
        <Footnote>
          {`Open Sorrel by ${dateFormatter.formatDate(expiryDate)} so that it can set your later alerts. It will remind you.`}
        </Footnote>
      )}
      <Footnote>
        Alerts come from this phone and work offline. Do Not Disturb and battery saving can silence
        or delay them.
      </Footnote>
    </Screen>
  );
}
