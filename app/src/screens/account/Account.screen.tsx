import { useNavigation } from '@react-navigation/native';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import type { ReactElement } from 'react';

import { SessionExpiredNotice } from '@/components/account/SessionExpiredNotice';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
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
          body="An account lets you message the clinical team and back up your record. Everything else works without one."
        />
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
