import type { Clock } from '@/platform/clock';
import type { Uptime } from '@/platform/uptime';

export interface FakeUptime extends Uptime {
  /** Simulates elapsed time that `clock` does not show. */
  advance(milliseconds: number): void;
}

/** Setting `clock` forward counts as elapsed time, and setting it back does not. */
export function createFakeUptime(clock: Clock): FakeUptime {
  let previousTime = clock.getNow().getTime();
  let uptimeMilliseconds = 0;
  return {
    advance(milliseconds) {
      uptimeMilliseconds += milliseconds;
    },
    getMilliseconds() {
      const time = clock.getNow().getTime();
      uptimeMilliseconds += Math.max(0, time - previousTime);
      previousTime = time;
      return uptimeMilliseconds;
    },
  };
}
