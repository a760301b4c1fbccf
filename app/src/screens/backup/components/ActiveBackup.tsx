import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import AtSign from 'lucide-react-native/icons/at-sign';
import Clock from 'lucide-react-native/icons/clock';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { FailureNotice } from '@/components/account/FailureNotice';
import { Button } from '@/components/Button';
import { useShowToast } from '@/components/feedback/useShowToast';
import { Footnote } from '@/components/Footnote';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { ProLockCard } from '@/components/pro/ProLockCard';
import { isBackupError } from '@/domain/backup/backupError';
import { describeBackupFailure } from '@/domain/backup/backupFailure';
import { getSyncState, type BackupLink, type SyncState } from '@/domain/backup/backupLink';
import { formatByteCount } from '@/domain/backup/bytes';
import { useAccount } from '@/stores/useAccount';
import { useFormatBackupTime } from '@/stores/useFormatBackupTime';
import { useIsPro } from '@/stores/useIsPro';
import { useServices } from '@/stores/useServices';
import { useSnapshot } from '@/stores/useSnapshot';

import { useDeleteBackup } from '../hooks/useDeleteBackup';
import { useTurnOffBackup } from '../hooks/useTurnOffBackup';
import { BACKUP_TITLE } from './InactiveBackup';
import { StatusCard } from './StatusCard';

const STATE_APPEARANCES: Record<SyncState, { icon: LucideIcon; title: string; caption: string }> = {
  restoreUnfinished: {
    icon: CloudDownload,
    title: 'Restore not finished',
    caption: 'Some entries may still be missing',
  },
  failed: {
    icon: CloudAlert,
    title: 'Couldn’t sync',
    caption: 'Your record is safe on this phone',
  },
  needsPro: {
    icon: CloudOff,
    title: 'Backup is paused',
    caption: 'New entries stay on this phone',
  },
  pending: {
    icon: CloudUpload,
    title: 'Changes waiting',
    caption: 'They’ll be backed up automatically',
  },
  synced: {
    icon: CloudCheck,
    title: 'All backed up',
    caption: 'New entries are added automatically',
  },
};

export function ActiveBackup({ link }: { link: BackupLink }): ReactElement {
  const navigation = useNavigation();
  const { backup } = useServices();
  const { progress, syncError } = useSnapshot(backup.activity);
  const hasPendingChanges = useSnapshot(backup.hasPendingChanges);
  const account = useAccount();
  const isPro = useIsPro();
  const deleteBackup = useDeleteBackup();
  const formatBackupTime = useFormatBackupTime();
  const showToast = useShowToast();
  const sync = useMutation({ mutationFn: backup.sync });
  const turnOff = useTurnOffBackup();

  const state = getSyncState(link, { hasFailed: syncError !== null, hasPendingChanges, isPro });
  const appearance = STATE_APPEARANCES[state];
  const isRestoreUnfinished = state === 'restoreUnfinished';
  const canUpload = isPro && !isRestoreUnfinished;
  const restoreLabel = isRestoreUnfinished ? 'Finish restoring' : 'Restore again';
  const syncLabel = canUpload ? 'Backup now' : restoreLabel;

  function startSync(): void {
    const message = canUpload ? 'Backed up' : 'Your record is restored';
    sync.mutate(undefined, { onSuccess: () => showToast(message) });
  }

  return (
    <Screen
      // The key resets the scroll position, because progress and failures are shown at the top.
      key={sync.submittedAt}
      header={<Header title={BACKUP_TITLE} />}
      footer={
        <Button
          label={syncError ? 'Try again' : syncLabel}
          isLoading={progress !== null}
          onPress={startSync}
        />
      }
    >
      <StatusCard
        {...appearance}
        title={progress ? 'Syncing' : appearance.title}
        isComplete={state === 'synced'}
        progress={progress}
      />
      {syncError && (
        <FailureNotice {...describeBackupFailure(syncError)}>
          {isPro && isBackupError(syncError, 'damagedArchive') && (
            <Button
              isCompact
              variant="secondary"
              label="Start a new backup"
              onPress={() => navigation.navigate('BackupPassphrase', { mode: 'replace' })}
            />
          )}
        </FailureNotice>
      )}
      {!isPro && !isRestoreUnfinished && (
        <ProLockCard
          title="Backing up needs Pro"
          body="Your backup is kept, and you can always restore it."
        />
      )}
      <ListGroup>
        {link.archive && (
          <ListRow
            icon={Clock}
            title="Last backup"
            description={`${formatBackupTime(link.archive)} · ${formatByteCount(link.archive.sizeBytes)}`}
          />
        )}
        <ListRow icon={AtSign} tone="blue" title="Account" description={account?.email} />
      </ListGroup>
      <ListGroup>
        {canUpload && (
          <ListRow
            icon={KeyRound}
            tone="violet"
            title="Change passphrase"
            onPress={() => navigation.navigate('BackupPassphrase', { mode: 'changePassphrase' })}
          />
        )}
        <ListRow icon={CloudOff} tone="warning" title="Turn off on this phone" onPress={turnOff} />
        <ListRow icon={Trash} tone="danger" title="Delete backup" onPress={deleteBackup} />
      </ListGroup>
      <Footnote icon={LockKeyhole}>
        Your backup is encrypted before it leaves this phone. We can’t read it.
      </Footnote>
    </Screen>
  );
}
