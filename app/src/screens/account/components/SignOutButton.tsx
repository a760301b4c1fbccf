import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useConfirm } from '@/components/feedback/DialogProvider';
import { useShowToast } from '@/components/feedback/useShowToast';
import { formatCount } from '@/domain/text/formatCount';
import { useBackupLink } from '@/stores/useBackupLink';
import { useServices } from '@/stores/useServices';

import { useShowRequestFailure } from '../hooks/useShowRequestFailure';

export function SignOutButton(): ReactElement {
  const { account, database } = useServices();
  const { activeLink } = useBackupLink();
  const confirm = useConfirm();
  const showFailure = useShowRequestFailure();
  const showToast = useShowToast();
  const signOut = useMutation({
    mutationFn: account.signOut,
    onSuccess: () => showToast('Signed out'),
    onError: (error) => showFailure('You’re still signed in', error),
  });

  async function confirmSignOut(): Promise<void> {
    const unsentCount = database.chatOutbox.getSnapshot().length;
    const warning =
      unsentCount > 0 ? `${formatCount(unsentCount, 'unsent message')} will be lost. ` : '';
    const isConfirmed = await confirm({
      title: 'Sign out?',
      body: `${warning}Your chat is removed from this phone until you sign in again. Your health record stays${activeLink ? ', but isn’t backed up meanwhile' : ''}.`,
      confirmLabel: 'Yes, sign out',
      isDestructive: unsentCount > 0,
    });
    if (isConfirmed) signOut.mutate();
  }

  return <Button variant="secondary" icon={LogOut} label="Sign out" onPress={confirmSignOut} />;
}
