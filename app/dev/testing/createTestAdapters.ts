import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { createElement } from 'react';

import type { Server } from '@/platform/server';

import { createFakeAdapters, type FakeAdapters } from '../fakes/createFakeAdapters';
import { createFakeServer } from '../fakes/fakeServer';
import type { StringStorage } from '../fakes/stringStorage';
import { testCipher } from './testCipher';

export const DEFAULT_TEST_TIME = '2027-01-15T09:00';

export interface TestAdapterOptions {
  /** A local date and time, such as "2027-01-15T09:00". The clock stays there until `setNow`. */
  now?: string;
  /** Pass the storage of earlier adapters to simulate a restart. */
  storage?: StringStorage;
  /** Pass a fake server to control it, or to share it between devices. */
  server?: Server;
}

export function createTestAdapters({
  now = DEFAULT_TEST_TIME,
  storage = new Map<string, string>(),
  server = createFakeServer({ getNow: () => new Date(now) }),
}: TestAdapterOptions = {}): FakeAdapters {
  let currentTime = new Date(now).getTime();
  return createFakeAdapters({
    server,
    storage,
    cipher: testCipher,
    clock: {
      getNow: () => new Date(currentTime),
      setNow(value) {
        currentTime = value.getTime();
      },
    },
    cryptography: {
      getRandomBytes: (byteCount) => randomBytes(byteCount),
      createUuid: () => randomUUID(),
      hashSha256: async (text) => createHash('sha256').update(text).digest('hex'),
    },
    // Tests read this host element's props and call its `onConfirm`.
    DateTimePicker: (props) =>
      createElement('DateTimePicker', { ...props, testID: 'date-time-picker' }),
    locale: {
      languageTag: 'en-GB',
      firstWeekday: 1,
      uses24HourClock: true,
      usesImperialUnits: false,
    },
  });
}
