import type { ChartData } from '@/domain/charts/chartData';
import type { Tone } from '@/theme/colors';

/** A chart as the app draws it. */
export interface ChartModel extends ChartData {
  tone: Tone;
}
