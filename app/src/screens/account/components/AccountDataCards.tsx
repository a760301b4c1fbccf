import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { DetailCard } from '@/components/DetailCard';
import { useConfirm } from '@/components/feedback/DialogProvider';
import { useShowToast } from '@/components/feedback/useShowToast';
import { Text } from '@/components/Text';
import { useServices } from '@/stores/useServices';

import { useShowRequestFailure } from '../hooks/useShowRequestFailure';

export function AccountDataCards(): ReactElement {
  const services = useServices();
  const confirm = useConfirm();
  const showToast = useShowToast();
  const showFailure = useShowRequestFailure();

  const dataExport = useMutation({
    mutationFn: services.account.exportData,
    onError: (error) => showFailure('Your data wasn’t exported', error),
  });
  const deletion = useMutation({
    mutationFn: services.deletion.deleteAccount,
    onSuccess: () => showToast('Account deleted'),
    onError: (error) => showFailure('We couldn’t confirm the deletion', error),
  });

  async function deleteAccount(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete your account?',
      body: 'Your account, your backup and all your messages will be deleted for good. Your health record stays on this phone.',
      confirmLabel: 'Delete for good',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <>
      <DetailCard icon={Download} tone="blue" title="Get a copy">
        <Text className="text-muted">
          One file with your messages, your sign-ins and which clinicians opened your chat.
        </Text>
        <Button
          isCompact
          variant="secondary"
          label="Export account data"
          isLoading={dataExport.isPending}
          onPress={dataExport.mutate}
        />
      </DetailCard>
      <DetailCard icon={Trash} tone="danger" title="Close your account">
        <Text className="text-muted">
          Removes your account, backup and messages from our server.
        </Text>
        <Button
          isCompact
          variant="dangerText"
          className="bg-danger/12"
          label="Delete account"
          isLoading={deletion.isPending}
          onPress={deleteAccount}
        />
      </DetailCard>
    </>
  );
}
