import { useState } from 'react';

import { toProgressPercentage } from '@/storage/progress';

export function useProgress(): { percentage: number; onProgress(fraction: number): void } {
  const [percentage, setPercentage] = useState(0);
  return { percentage, onProgress: (fraction) => setPercentage(toProgressPercentage(fraction)) };
}
