import { useNavigation } from '@react-navigation/native';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';

import { SessionExpiredNotice } from '@/components/account/SessionExpiredNotice';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Footnote } from '@/components/Footnote';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionHeading } from '@/components/SectionHeading';
import { useAccount } from '@/stores/useAccount';

import { AccountCard } from './components/AccountCard';
import { AccountDataCards } from './components/AccountDataCards';
import { OtherDevicesCard } from './components/OtherDevicesCard';
import { SignOutButton } from './components/SignOutButton';

export function AccountScreen(): ReactElement {
  const navigation = useNavigation();
  const account = useAccount();

  if (!account) {
    return (
      <Screen
        header={<Header title="Account" />}
        footer={<Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />}
      >
        <EmptyState
          icon={CircleUserRound}
          title="You’re not signed in"
          body="You need an account for just two things. Everything else works without one."
        />
        <ListGroup>
          <ListRow icon={MessageCircle} title="Chat" description="Message the clinical team" />
          <ListRow
            icon={CloudUpload}
            tone="blue"
            title="Backup and sync"
            description="Keep your record safe, with Pro"
          />
        </ListGroup>
        <Footnote icon={Lock}>You sign in with an email code, not a password.</Footnote>
      </Screen>
    );
  }

  return (
    <Screen header={<Header title="Account" />}>
      {account.isSessionExpired && <SessionExpiredNotice />}
      <AccountCard account={account} />
      <SignOutButton />
      {!account.isSessionExpired && (
        <>
          <OtherDevicesCard />
          <SectionHeading>Your data on our server</SectionHeading>
          <AccountDataCards />
        </>
      )}
    </Screen>
  );
}
