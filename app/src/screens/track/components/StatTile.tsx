import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';

const TILE_CLASS = 'grow rounded-3xl bg-surface p-4';

interface StatTileProps {
  label: string;
  value: string;
  caption: string;
  onPress?(): void;
}

export function StatTile({ label, value, caption, onPress }: StatTileProps): ReactElement {
  const content = (
    <>
      <Text variant="caption">{label}</Text>
      <Text variant="heading">{value}</Text>
      <Text variant="caption">{caption}</Text>
    </>
  );
  return onPress ? (
    <Pressable className={TILE_CLASS} onPress={onPress}>
      {content}
      <View className="absolute inset-y-0 right-3 justify-center">
        <Icon icon={ChevronRight} color="muted" />
      </View>
    </Pressable>
  ) : (
    <View accessible className={TILE_CLASS}>
      {content}
    </View>
  );
}
