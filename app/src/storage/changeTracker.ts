import { createStore } from 'zustand/vanilla';

import type { KeyValueStore } from '@/platform/keyValueStore';

/** Present while no synced record has changed since the last sync. */
const SYNCED_MARKER_KEY = 'recordsAreSynced';

/** Knows, across restarts, whether a synced record changed after the last sync. */
export interface ChangeTracker {
  /** Call before the write, so that an interruption cannot leave a change unmarked. */
  recordChange(): void;
  /** Increases with every change in this process. */
  getRevision(): number;
  hasPendingChanges(): boolean;
  /** Does nothing if a record changed after `revision`. */
  markSynced(revision: number): void;
  /** Calls `listener` when `hasPendingChanges` changes. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

export function createChangeTracker(getStore: () => KeyValueStore): ChangeTracker {
  const changeCounter = createStore<number>(() => 0);
  let currentRevision = 0;

  const hasPendingChanges = (): boolean => getStore().getString(SYNCED_MARKER_KEY) === undefined;
  const notifyListeners = (): void => changeCounter.setState((count) => count + 1);

  return {
    hasPendingChanges,
    getRevision: () => currentRevision,
    subscribe: changeCounter.subscribe,

    recordChange() {
      currentRevision += 1;
      if (hasPendingChanges()) return;
      getStore().remove(SYNCED_MARKER_KEY);
      notifyListeners();
    },

    markSynced(revision) {
      if (revision !== currentRevision || !hasPendingChanges()) return;
      getStore().set(SYNCED_MARKER_KEY, 'true');
      notifyListeners();
    },
  };
}
