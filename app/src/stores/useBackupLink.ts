import {
  getInterruption,
  isLinkActive,
  type BackupInterruption,
  type BackupLink,
} from '@/domain/backup/backupLink';

import { useAccount } from './useAccount';
import { useServices } from './useServices';
import { useSnapshot } from './useSnapshot';

interface BackupLinkState {
  /** Null unless this device syncs with the signed-in account's backup. */
  activeLink: BackupLink | null;
  interruption: BackupInterruption | null;
}

export function useBackupLink(): BackupLinkState {
  const account = useAccount();
  const link = useSnapshot(useServices().database.backupLink);
  const interruption = getInterruption(link, account);
  return { activeLink: !interruption && isLinkActive(link, account) ? link : null, interruption };
}
