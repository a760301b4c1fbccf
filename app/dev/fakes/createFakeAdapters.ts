import type { Adapters } from '@/platform/adapters';

import { createFakeAppLifecycle, type FakeAppLifecycle } from './fakeAppLifecycle';
import { createFakeBilling, type FakeBilling } from './fakeBilling';
import type { FakeClock } from './fakeClock';
import {
  createFakeKeyValueStoreFactory,
  type FakeKeyValueStoreFactory,
} from './fakeKeyValueStoreFactory';
import { createFakeNotifications, type FakeNotifications } from './fakeNotifications';
import { createFakeSecureStore, type FakeSecureStore } from './fakeSecureStore';
import type { StringStorage } from './stringStorage';

export interface FakeAdapters extends Adapters {
  appLifecycle: FakeAppLifecycle;
  billing: FakeBilling;
  clock: FakeClock;
  keyValueStoreFactory: FakeKeyValueStoreFactory;
  notifications: FakeNotifications;
  secureStore: FakeSecureStore;
  /** Holds everything that survives a restart of this fake device. */
  storage: StringStorage;
}

/** The adapters that differ between the preview and tests. */
type HostAdapters = Pick<
  FakeAdapters,
  'clock' | 'cryptography' | 'DateTimePicker' | 'locale' | 'storage'
>;

export function createFakeAdapters(host: HostAdapters): FakeAdapters {
  return {
    ...host,
    appLifecycle: createFakeAppLifecycle(),
    billing: createFakeBilling(host.storage),
    haptics: { playSuccess: () => undefined },
    keyValueStoreFactory: createFakeKeyValueStoreFactory(host.storage),
    notifications: createFakeNotifications(host),
    secureStore: createFakeSecureStore(host.storage),
  };
}
