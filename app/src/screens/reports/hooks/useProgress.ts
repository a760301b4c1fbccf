import { useState } from 'react';

/** Rounds to whole percentages, so that a task with thousands of steps renders at most 100 times. */
export function useProgress(): { percentage: number; onProgress(fraction: number): void } {
  const [percentage, setPercentage] = useState(0);
  return { percentage, onProgress: (fraction) => setPercentage(Math.floor(fraction * 100)) };
}
