import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { BulletList } from '@/components/BulletList';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { useConfirm } from '@/components/feedback/DialogProvider';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { useAccount } from '@/stores/useAccount';
import { useServices } from '@/stores/useServices';

import { ArchiveLookup } from './components/ArchiveLookup';
import { IllustratedCard } from './components/BackupIntroduction';
import { RESTORE_TITLE, RestoreForm } from './components/RestoreForm';

const RESTORE_STEPS = [
  'Sign in with the email address you used before.',
  'Enter your backup’s passphrase.',
  'Carry on where you left off.',
];

export function OnboardingRestoreScreen(): ReactElement {
  const navigation = useNavigation();
  const services = useServices();
  const account = useAccount();
  const confirm = useConfirm();

  async function changeAddress(): Promise<void> {
    await services.account.signOut();
    navigation.navigate('SignIn');
  }

  async function offerFreshStart(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Nobody can recover a passphrase',
      body: 'If your old phone still syncs, change the passphrase there. Or start without your backup: it stays on our server, and you can restore it later in Settings.',
      confirmLabel: 'Start without it',
      cancelLabel: 'Keep trying',
    });
    if (isConfirmed) navigation.navigate('ChooseUnits');
  }

  if (!account || account.isSessionExpired) {
    return (
      <Screen
        header={<Header title={RESTORE_TITLE} />}
        footer={<Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />}
      >
        <IllustratedCard title="Welcome back" body="Bring your record to this phone." />
        <Card>
          <BulletList isOrdered items={RESTORE_STEPS} />
        </Card>
      </Screen>
    );
  }

  return (
    <ArchiveLookup title={RESTORE_TITLE}>
      {(archive) =>
        archive ? (
          <RestoreForm
            archive={archive}
            footnote="Your habits, measurements, results, reminders and profile all come back."
          >
            <Button variant="text" label="Forgotten your passphrase?" onPress={offerFreshStart} />
          </RestoreForm>
        ) : (
          <Screen header={<Header title={RESTORE_TITLE} />}>
            <EmptyState
              icon={CloudOff}
              title="No backup found"
              body={`There is no backup for ${account.email}. Did you use another address?`}
            >
              <Button label="Use another address" onPress={changeAddress} />
              <Button
                variant="secondary"
                label="Start without a backup"
                onPress={() => navigation.navigate('ChooseUnits')}
              />
            </EmptyState>
          </Screen>
        )
      }
    </ArchiveLookup>
  );
}
