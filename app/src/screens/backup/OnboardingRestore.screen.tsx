import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useConfirm } from '@/components/feedback/DialogProvider';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useAccount } from '@/stores/useAccount';
import { useServices } from '@/stores/useServices';

import { ArchiveLookup } from './components/ArchiveLookup';
import { BackupHeroCard } from './components/BackupHeroCard';
import { RESTORE_TITLE, RestoreForm } from './components/RestoreForm';

export function OnboardingRestoreScreen(): ReactElement {
  const navigation = useNavigation();
  const services = useServices();
  const account = useAccount();
  const confirm = useConfirm();

  async function changeAddress(): Promise<void> {
    await services.account.signOut();
    navigation.navigate('SignIn');
  }

  async function offerStartWithoutBackup(): Promise<void> {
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
        <BackupHeroCard title="Welcome back" body="Bring your record to this phone." />
        <ListGroup>
          <ListRow
            icon={Mail}
            tone="blue"
            title="First, sign in"
            description="With the email address you used before"
          />
          <ListRow
            icon={KeyRound}
            tone="violet"
            title="Then enter your passphrase"
            description="The one you chose for your backup"
          />
        </ListGroup>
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
            <Button
              variant="text"
              label="Forgotten your passphrase?"
              onPress={offerStartWithoutBackup}
            />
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
