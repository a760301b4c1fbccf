import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { DisplayPart } from '@/domain/units/quantity';

import { Text, type TextVariant } from './Text';

/** Large numbers, each followed by its muted unit. */
export function ValueText({
  parts,
  variant = 'title',
}: {
  parts: DisplayPart[];
  variant?: TextVariant;
}): ReactElement {
  return (
    <View accessible className="max-w-full flex-row flex-wrap items-baseline gap-x-1.5">
      {parts.map(({ text, symbol }) => (
        <View key={symbol} className="max-w-full flex-row flex-wrap items-baseline gap-x-1.5">
          <Text variant={variant}>{text}</Text>
          <Text variant="caption">{symbol}</Text>
        </View>
      ))}
    </View>
  );
}
