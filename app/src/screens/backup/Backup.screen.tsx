import type { ReactElement } from 'react';

import { hasActiveSession } from '@/domain/account/account';
import { useAccount } from '@/stores/useAccount';
import { useBackupLink } from '@/stores/useBackupLink';

import { ActiveBackup } from './components/ActiveBackup';
import { ArchiveLookup } from './components/ArchiveLookup';
import {
  BACKUP_TITLE,
  ExistingBackup,
  NoBackup,
  SignedOutBackup,
} from './components/InactiveBackup';

export function BackupScreen(): ReactElement {
  const account = useAccount();
  const { activeLink } = useBackupLink();

  if (!hasActiveSession(account)) return <SignedOutBackup />;
  if (activeLink) return <ActiveBackup link={activeLink} />;
  return (
    <ArchiveLookup title={BACKUP_TITLE}>
      {(archive) => (archive ? <ExistingBackup archive={archive} /> : <NoBackup />)}
    </ArchiveLookup>
  );
}
