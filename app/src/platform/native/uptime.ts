import { requireNativeModule } from 'expo';

import type { Uptime } from '../uptime';

/** Uses modules/system-uptime, because `performance.now` stops while the device sleeps. */
export function createNativeUptime(): Uptime {
  return requireNativeModule<Uptime>('SystemUptime');
}
