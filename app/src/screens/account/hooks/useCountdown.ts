import { useEffect, useState } from 'react';

import { useServices } from '@/stores/useServices';

const TICK_MILLISECONDS = 1000;

interface Countdown {
  remainingSeconds: number;
  restart(seconds: number): void;
}

/** Reads the clock on each tick, because timers pause while the user is in their mail app. */
export function useCountdown(initialSeconds: number): Countdown {
  const { clock } = useServices();
  const [endTime, setEndTime] = useState(() => clock.getNow().getTime() + initialSeconds * 1000);
  const [remainingSeconds, setRemainingSeconds] = useState(initialSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => {
      setRemainingSeconds(Math.max(0, Math.round((endTime - clock.getNow().getTime()) / 1000)));
    }, TICK_MILLISECONDS);
    return () => clearInterval(timer);
  }, [clock, endTime, isRunning]);

  return {
    remainingSeconds,
    restart(seconds) {
      setEndTime(clock.getNow().getTime() + seconds * 1000);
      setRemainingSeconds(seconds);
    },
  };
}
