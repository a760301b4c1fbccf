/** Half a frame at 60 Hz. */
const TIME_SLICE_MS = 8;

/** Returns a function to await between the steps of a long task. It yields once per time slice. */
export function createTimeSlicer(): () => Promise<void> {
  let sliceStartTime = performance.now();
  return async function yieldIfDue() {
    if (performance.now() - sliceStartTime < TIME_SLICE_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStartTime = performance.now();
  };
}
