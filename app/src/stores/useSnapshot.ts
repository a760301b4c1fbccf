import { useSyncExternalStore } from 'react';

import type { Observable } from '@/storage/observable';

/**
 * Subscribes to a collection or a local value. The snapshot changes identity on each write.
 *
 * @example
 * const actionLogs = useSnapshot(database.actionLogs);
 * const logs = useMemo(() => actionLogs.listRange(range), [actionLogs, range]);
 */
export function useSnapshot<Snapshot>(observable: Observable<Snapshot>): Snapshot {
  return useSyncExternalStore(observable.subscribe, observable.getSnapshot);
}
