import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { ChatButton } from './ChatButton';
import { HeaderSurface } from './Header';

export function TabHeader({ title, caption }: { title: string; caption: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <HeaderSurface>
      <View className="flex-1 pl-1">
        <Text
          variant="caption"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          className="text-[14px]"
        >
          {caption}
        </Text>
        <Text
          variant="title"
          role="heading"
          numberOfLines={1}
          adjustsFontSizeToFit
          className="text-[28px] leading-[34px]"
        >
          {title}
        </Text>
      </View>
      <View className="flex-row gap-2">
        <ChatButton />
        <IconButton
          icon={Settings}
          accessibleLabel="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
    </HeaderSurface>
  );
}
