import { useMutation } from '@tanstack/react-query';

import { useConfirm } from '@/components/feedback/DialogProvider';
import { useServices } from '@/stores/useServices';

/** Returns a function that turns backup off. It asks first if that deletes a usable key. */
export function useTurnOffBackup(): () => Promise<void> {
  const { backup, database } = useServices();
  const confirm = useConfirm();
  const turnOff = useMutation({ mutationFn: backup.turnOff });

  return async () => {
    const isConfirmed =
      database.backupLink.getSnapshot()?.state !== 'active' ||
      (await confirm({
        title: 'Turn off on this phone?',
        body: 'Your record and your backup both stay as they are. You’ll need your passphrase to turn it on again.',
        confirmLabel: 'Turn off',
      }));
    if (isConfirmed) turnOff.mutate();
  };
}
