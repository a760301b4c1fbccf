import type { ComponentType } from 'react';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { App } from '@/App';
import { createServices } from '@/services/createServices';

import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { createFakeClock } from '../fakes/fakeClock';
import { browserCryptography, getBrowserLocale } from './browserAdapters';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { createBrowserStorage } from './browserStorage';
import { FONT_SCALE_KEY } from './previewDevice';
import { installReactNativePolyfills } from './reactNativePolyfills';

const NOTIFICATION_POLL_MILLISECONDS = 1000;
const PHONE_INSETS = { top: 40, right: 0, bottom: 20, left: 0 };

/** Runs the app on fakes. The `device` query parameter selects which device's storage it uses. */
export function createDeviceRoot(): ComponentType {
  const storage = createBrowserStorage(new URLSearchParams(location.search).get('device') ?? 'A');
  installReactNativePolyfills({ fontScale: Number(storage.get(FONT_SCALE_KEY) ?? 1) });

  const adapters = createFakeAdapters({
    storage,
    clock: createFakeClock(storage),
    cryptography: browserCryptography,
    DateTimePicker: BrowserDateTimePicker,
    locale: getBrowserLocale(),
  });
  const services = createServices(adapters);
  setInterval(() => adapters.notifications.deliverDue(), NOTIFICATION_POLL_MILLISECONDS);

  window.previewDevice = {
    adapters,
    services,
    setTime(now) {
      adapters.clock.setNow(now);
      adapters.notifications.deliverDue();
      adapters.appLifecycle.emitForeground();
    },
    restart: () => location.reload(),
  };

  const frame = { x: 0, y: 0, width: window.innerWidth, height: window.innerHeight };
  return function DeviceRoot() {
    return (
      <SafeAreaFrameContext value={frame}>
        <SafeAreaInsetsContext value={PHONE_INSETS}>
          <App services={services} />
        </SafeAreaInsetsContext>
      </SafeAreaFrameContext>
    );
  };
}
