import type { StorageContext } from './storageContext';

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

/** A time slicer that rejects once the store is erased, so that a task cannot outlive its data. */
export function createStoreTimeSlicer(context: StorageContext): () => Promise<void> {
  const store = context.getStore();
  const yieldIfDue = createTimeSlicer();
  return async function yieldToUi() {
    await yieldIfDue();
    if (context.getStore() !== store) throw new Error('The store was erased during the task');
  };
}
