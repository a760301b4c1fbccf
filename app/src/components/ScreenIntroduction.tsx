import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

/** The question or instruction that leads a form. */
export function ScreenIntroduction({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View className="gap-1 px-1 py-2">
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text className="text-muted">{children}</Text>
    </View>
  );
}
