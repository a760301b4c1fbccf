import type { AppLifecycle } from './appLifecycle';
import type { Billing } from './billing';
import type { Clock } from './clock';
import type { Cryptography } from './cryptography';
import type { DateTimePicker } from './dateTimePicker';
import type { DeviceLocale } from './deviceLocale';
import type { Haptics } from './haptics';
import type { KeyValueStoreFactory } from './keyValueStore';
import type { Notifications } from './notifications';
import type { SecureStore } from './secureStore';

/** Every device capability that the app uses. An entry point supplies the implementations. */
export interface Adapters {
  appLifecycle: AppLifecycle;
  billing: Billing;
  clock: Clock;
  cryptography: Cryptography;
  DateTimePicker: DateTimePicker;
  haptics: Haptics;
  keyValueStoreFactory: KeyValueStoreFactory;
  locale: DeviceLocale;
  notifications: Notifications;
  secureStore: SecureStore;
}
