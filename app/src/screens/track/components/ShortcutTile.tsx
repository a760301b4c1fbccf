import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import type { Appearance } from '@/theme/actionAppearance';
import { useIsLargeText } from '@/theme/useIsLargeText';

interface ShortcutTileProps extends Appearance {
  /** Marks a screen that needs Pro. */
  isLocked?: boolean;
  onPress(): void;
}

export function ShortcutTile({
  icon,
  tone,
  label,
  isLocked = false,
  onPress,
}: ShortcutTileProps): ReactElement {
  return (
    <Pressable
      aria-label={isLocked ? `${label}, needs Pro` : label}
      className={`items-center rounded-3xl bg-surface py-3 ${useIsLargeText() ? 'flex-row gap-3 px-4' : 'flex-1 gap-1.5'}`}
      onPress={onPress}
    >
      <IconBadge icon={icon} tone={tone} />
      <View className="flex-row items-center gap-1">
        <Text variant="caption" className="font-semibold text-foreground">
          {label}
        </Text>
        {isLocked && <Icon icon={Lock} color="muted" size={13} />}
      </View>
    </Pressable>
  );
}
