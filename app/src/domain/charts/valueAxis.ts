import { removeFloatError } from '../numbers/precision';

const TARGET_INTERVAL_COUNT = 4;
const STEP_MULTIPLIERS = [1, 2, 5, 10];

export interface ValueAxis {
  minimum: number;
  maximum: number;
  /** Ascending, from `minimum` to `maximum`. */
  ticks: number[];
}

/**
 * Returns round ticks that enclose `values`, which must not be empty or negative. The axis spans at
 * least `minSpan`, so that a trivial change does not fill the chart.
 */
export function createValueAxis(values: number[], minSpan: number): ValueAxis {
  const lowestValue = Math.min(...values);
  const highestValue = Math.max(...values);
  const span = Math.max(highestValue - lowestValue, minSpan);
  const lowerLimit = Math.max((lowestValue + highestValue - span) / 2, 0);

  const unroundedStep = removeFloatError(span / TARGET_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(unroundedStep));
  const step =
    magnitude *
    (STEP_MULTIPLIERS.find((multiplier) => multiplier * magnitude >= unroundedStep) ?? 10);

  const firstIndex = Math.floor(removeFloatError(lowerLimit / step));
  const lastIndex = Math.ceil(removeFloatError((lowerLimit + span) / step));
  const ticks = Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) =>
    removeFloatError((firstIndex + index) * step),
  );
  return { minimum: ticks[0]!, maximum: ticks.at(-1)!, ticks };
}
