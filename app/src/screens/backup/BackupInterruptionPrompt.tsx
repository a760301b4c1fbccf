import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useConfirm } from '@/components/feedback/DialogProvider';
import { BACKUP_PROBLEM_TEXTS } from '@/domain/backup/backupFailure';
import type { BackupInterruption } from '@/domain/backup/backupLink';
import { useBackupLink } from '@/stores/useBackupLink';

/** Tells the user that backups have stopped, once per launch, while the tab navigator is focused. */
export function BackupInterruptionPrompt(): null {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const confirm = useConfirm();
  const { interruption } = useBackupLink();
  const reportedInterruptionRef = useRef<BackupInterruption | null>(null);

  useEffect(() => {
    const isBackupScreenOpen = navigation.getState()?.routes.some(({ name }) => name === 'Backup');
    if (interruption === null || isBackupScreenOpen) reportedInterruptionRef.current = interruption;
    if (interruption === null || interruption === reportedInterruptionRef.current || !isFocused)
      return;

    reportedInterruptionRef.current = interruption;
    void confirm({
      ...BACKUP_PROBLEM_TEXTS[interruption],
      confirmLabel: 'Open backup',
      cancelLabel: 'Not now',
    }).then((isConfirmed) => isConfirmed && navigation.navigate('Backup'));
  }, [confirm, interruption, isFocused, navigation]);

  return null;
}
