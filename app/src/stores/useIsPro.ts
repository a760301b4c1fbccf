import { useServices } from './useServices';
import { useSnapshot } from './useSnapshot';

export function useIsPro(): boolean {
  return useSnapshot(useServices().database.proOwnership) === 'owned';
}
