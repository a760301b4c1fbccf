/* eslint-disable @typescript-eslint/no-require-imports -- Each library looks up its native module on import, so only the current platform's may load. */
import { Platform } from 'react-native';

import type { HealthApp } from '../healthApp';

export function createNativeHealthApp(): HealthApp {
  return Platform.OS === 'ios'
    ? (require('./appleHealth') as { appleHealth: HealthApp }).appleHealth
    : (require('./healthConnect') as { healthConnect: HealthApp }).healthConnect;
}
