import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import AtSign from 'lucide-react-native/icons/at-sign';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Footnote } from '@/components/Footnote';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { BACKUP_PROBLEM_TEXTS } from '@/domain/backup/backupFailure';
import type { ArchiveInfo } from '@/domain/backup/backupLink';
import { useAccount } from '@/stores/useAccount';
import { useBackupLink } from '@/stores/useBackupLink';
import { useIsPro } from '@/stores/useIsPro';
import { useServices } from '@/stores/useServices';

import { useDeleteBackup } from '../hooks/useDeleteBackup';
import { BackupIntroduction } from './BackupIntroduction';
import { FoundBackupCard } from './FoundBackupCard';

export const BACKUP_TITLE = 'Backup and sync';

function InterruptionNotice(): ReactElement | null {
  const { backup } = useServices();
  const { interruption } = useBackupLink();
  const turnOff = useMutation({ mutationFn: backup.turnOff });
  if (!interruption) return null;
  return (
    <Notice {...BACKUP_PROBLEM_TEXTS[interruption]}>
      <Button isCompact variant="secondary" label="Leave backup off" onPress={turnOff.mutate} />
    </Notice>
  );
}

function SeeProButton(): ReactElement {
  const navigation = useNavigation();
  return <Button icon={Lock} label="See Sorrel Pro" onPress={() => navigation.navigate('Pro')} />;
}

export function SignedOutBackup(): ReactElement {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const signIn = (): void => navigation.navigate('SignIn');
  const footer = isPro ? (
    <Button label="Sign in to continue" onPress={signIn} />
  ) : (
    <>
      <SeeProButton />
      <Button isCompact variant="text" label="Sign in to restore" onPress={signIn} />
    </>
  );
  return (
    <Screen header={<Header title={BACKUP_TITLE} />} footer={footer}>
      <InterruptionNotice />
      <BackupIntroduction />
    </Screen>
  );
}

export function NoBackup(): ReactElement {
  const navigation = useNavigation();
  const account = useAccount();
  const footer = useIsPro() ? (
    <Button
      label="Set up backup"
      onPress={() => navigation.navigate('BackupPassphrase', { mode: 'create' })}
    />
  ) : (
    <SeeProButton />
  );
  return (
    <Screen header={<Header title={BACKUP_TITLE} />} footer={footer}>
      <InterruptionNotice />
      <BackupIntroduction />
      <Footnote>{`There is no backup for ${account?.email}.`}</Footnote>
    </Screen>
  );
}

/** The account has a backup that this device holds no key for. */
export function ExistingBackup({ archive }: { archive: ArchiveInfo }): ReactElement {
  const navigation = useNavigation();
  const account = useAccount();
  const deleteBackup = useDeleteBackup();
  return (
    <Screen
      header={<Header title={BACKUP_TITLE} />}
      footer={
        <Button
          label="Restore backup"
          onPress={() => navigation.navigate('RestoreBackup', { archive })}
        />
      }
    >
      <InterruptionNotice />
      <FoundBackupCard archive={archive} />
      <ListGroup>
        <ListRow icon={AtSign} tone="blue" title="Account" description={account?.email} />
        <ListRow icon={Trash} tone="danger" title="Delete backup" onPress={deleteBackup} />
      </ListGroup>
      <Footnote>
        This phone isn’t syncing. Restore the backup to combine it with your record here.
      </Footnote>
    </Screen>
  );
}
