/** A long computation that a caller can interrupt. It yields its completed fraction, from 0 to 1. */
export type Steps<Result> = Generator<number, Result>;

const ITEMS_PER_STEP = 20;

export function runSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Maps the fractions of `steps` to the range from `start` to `end`. */
export function* scaleSteps<Result>(
  steps: Steps<Result>,
  start: number,
  end: number,
): Steps<Result> {
  let step = steps.next();
  for (; !step.done; step = steps.next()) yield start + step.value * (end - start);
  return step.value;
}

export function* forEachInSteps<Item>(items: Item[], visit: (item: Item) => void): Steps<void> {
  for (let index = 0; index < items.length; index += ITEMS_PER_STEP) {
    items.slice(index, index + ITEMS_PER_STEP).forEach((item) => visit(item));
    yield index / items.length;
  }
}

export function* findInSteps<Item>(
  items: Item[],
  isMatch: (item: Item) => boolean,
): Steps<Item | undefined> {
  for (let index = 0; index < items.length; index += ITEMS_PER_STEP) {
    const match = items.slice(index, index + ITEMS_PER_STEP).find(isMatch);
    if (match !== undefined) return match;
    yield index / items.length;
  }
  return undefined;
}
