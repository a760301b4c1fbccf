import appConfig from '../../../app.json';
import type { Adapters } from '../adapters';
import { createNativeAppLifecycle } from './appLifecycle';
import { createNativeBilling } from './billing';
import { nativeCryptography } from './cryptography';
import { NativeDateTimePicker } from './DateTimePicker';
import { getNativeLocale } from './deviceLocale';
import { nativeHaptics } from './haptics';
import { nativeKeyValueStoreFactory } from './keyValueStoreFactory';
import { createNativeNotifications } from './notifications';
import { nativeSecureStore } from './secureStore';

export function createNativeAdapters(): Adapters {
  return {
    appLifecycle: createNativeAppLifecycle(),
    billing: createNativeBilling(),
    clock: { getNow: () => new Date() },
    cryptography: nativeCryptography,
    DateTimePicker: NativeDateTimePicker,
    haptics: nativeHaptics,
    keyValueStoreFactory: nativeKeyValueStoreFactory,
    locale: getNativeLocale(),
    notifications: createNativeNotifications({ androidPackage: appConfig.expo.android.package }),
    secureStore: nativeSecureStore,
  };
}
