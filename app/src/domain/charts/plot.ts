import type { ChartPoint } from './timeSeries';
import type { ValueAxis } from './valueAxis';

/** The space around the plot area, in which a point on its edge still fits. gifted-charts fixes it above. */
export const PLOT_MARGIN = 10;

/** The fraction of its slot's width that a bar fills. */
const BAR_FILL_RATIO = 0.66;

/** The SVG text anchors of the dates at the start, middle and end of a plot. */
export const DATE_LABEL_ANCHORS = ['start', 'middle', 'end'] as const;

/** The plot area, without its margin. */
export interface Plot {
  width: number;
  height: number;
  axis: Pick<ValueAxis, 'minimum' | 'maximum'>;
}

/** Returns the distance of `value` above the bottom of the plot area. */
export function getPlotHeight({ axis, height }: Plot, value: number): number {
  return ((value - axis.minimum) / (axis.maximum - axis.minimum)) * height;
}

export function getBarWidth({ width }: Plot, barCount: number): number {
  return (width / barCount) * BAR_FILL_RATIO;
}

/** Returns the offset of a point from the top left corner of the plot's margin. */
export function getPlotOffset(
  plot: Plot,
  { position, value }: ChartPoint,
): { x: number; y: number } {
  return {
    x: PLOT_MARGIN + position * plot.width,
    y: PLOT_MARGIN + plot.height - getPlotHeight(plot, value),
  };
}
