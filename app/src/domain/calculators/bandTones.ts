import type { Score } from './calculation';

export type BandTone = 'success' | 'warning' | 'danger';

/** The severity color of each band, on screen and in print. */
export const BAND_TONES: Record<Score['band'], BandTone> = {
  low: 'success',
  indeterminate: 'warning',
  high: 'danger',
  underweight: 'warning',
  normal: 'success',
  overweight: 'warning',
  obese: 'danger',
};
