import { useMutation } from '@tanstack/react-query';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { DetailCard } from '@/components/DetailCard';
import { useConfirm } from '@/components/feedback/DialogProvider';
import { useShowToast } from '@/components/feedback/useShowToast';
import { Text } from '@/components/Text';
import { useServices } from '@/stores/useServices';

import { useShowRequestFailure } from '../hooks/useShowRequestFailure';

export function OtherDevicesCard(): ReactElement {
  const { account } = useServices();
  const confirm = useConfirm();
  const showFailure = useShowRequestFailure();
  const showToast = useShowToast();
  const signOut = useMutation({
    mutationFn: account.signOutOtherDevices,
    onSuccess: () => showToast('Other devices signed out'),
    onError: (error) => showFailure('Other devices may still be signed in', error),
  });

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Sign out other devices?',
      body: 'They’ll need a new email code to sign in again. What’s already on them isn’t erased.',
      confirmLabel: 'Sign them out',
    });
    if (isConfirmed) signOut.mutate();
  }

  return (
    <DetailCard icon={Smartphone} tone="orange" title="Lost a phone?">
      <Text className="text-muted">
        Sign it out of chat and backup. If it can read your email, change that password too.
      </Text>
      <Button
        isCompact
        variant="secondary"
        label="Sign out other devices"
        isLoading={signOut.isPending}
        onPress={confirmSignOut}
      />
    </DetailCard>
  );
}
