import { useSyncExternalStore, type ReactElement } from 'react';

import { toLocalDate, toLocalTime } from '@/domain/dates/localDate';
import {
  NOTIFICATION_ACTIONS,
  NOTIFICATION_CATEGORIES,
  type DeliveredNotification,
} from '@/domain/reminders/notificationRequest';
import type { NotificationPermission } from '@/platform/notifications';

import type { FakeNotifications } from '../../fakes/fakeNotifications';
import type { PreviewDevice } from '../previewDevice';
import { Checkbox } from './Checkbox';

const TRAY_ITEM_STYLE = {
  display: 'flex',
  flexWrap: 'wrap',
  gap: 6,
  width: '100%',
  padding: 12,
  border: '1px solid var(--separator)',
  borderRadius: 16,
} as const;

function TrayItem({
  notification: { request, deliveredAt },
  notifications,
}: {
  notification: DeliveredNotification;
  notifications: FakeNotifications;
}): ReactElement {
  const { id, title, body, categoryId } = request;
  return (
    <article aria-label={title} style={TRAY_ITEM_STYLE}>
      <h2>{title}</h2>
      <p>
        {body}
        <br />
        {toLocalDate(deliveredAt)} {toLocalTime(deliveredAt)}
      </p>
      {categoryId !== null &&
        NOTIFICATION_ACTIONS.map((action) => (
          <button key={action} onClick={() => void notifications.press(id, action)}>
            {NOTIFICATION_CATEGORIES[categoryId][action]}
          </button>
        ))}
      <button onClick={() => void notifications.press(id, 'open')}>Open</button>
      <button onClick={() => void notifications.dismiss(id)}>Dismiss</button>
    </article>
  );
}

export function NotificationControls({ device }: { device: PreviewDevice }): ReactElement {
  const { appLifecycle, notifications } = device.adapters;
  const { permission, promptAnswer, isSchedulingAvailable, pending, tray } = useSyncExternalStore(
    notifications.subscribe,
    notifications.getSnapshot,
  );

  /** On a phone, the user returns to the app from the system settings. */
  function changePermission(newPermission: NotificationPermission): void {
    notifications.setPermission(newPermission);
    appLifecycle.emitForeground();
  }

  return (
    <section aria-label="Notifications">
      <h2>Notifications</h2>
      <select
        aria-label="Notification permission"
        value={permission}
        onChange={({ target }) => changePermission(target.value as NotificationPermission)}
      >
        <option value="undetermined">Not asked yet</option>
        <option value="granted">Allowed</option>
        <option value="denied">Denied</option>
      </select>
      <Checkbox
        label="Refuse the prompt"
        isInitiallyChecked={promptAnswer === 'denied'}
        onChange={(isRefused) => notifications.setPromptAnswer(isRefused ? 'denied' : 'granted')}
      />
      <Checkbox
        label="Scheduling fails"
        isInitiallyChecked={!isSchedulingAvailable}
        onChange={(isFailing) => notifications.setSchedulingAvailable(!isFailing)}
      />
      <p>
        {pending.length} scheduled, {tray.length} in the tray
      </p>
      {tray.map((notification) => (
        <TrayItem
          key={notification.request.id}
          notification={notification}
          notifications={notifications}
        />
      ))}
    </section>
  );
}
