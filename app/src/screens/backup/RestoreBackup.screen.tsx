import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useConfirm } from '@/components/feedback/DialogProvider';
import type { ArchiveInfo } from '@/domain/backup/backupLink';
import { useIsPro } from '@/stores/useIsPro';

import { RestoreForm } from './components/RestoreForm';

export function RestoreBackupScreen({
  route,
}: StaticScreenProps<{ archive: ArchiveInfo }>): ReactElement {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isPro = useIsPro();

  async function offerNewBackup(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Nobody can recover a passphrase',
      body: `If another phone still syncs, change the passphrase there and nothing is lost. If not, ${isPro ? 'you can' : 'Pro lets you'} start a new backup from what’s on this phone.`,
      confirmLabel: isPro ? 'Start a new backup' : 'See Sorrel Pro',
      cancelLabel: 'Keep trying',
    });
    if (!isConfirmed) return;
    if (isPro) navigation.navigate('BackupPassphrase', { mode: 'replace' });
    else navigation.navigate('Pro');
  }

  return (
    <RestoreForm
      archive={route.params.archive}
      footnote="The backup is combined with what’s on this phone. Where an entry is in both, the latest change is kept."
      onRestored={() => navigation.goBack()}
    >
      <Button variant="text" label="Forgotten your passphrase?" onPress={offerNewBackup} />
    </RestoreForm>
  );
}
