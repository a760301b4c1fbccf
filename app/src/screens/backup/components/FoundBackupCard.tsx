import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';

import type { ArchiveInfo } from '@/domain/backup/backupLink';
import type { BackupProgress } from '@/domain/backup/backupProgress';
import { formatByteCount } from '@/domain/backup/bytes';
import { useFormatBackupTime } from '@/stores/useFormatBackupTime';

import { StatusCard } from './StatusCard';

export function FoundBackupCard({
  archive,
  progress,
}: {
  archive: ArchiveInfo;
  progress?: BackupProgress | null;
}): ReactElement {
  const formatBackupTime = useFormatBackupTime();
  return (
    <StatusCard
      isComplete
      icon={CloudDownload}
      title={progress ? 'Restoring' : 'Backup found'}
      caption={`${formatBackupTime(archive)} · ${formatByteCount(archive.sizeBytes)}`}
      progress={progress}
    />
  );
}
