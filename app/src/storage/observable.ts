import { createStore } from 'zustand/vanilla';

/** The contract of React's `useSyncExternalStore`. */
export interface Observable<Snapshot> {
  /** Returns the same object until the data changes. */
  getSnapshot(): Snapshot;
  /** Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

/**
 * Makes an object of read functions observable. Each `notifyChange` publishes a copy of `reader`,
 * so results memoized on the snapshot's identity are recomputed.
 */
export function createObservableReader<Reader extends object>(
  reader: Reader,
): Observable<Reader> & { notifyChange(): void } {
  const store = createStore<Reader>(() => reader);
  return {
    getSnapshot: store.getState,
    subscribe: store.subscribe,
    notifyChange: () => store.setState({ ...reader }, true),
  };
}
