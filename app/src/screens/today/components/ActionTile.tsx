import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { IconBadge } from '@/components/IconBadge';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import type { ActionTypeId } from '@/domain/habits/actionLog';
import { ACTION_APPEARANCES } from '@/theme/actionAppearance';
import { TONE_CLASSES } from '@/theme/colors';

export interface ActionTileProps {
  actionTypeId: ActionTypeId;
  caption: string;
  isLogged: boolean;
  /** Puts the icon beside the text, for a tile that spans the screen. */
  isRow: boolean;
  onPress(): void;
}

export function ActionTile({
  actionTypeId,
  caption,
  isLogged,
  isRow,
  onPress,
}: ActionTileProps): ReactElement {
  const { label, icon, tone } = ACTION_APPEARANCES[actionTypeId];
  // Reanimated skips these animations when the system's reduced-motion setting is on.
  const iconScale = useSharedValue(1);
  const iconStyle = useAnimatedStyle(() => ({ transform: [{ scale: iconScale.get() }] }));

  return (
    <Pressable
      aria-label={`${label}, ${caption}`}
      className={cn(
        'grow items-center rounded-3xl border-[1.5px] bg-surface py-2.5',
        isRow ? 'flex-row gap-3 px-4' : 'gap-1.5',
        isLogged ? TONE_CLASSES[tone].border : 'border-surface',
      )}
      onPress={() => {
        iconScale.set(withSequence(withTiming(1.2, { duration: 90 }), withSpring(1)));
        onPress();
      }}
    >
      <Animated.View style={iconStyle}>
        <IconBadge icon={icon} tone={tone} isFilled={isLogged} />
      </Animated.View>
      <View className={cn(isRow && 'flex-1')}>
        <Text
          variant="caption"
          className={cn('font-semibold tracking-tight text-foreground', !isRow && 'text-center')}
        >
          {label}
        </Text>
        <Text variant="caption" className={cn(!isRow && 'text-center')}>
          {caption}
        </Text>
      </View>
    </Pressable>
  );
}
