import { useNavigation } from '@react-navigation/native';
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
import type { ArchiveInfo, BackupInterruption } from '@/domain/backup/backupLink';
import { useAccount } from '@/stores/useAccount';
import { useBackupLink } from '@/stores/useBackupLink';
import { useIsPro } from '@/stores/useIsPro';

import { useDeleteBackup } from '../hooks/useDeleteBackup';
import { useTurnOffBackup } from '../hooks/useTurnOffBackup';
import { BackupIntroduction } from './BackupIntroduction';
import { FoundBackupCard } from './FoundBackupCard';

export const BACKUP_TITLE = 'Backup and sync';

function InterruptionNotice({
  interruption,
}: {
  interruption: BackupInterruption | null;
}): ReactElement | null {
  const turnOff = useTurnOffBackup();
  if (!interruption) return null;
  return (
    <Notice {...BACKUP_PROBLEM_TEXTS[interruption]}>
      <Button
        isCompact
        variant="secondary"
        className="bg-surface"
        label="Leave backup off"
        onPress={turnOff}
      />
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
  const { interruption } = useBackupLink();
  const signIn = (): void => navigation.navigate('SignIn');
  const footer =
    isPro || interruption ? (
      <Button label="Sign in to continue" onPress={signIn} />
    ) : (
      <>
        <SeeProButton />
        <Button isCompact variant="text" label="Sign in to restore" onPress={signIn} />
      </>
    );
  return (
    <Screen header={<Header title={BACKUP_TITLE} />} footer={footer}>
      <InterruptionNotice interruption={interruption} />
      <BackupIntroduction />
    </Screen>
  );
}

export function NoBackup(): ReactElement {
  const navigation = useNavigation();
  const account = useAccount();
  const { interruption } = useBackupLink();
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
      {/* The backup can be deleted after its passphrase has changed. */}
      <InterruptionNotice
        interruption={interruption === 'passphraseNeeded' ? 'backupMissing' : interruption}
      />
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
  const { interruption } = useBackupLink();
  return (
    <Screen
      header={<Header title={BACKUP_TITLE} />}
      footer={
        <Button
          label={interruption === 'passphraseNeeded' ? 'Enter passphrase' : 'Restore backup'}
          onPress={() => navigation.navigate('RestoreBackup', { archive })}
        />
      }
    >
      {/* Another device can make a new backup after a deletion. */}
      <InterruptionNotice
        interruption={interruption === 'backupMissing' ? 'passphraseNeeded' : interruption}
      />
      <FoundBackupCard archive={archive} />
      {!interruption && (
        <Notice
          tone="blue"
          title="This phone isn’t syncing"
          body="Restore the backup to combine it with your record here."
        />
      )}
      <ListGroup>
        <ListRow icon={AtSign} tone="blue" title="Account" description={account?.email} />
        <ListRow icon={Trash} tone="danger" title="Delete backup" onPress={deleteBackup} />
      </ListGroup>
    </Screen>
  );
}
