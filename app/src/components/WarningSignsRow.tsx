import { useNavigation } from '@react-navigation/native';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';

import { ListRow } from './ListRow';

export function WarningSignsRow(): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={Siren}
      tone="danger"
      title="Warning signs"
      description="When to get help now"
      onPress={() => navigation.navigate('WarningSigns')}
    />
  );
}
