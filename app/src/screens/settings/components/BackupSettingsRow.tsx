import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { BACKUP_PROBLEM_TEXTS } from '@/domain/backup/backupFailure';
import { useBackupLink } from '@/stores/useBackupLink';
import { useFormatBackupTime } from '@/stores/useFormatBackupTime';
import { useIsPro } from '@/stores/useIsPro';

export function BackupSettingsRow(): ReactElement {
  const navigation = useNavigation();
  const { activeLink, interruption } = useBackupLink();
  const formatBackupTime = useFormatBackupTime();
  const isPro = useIsPro();

  function getDescription(): string {
    if (interruption) return BACKUP_PROBLEM_TEXTS[interruption].title;
    if (!activeLink) return isPro ? 'Off' : 'Back up with Pro, or restore';
    if (!activeLink.archive) return 'Restore not finished';
    return isPro ? `Last backup: ${formatBackupTime(activeLink.archive)}` : 'Paused';
  }

  return (
    <ListRow
      icon={interruption ? CloudAlert : CloudUpload}
      tone={interruption ? 'warning' : 'blue'}
      title="Backup and sync"
      description={getDescription()}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
