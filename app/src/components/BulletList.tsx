import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export function BulletList({
  items,
  isOrdered = false,
}: {
  items: readonly string[];
  isOrdered?: boolean;
}): ReactElement {
  return (
    <View className="gap-1.5">
      {items.map((item, index) => (
        <View key={item} className="flex-row gap-2">
          <Text
            aria-hidden={!isOrdered}
            variant="label"
            className="min-w-4 text-center leading-normal text-muted"
          >
            {isOrdered ? `${index + 1}.` : '•'}
          </Text>
          <Text className="flex-1">{item}</Text>
        </View>
      ))}
    </View>
  );
}
