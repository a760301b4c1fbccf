import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { useIsPro } from '@/stores/useIsPro';

import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';

/** The only advertisement in the app. It is bundled, and reports nothing to anyone. */
export function HouseAdCard(): ReactElement | null {
  const navigation = useNavigation();
  if (useIsPro()) return null;
  return (
    <ListGroup>
      <ListRow
        icon={Sparkles}
        tone="warning"
        title="Sorrel Pro"
        description="Ad · See your trends over years"
        onPress={() => navigation.navigate('Pro')}
      />
    </ListGroup>
  );
}
