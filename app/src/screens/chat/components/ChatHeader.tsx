import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Siren from 'lucide-react-native/icons/siren';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { IconButton } from '@/components/IconButton';
import { HeaderSurface } from '@/components/layout/Header';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/theme/useIsLargeText';

/** The header never scrolls, so it must leave room for messages above the keyboard. */
const MAX_FONT_SCALE = 1.4;

function EmergencyLink(): ReactElement {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  return (
    <Pressable
      aria-label="Not for emergencies. See warning signs"
      className="min-h-11 flex-row items-center gap-2 px-5"
      onPress={() => navigation.navigate('WarningSigns')}
    >
      <Icon icon={Siren} color="danger" size={18} />
      <Text
        variant="caption"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="flex-1 font-semibold text-foreground"
      >
        Not for emergencies
      </Text>
      <View className="flex-row items-center">
        {!isLargeText && (
          <Text variant="caption" className="font-semibold text-danger">
            Warning signs
          </Text>
        )}
        <Icon icon={ChevronRight} color="danger" size={18} />
      </View>
    </Pressable>
  );
}

export function ChatHeader({ status }: { status?: string }): ReactElement {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const caption = status ?? (isLargeText ? undefined : 'Replies Monday to Friday');
  return (
    <View className="rounded-b-3xl bg-danger/8">
      <HeaderSurface>
        <IconButton icon={ChevronLeft} accessibleLabel="Back" onPress={() => navigation.goBack()} />
        {!isLargeText && <IconBadge icon={Stethoscope} isFilled />}
        <View className="flex-1">
          <Text
            variant="heading"
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className="leading-tight"
          >
            Clinical team
          </Text>
          {caption !== undefined && (
            <Text
              variant="caption"
              aria-live="polite"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {caption}
            </Text>
          )}
        </View>
      </HeaderSurface>
      <EmergencyLink />
    </View>
  );
}
