const SIGNIFICANT_DIGIT_COUNT = 12;

/**
 * Rounds away binary floating-point error, so that a value that is exactly on a threshold in
 * decimal arithmetic compares equal to it. Apply it before every comparison with a threshold.
 */
export function removeFloatError(value: number): number {
  return Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));
}

/** Rounds half up in decimal arithmetic: 1.005 becomes 1.01, where `toFixed` gives 1.00. */
export function roundToDecimals(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  return Math.round(removeFloatError(value * scale)) / scale;
}

export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}
