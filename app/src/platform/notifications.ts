import type {
  DeliveredNotification,
  NotificationAction,
  NotificationRequest,
} from '@/domain/reminders/notificationRequest';

/** `undetermined`: the system will show its prompt. `denied`: only the system settings can allow it. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

export interface NotificationResponse extends DeliveredNotification {
  /** `open` is a press on the notification's body. */
  action: NotificationAction | 'open';
  /** Whether the press brought the app to the foreground. */
  opensApp: boolean;
}

export type NotificationResponseListener = (response: NotificationResponse) => Promise<void>;

/** Local notifications. Lists and responses include only requests made through `schedule`. */
export interface Notifications {
  /** Whether punctual delivery depends on Android's "Alarms & reminders" setting. */
  hasExactAlarmSetting: boolean;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
  schedule(request: NotificationRequest): Promise<void>;
  cancel(id: string): Promise<void>;
  listScheduled(): Promise<NotificationRequest[]>;
  listDelivered(): Promise<DeliveredNotification[]>;
  dismiss(id: string): Promise<void>;
  /** Also reports the response that launched the app. Returns the unsubscribe function. */
  addResponseListener(listener: NotificationResponseListener): () => void;
}
