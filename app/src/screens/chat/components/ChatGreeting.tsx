import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { useIsLargeText } from '@/theme/useIsLargeText';

import { ChatIllustration } from './ChatIllustration';

export function ChatGreeting({ title, body }: { title: string; body: string }): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View className="gap-1 px-3 py-2">
      {!isLargeText && <ChatIllustration />}
      <Text variant="heading" role="heading" className="pt-3 text-center">
        {title}
      </Text>
      <Text className="text-center text-muted">{body}</Text>
    </View>
  );
}
