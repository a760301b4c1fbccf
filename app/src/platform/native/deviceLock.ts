import type { DeviceLock } from '../deviceLock';

export function createNativeDeviceLock(): DeviceLock {
  return {};
}
