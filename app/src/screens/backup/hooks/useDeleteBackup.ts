import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useConfirm } from '@/components/feedback/DialogProvider';
import { useShowMessage } from '@/components/feedback/useShowMessage';
import { useShowToast } from '@/components/feedback/useShowToast';
import { formatFailure } from '@/domain/account/requestFailure';
import { describeBackupFailure } from '@/domain/backup/backupFailure';
import { useServices } from '@/stores/useServices';

/** Returns a function that asks, and then deletes the backup on the server. */
export function useDeleteBackup(): () => Promise<void> {
  const { backup } = useServices();
  const confirm = useConfirm();
  const queryClient = useQueryClient();
  const showMessage = useShowMessage();
  const showToast = useShowToast();
  const deletion = useMutation({
    mutationFn: backup.deleteBackup,
    onSuccess() {
      queryClient.setQueriesData({ queryKey: ['archiveInfo'] }, null);
      showToast('Backup deleted');
    },
    onError: (error) =>
      showMessage({
        title: 'We couldn’t confirm the deletion',
        body: formatFailure(describeBackupFailure(error)),
      }),
  });

  return async () => {
    const isConfirmed = await confirm({
      title: 'Delete your backup?',
      body: 'The copy on our server will be gone for good. Each of your phones keeps what it has, and stops syncing.',
      confirmLabel: 'Delete for good',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  };
}
