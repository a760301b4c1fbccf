import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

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
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <View role="alert">
      <Notice title={title} body={body}>
        {children}
      </Notice>
    </View>
  );
}
