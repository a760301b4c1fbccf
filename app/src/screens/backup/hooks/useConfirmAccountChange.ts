import { useConfirm } from '@/components/feedback/DialogProvider';
import { belongsToOtherAccount } from '@/domain/backup/backupLink';
import { useServices } from '@/stores/useServices';

/** Returns a function that asks before records backed up to one account go into another. */
export function useConfirmAccountChange(): () => Promise<boolean> {
  const { database } = useServices();
  const confirm = useConfirm();
  return async () => {
    const account = database.account.getSnapshot();
    if (!account || !belongsToOtherAccount(database.backupLink.getSnapshot(), account)) return true;
    return confirm({
      title: 'Add this record to a different account?',
      body: `The record on this phone was backed up to another account. If you carry on, all of it also goes into the backup of ${account.email}.`,
      confirmLabel: 'Add it to this account',
    });
  };
}
