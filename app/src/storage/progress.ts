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
