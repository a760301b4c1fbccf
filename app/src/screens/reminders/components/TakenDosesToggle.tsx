import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Pressable } from '@/components/Pressable';
import { formatCount } from '@/domain/text/formatCount';

interface TakenDosesToggleProps {
  doseCount: number;
  isExpanded: boolean;
  onPress(): void;
}

export function TakenDosesToggle({
  doseCount,
  isExpanded,
  onPress,
}: TakenDosesToggleProps): ReactElement {
  return (
    <Pressable aria-expanded={isExpanded} className="flex-row items-center gap-3" onPress={onPress}>
      <View className="flex-1">
        <ListRow icon={Check} tone="success" title={`${formatCount(doseCount, 'dose')} taken`} />
      </View>
      <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="muted" />
    </Pressable>
  );
}
