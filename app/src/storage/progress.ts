const STEP_COUNT = 10;

export interface ProgressOptions {
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?(fraction: number): void;
}

/** Returns the options of two consecutive steps, each of which reports half of the whole. */
export function splitProgress({ onProgress }: ProgressOptions = {}): [
  ProgressOptions,
  ProgressOptions,
] {
  return [
    { onProgress: (fraction) => onProgress?.(fraction / 2) },
    { onProgress: (fraction) => onProgress?.((1 + fraction) / 2) },
  ];
}

/** Rounds down to a multiple of 10%, because a render costs more than a time slice of the task. */
export function toProgressPercentage(fraction: number): number {
  return Math.floor(fraction * STEP_COUNT) * (100 / STEP_COUNT);
}
