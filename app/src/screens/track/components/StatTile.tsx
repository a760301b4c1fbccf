import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';

const TILE_CLASS = 'grow justify-between rounded-3xl bg-surface p-4';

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
      <View>
        <View className="flex-row items-center">
          <Text variant="heading" className="flex-1">
            {value}
          </Text>
          {onPress && <Icon icon={ChevronRight} color="muted" />}
        </View>
        <Text variant="caption">{caption}</Text>
      </View>
    </>
  );
  return onPress ? (
    <Pressable className={TILE_CLASS} onPress={onPress}>
      {content}
    </Pressable>
  ) : (
    <View accessible className={TILE_CLASS}>
      {content}
    </View>
  );
}
