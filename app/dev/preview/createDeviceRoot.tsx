import './device.css';

import type { ComponentType } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { App } from '@/App';
import { resolveServerUrl } from '@/domain/account/serverUrl';
import { createRemoteServer } from '@/platform/server';
import { createServices } from '@/services/createServices';

import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { createFakeClock } from '../fakes/fakeClock';
import { browserCryptography, getBrowserLocale } from './browserAdapters';
import { createBrowserBundledFiles } from './browserBundledFiles';
import { browserCipher } from './browserCipher';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { createBrowserFilePicker } from './browserFilePicker';
import { createBrowserPrinting } from './browserPrinting';
import { createBrowserSpeech } from './browserSpeech';
import { createBrowserStorage } from './browserStorage';
import { downloadFile } from './downloadFile';
import { applyFontScale } from './fontScale';
import { FONT_SCALE_KEY } from './previewDevice';
import { installReactNativePolyfills } from './reactNativePolyfills';

const NOTIFICATION_POLL_MILLISECONDS = 1000;
const PHONE_INSETS = { top: 40, right: 0, bottom: 20, left: 0 };

/**
 * Runs the app on fakes and a real server. The `device` query parameter selects which device's
 * storage it uses, and `apiUrl` which server.
 */
export function createDeviceRoot(): ComponentType {
  const query = new URLSearchParams(location.search);
  const serverUrl = resolveServerUrl(query.get('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL);
  const storage = createBrowserStorage(query.get('device') ?? 'A');
  installReactNativePolyfills();
  applyFontScale(Number(storage.get(FONT_SCALE_KEY) ?? 1));

  const adapters = createFakeAdapters({
    storage,
    cipher: browserCipher,
    clock: createFakeClock(storage),
    cryptography: browserCryptography,
    DateTimePicker: BrowserDateTimePicker,
    bundledFiles: createBrowserBundledFiles(),
    filePicker: createBrowserFilePicker(),
    printing: createBrowserPrinting(),
    speech: createBrowserSpeech(),
    locale: getBrowserLocale(),
    onShareFile: downloadFile,
    server: createRemoteServer(serverUrl),
  });
  const services = createServices(adapters);
  setInterval(() => adapters.notifications.deliverDue(), NOTIFICATION_POLL_MILLISECONDS);
  for (const eventName of ['online', 'offline']) {
    window.addEventListener(eventName, () => adapters.network.setOnline(navigator.onLine));
  }

  window.previewDevice = {
    adapters,
    services,
    setTime(now) {
      adapters.clock.setNow(now);
      adapters.notifications.deliverDue();
      adapters.appLifecycle.emitForeground();
    },
    setOffline: (isOffline) => adapters.network.setOnline(!isOffline),
    setFontScale(fontScale) {
      storage.set(FONT_SCALE_KEY, String(fontScale));
      applyFontScale(fontScale);
    },
    runBackgroundCheck: services.runBackgroundCheck,
    restart: () => location.reload(),
  };

  const app = <App services={services} />;
  return function DeviceRoot() {
    const { width, height } = useWindowDimensions();
    return (
      <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
        <SafeAreaInsetsContext value={PHONE_INSETS}>{app}</SafeAreaInsetsContext>
      </SafeAreaFrameContext>
    );
  };
}
