import { useConfirm } from '@/components/feedback/DialogProvider';
import { belongsToOtherAccount } from '@/domain/backup/backupLink';
import { useAccount } from '@/stores/useAccount';
import { useServices } from '@/stores/useServices';
import { useSnapshot } from '@/stores/useSnapshot';

/** Returns null unless this device's records were backed up to another account. */
export function useAccountChangeWarning(): string | null {
  const account = useAccount();
  const link = useSnapshot(useServices().database.backupLink);
  if (!account || !belongsToOtherAccount(link, account)) return null;
  return `The record on this phone was backed up to another account, or to one that was deleted. If you carry on, all of it goes into the backup of ${account.email}.`;
}

/** Returns a function that asks before records backed up to one account go into another. */
export function useConfirmAccountChange(): () => Promise<boolean> {
  const warning = useAccountChangeWarning();
  const confirm = useConfirm();
  return async () =>
    warning === null ||
    confirm({
      title: 'Add this record to a different account?',
      body: warning,
      confirmLabel: 'Add it to this account',
    });
}
