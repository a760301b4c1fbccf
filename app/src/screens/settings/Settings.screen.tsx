import { useNavigation } from '@react-navigation/native';
import AtSign from 'lucide-react-native/icons/at-sign';
import Bell from 'lucide-react-native/icons/bell';
import Info from 'lucide-react-native/icons/info';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Siren from 'lucide-react-native/icons/siren';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { Footnote } from '@/components/Footnote';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SEX_LABELS } from '@/components/profile/ProfileFormCard';
import { SectionHeading } from '@/components/SectionHeading';
import type { Account } from '@/domain/account/account';
import type { ProfileFields } from '@/domain/profile/profile';
import { HEIGHT } from '@/domain/units/bodyQuantities';
import { formatQuantity, getUnit } from '@/domain/units/quantity';
import { useAccount } from '@/stores/useAccount';
import { useProfile } from '@/stores/useProfile';

import { DataSettings } from './components/DataSettings';
import { ProSettingsRow } from './components/ProSettingsRow';
import { ThemeSetting } from './components/ThemeSetting';
import { UnitSettings } from './components/UnitSettings';

function formatProfile({ birthYear, sex, heightCm, units }: ProfileFields): string {
  const details = [
    birthYear !== null && `Born ${birthYear}`,
    sex !== null && SEX_LABELS[sex],
    heightCm !== null && formatQuantity(heightCm, getUnit(HEIGHT, units.height)),
  ];
  return details.filter(Boolean).join(' · ') || 'Birth year, sex and height';
}

function formatAccount(account: Account | null): string {
  if (!account) return 'Sign in for chat and backup';
  return account.isSessionExpired ? 'Your sign-in has expired' : account.email;
}

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const account = useAccount();
  return (
    <Screen header={<Header title="Settings" />}>
      <ListGroup>
        <ListRow
          icon={UserRound}
          title="Profile"
          description={formatProfile(useProfile())}
          onPress={() => navigation.navigate('Profile')}
        />
        <ListRow
          icon={AtSign}
          tone="blue"
          title="Account"
          description={formatAccount(account)}
          onPress={() => navigation.navigate('Account')}
        />
        <ProSettingsRow />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={LayoutGrid}
          tone="violet"
          title="Habits"
          description="Choose the tiles on Today"
          onPress={() => navigation.navigate('ChooseHabits')}
        />
        <ListRow
          icon={Bell}
          tone="pink"
          title="Notifications"
          description="Choose what they show"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      </ListGroup>
      <SectionHeading>Your data</SectionHeading>
      <DataSettings />
      <SectionHeading>Units</SectionHeading>
      <UnitSettings />
      <SectionHeading>Theme</SectionHeading>
      <ThemeSetting />
      <SectionHeading>Safety</SectionHeading>
      <ListGroup>
        <ListRow
          icon={Siren}
          tone="danger"
          title="Warning signs"
          onPress={() => navigation.navigate('WarningSigns')}
        />
        <ListRow
          icon={Info}
          tone="blue"
          title="Medical disclaimer"
          onPress={() => navigation.navigate('Disclaimer')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={Trash}
          tone="danger"
          title="Delete all data"
          onPress={() => navigation.navigate('DeleteData')}
        />
      </ListGroup>
      <Footnote icon={LockKeyhole}>
        Your health record is encrypted, on this phone and in any backup.
      </Footnote>
    </Screen>
  );
}
