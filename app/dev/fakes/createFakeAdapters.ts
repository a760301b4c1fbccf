import type { Adapters } from '@/platform/adapters';
import type { SharedFile } from '@/platform/fileSharing';

import { createFakeAppLifecycle, type FakeAppLifecycle } from './fakeAppLifecycle';
import { createFakeBackgroundCheck, type FakeBackgroundCheck } from './fakeBackgroundCheck';
import { createFakeBilling, type FakeBilling } from './fakeBilling';
import { createFakeBundledFiles, type FakeBundledFiles } from './fakeBundledFiles';
import type { FakeClock } from './fakeClock';
import { createFakeDeviceLock, type FakeDeviceLock } from './fakeDeviceLock';
import { createFakeFilePicker, type FakeFilePicker } from './fakeFilePicker';
import { createFakeFileSharing, type FakeFileSharing } from './fakeFileSharing';
import { createFakeHealthApp, type FakeHealthApp } from './fakeHealthApp';
import {
  createFakeKeyValueStoreFactory,
  type FakeKeyValueStoreFactory,
} from './fakeKeyValueStoreFactory';
import { createFakeNetwork, routeThroughNetwork, type FakeNetwork } from './fakeNetwork';
import { createFakeNotifications, type FakeNotifications } from './fakeNotifications';
import { createFakePrinting, type FakePrinting } from './fakePrinting';
import { createFakeSecureStore, type FakeSecureStore } from './fakeSecureStore';
import { createFakeSpeech, type FakeSpeech } from './fakeSpeech';
import { fakeUploadFiles } from './fakeUploadFiles';
import { createFakeUptime, type FakeUptime } from './fakeUptime';
import type { StringStorage } from './stringStorage';

export interface FakeAdapters extends Adapters {
  appLifecycle: FakeAppLifecycle;
  backgroundCheck: FakeBackgroundCheck;
  billing: FakeBilling;
  bundledFiles: FakeBundledFiles;
  clock: FakeClock;
  deviceLock: FakeDeviceLock;
  filePicker: FakeFilePicker;
  fileSharing: FakeFileSharing;
  healthApp: FakeHealthApp;
  keyValueStoreFactory: FakeKeyValueStoreFactory;
  network: FakeNetwork;
  notifications: FakeNotifications;
  printing: FakePrinting;
  secureStore: FakeSecureStore;
  speech: FakeSpeech;
  /** Holds everything that survives a restart of this fake device. */
  storage: StringStorage;
  uptime: FakeUptime;
}

/** The adapters that differ between the preview and tests. */
type HostAdapters = Pick<
  FakeAdapters,
  'cipher' | 'clock' | 'cryptography' | 'DateTimePicker' | 'locale' | 'server' | 'storage'
> &
  Partial<Pick<FakeAdapters, 'bundledFiles' | 'filePicker' | 'printing' | 'speech'>> & {
    onShareFile?(file: SharedFile): void;
  };

export function createFakeAdapters({ onShareFile, ...host }: HostAdapters): FakeAdapters {
  const network = createFakeNetwork(host.storage);
  return {
    bundledFiles: createFakeBundledFiles(),
    filePicker: createFakeFilePicker(),
    printing: createFakePrinting(),
    speech: createFakeSpeech(),
    ...host,
    appLifecycle: createFakeAppLifecycle(),
    backgroundCheck: createFakeBackgroundCheck(),
    billing: createFakeBilling(host.storage),
    deviceLock: createFakeDeviceLock(host),
    fileSharing: createFakeFileSharing(onShareFile),
    haptics: { playSuccess: () => undefined },
    healthApp: createFakeHealthApp(host),
    keyValueStoreFactory: createFakeKeyValueStoreFactory(host.storage),
    network,
    notifications: createFakeNotifications(host),
    secureStore: createFakeSecureStore(host.storage),
    server: routeThroughNetwork(host.server, network),
    uploadFiles: fakeUploadFiles,
    uptime: createFakeUptime(host.clock),
  };
}
