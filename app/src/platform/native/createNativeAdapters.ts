import appConfig from '../../../app.json';
import type { Adapters } from '../adapters';
import { createRemoteServer } from '../server';
import { createNativeAppLifecycle } from './appLifecycle';
import { nativeBackgroundCheck } from './backgroundCheck';
import { createNativeBilling } from './billing';
import { nativeBundledFiles } from './bundledFiles';
import { nativeCipher } from './cipher';
import { nativeCryptography } from './cryptography';
import { NativeDateTimePicker } from './DateTimePicker';
import { getNativeLocale } from './deviceLocale';
import { nativeDeviceLock } from './deviceLock';
import { nativeFilePicker } from './filePicker';
import { nativeFileSharing } from './fileSharing';
import { nativeHaptics } from './haptics';
import { createNativeHealthApp } from './healthApp';
import { nativeKeyValueStoreFactory } from './keyValueStoreFactory';
import { nativeNetwork } from './network';
import { createNativeNotifications } from './notifications';
import { nativePrinting } from './printing';
import { nativeSecureStore } from './secureStore';
import { nativeSpeech } from './speech';
import { nativeUploadFiles } from './uploadFiles';
import { createNativeUptime } from './uptime';

export function createNativeAdapters({ serverUrl }: { serverUrl: string }): Adapters {
  return {
    appLifecycle: createNativeAppLifecycle(),
    backgroundCheck: nativeBackgroundCheck,
    billing: createNativeBilling(),
    bundledFiles: nativeBundledFiles,
    cipher: nativeCipher,
    clock: { getNow: () => new Date() },
    cryptography: nativeCryptography,
    DateTimePicker: NativeDateTimePicker,
    deviceLock: nativeDeviceLock,
    filePicker: nativeFilePicker,
    fileSharing: nativeFileSharing,
    haptics: nativeHaptics,
    healthApp: createNativeHealthApp(),
    keyValueStoreFactory: nativeKeyValueStoreFactory,
    locale: getNativeLocale(),
    network: nativeNetwork,
    notifications: createNativeNotifications({ androidPackage: appConfig.expo.android.package }),
    printing: nativePrinting,
    secureStore: nativeSecureStore,
    server: createRemoteServer(serverUrl),
    speech: nativeSpeech,
    uploadFiles: nativeUploadFiles,
    uptime: createNativeUptime(),
  };
}
