import appConfig from '../../../app.json';
import type { Adapters } from '../adapters';
import { createRemoteServer } from '../server';
import { createNativeAppLifecycle } from './appLifecycle';
import { nativeBackgroundCheck } from './backgroundCheck';
import { createNativeBilling } from './billing';
import { nativeCryptography } from './cryptography';
import { NativeDateTimePicker } from './DateTimePicker';
import { getNativeLocale } from './deviceLocale';
import { nativeFileSharing } from './fileSharing';
import { nativeHaptics } from './haptics';
import { nativeKeyValueStoreFactory } from './keyValueStoreFactory';
import { nativeNetwork } from './network';
import { createNativeNotifications } from './notifications';
import { nativeSecureStore } from './secureStore';

export function createNativeAdapters({ serverUrl }: { serverUrl: string }): Adapters {
  return {
    appLifecycle: createNativeAppLifecycle(),
    backgroundCheck: nativeBackgroundCheck,
    billing: createNativeBilling(),
    clock: { getNow: () => new Date() },
    cryptography: nativeCryptography,
    DateTimePicker: NativeDateTimePicker,
    fileSharing: nativeFileSharing,
    haptics: nativeHaptics,
    keyValueStoreFactory: nativeKeyValueStoreFactory,
    locale: getNativeLocale(),
    network: nativeNetwork,
    notifications: createNativeNotifications({ androidPackage: appConfig.expo.android.package }),
    secureStore: nativeSecureStore,
    server: createRemoteServer(serverUrl),
  };
}
