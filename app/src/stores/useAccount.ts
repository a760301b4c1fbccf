import type { Account } from '@/domain/account/account';

import { useServices } from './useServices';
import { useSnapshot } from './useSnapshot';

/** Returns null when signed out. */
export function useAccount(): Account | null {
  return useSnapshot(useServices().database.account);
}
