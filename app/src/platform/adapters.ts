import type { AppLifecycle } from './appLifecycle';
import type { BackgroundCheck } from './backgroundCheck';
import type { Billing } from './billing';
import type { BundledFiles } from './bundledFiles';
import type { Cipher } from './cipher';
import type { Clock } from './clock';
import type { Cryptography } from './cryptography';
import type { DateTimePicker } from './dateTimePicker';
import type { DeviceLocale } from './deviceLocale';
import type { DeviceLock } from './deviceLock';
import type { FilePicker } from './filePicker';
import type { FileSharing } from './fileSharing';
import type { Haptics } from './haptics';
import type { HealthApp } from './healthApp';
import type { KeyValueStoreFactory } from './keyValueStore';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { Printing } from './printing';
import type { SecureStore } from './secureStore';
import type { Server } from './server';
import type { Speech } from './speech';
import type { UploadFiles } from './uploadFiles';

/** Every device capability that the app uses. An entry point supplies the implementations. */
export interface Adapters {
  appLifecycle: AppLifecycle;
  backgroundCheck: BackgroundCheck;
  billing: Billing;
  bundledFiles: BundledFiles;
  cipher: Cipher;
  clock: Clock;
  cryptography: Cryptography;
  DateTimePicker: DateTimePicker;
  deviceLock: DeviceLock;
  filePicker: FilePicker;
  fileSharing: FileSharing;
  haptics: Haptics;
  healthApp: HealthApp;
  keyValueStoreFactory: KeyValueStoreFactory;
  locale: DeviceLocale;
  network: Network;
  notifications: Notifications;
  printing: Printing;
  secureStore: SecureStore;
  server: Server;
  speech: Speech;
  uploadFiles: UploadFiles;
}
