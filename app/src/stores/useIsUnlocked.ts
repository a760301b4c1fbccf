import { useServices } from './useServices';
import { useSnapshot } from './useSnapshot';

/** Returns false while the app lock hides the record. */
export function useIsUnlocked(): boolean {
  return useSnapshot(useServices().appLock.status) === 'unlocked';
}
