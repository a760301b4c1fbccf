import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import type { Ownership } from '@/platform/billing';
import { useServices } from '@/stores/useServices';
import { useSnapshot } from '@/stores/useSnapshot';

const DESCRIPTIONS: Record<Ownership, string> = {
  owned: 'Unlocked',
  pending: 'Waiting for your payment',
  notOwned: 'Unlock or restore',
};

/** A row for a ListGroup that shows the ownership and opens the Pro screen. */
export function ProSettingsRow(): ReactElement {
  const navigation = useNavigation();
  const ownership = useSnapshot(useServices().database.proOwnership);
  return (
    <ListRow
      icon={Sparkles}
      tone="warning"
      title="Sorrel Pro"
      description={DESCRIPTIONS[ownership]}
      onPress={() => navigation.navigate('Pro')}
    />
  );
}
