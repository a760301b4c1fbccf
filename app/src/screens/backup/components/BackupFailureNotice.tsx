import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnounce } from '@/components/feedback/useAnnounce';
import { Notice } from '@/components/Notice';
import { describeBackupFailure } from '@/domain/backup/backupFailure';

export function BackupFailureNotice({
  error,
  children,
}: {
  error: unknown;
  /** Compact buttons. */
  children?: ReactNode;
}): ReactElement {
  const { title, body } = describeBackupFailure(error);
  const announce = useAnnounce();
  useEffect(() => announce(title), [announce, title]);
  return (
    <View role="alert">
      <Notice title={title} body={body}>
        {children}
      </Notice>
    </View>
  );
}
