import type { Clock } from '@/platform/clock';

import type { StringStorage } from './stringStorage';

const OFFSET_KEY = 'clockOffsetMilliseconds';

export interface FakeClock extends Clock {
  /** The clock continues to run from `now`, at the rate of `Date.now`. */
  setNow(now: Date): void;
}

export function createFakeClock(storage: StringStorage): FakeClock {
  return {
    getNow: () => new Date(Date.now() + Number(storage.get(OFFSET_KEY) ?? 0)),
    setNow: (now) => storage.set(OFFSET_KEY, String(now.getTime() - Date.now())),
  };
}
