import { differenceInSeconds } from 'date-fns';
import { useState } from 'react';

import { useNow } from '../../hooks/useNow';

interface Countdown {
  remainingSeconds: number;
  restartCountdown(): void;
}

export function useCountdown(durationSeconds: number): Countdown {
  const now = useNow(1_000);
  const [startedAt, setStartedAt] = useState(now);
  return {
    remainingSeconds: Math.max(0, durationSeconds - differenceInSeconds(now, startedAt)),
    restartCountdown: () => setStartedAt(new Date()),
  };
}
