import type { DeviceLock } from '@/platform/deviceLock';

import type { StringStorage } from './stringStorage';

export interface FakeDeviceLock extends DeviceLock {}

export function createFakeDeviceLock(_: { storage: StringStorage }): FakeDeviceLock {
  return {};
}
