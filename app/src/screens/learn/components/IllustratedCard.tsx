import { cn } from 'heroui-native/utils';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import type { Tone } from '@/theme/colors';
import { useIsLargeText } from '@/theme/useIsLargeText';

import type { Drawing } from './illustrations/drawing';
import { Illustration } from './illustrations/Illustration';

interface IllustratedCardProps {
  drawing: Drawing;
  tone: Tone;
  title: string;
  description: string;
  onPress(): void;
}

export function IllustratedCard({
  drawing,
  tone,
  title,
  description,
  onPress,
}: IllustratedCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Pressable
      className={cn('gap-1 rounded-3xl bg-surface p-2', !isLargeText && 'flex-row items-center')}
      onPress={() => onPress()}
    >
      <Illustration drawing={drawing} tone={tone} className={isLargeText ? 'h-24' : 'h-20 w-24'} />
      <View className={cn('flex-row items-center gap-1 px-2 py-1', !isLargeText && 'flex-1')}>
        <View className="flex-1">
          <Text variant="label">{title}</Text>
          <Text variant="caption">{description}</Text>
        </View>
        <Icon icon={ChevronRight} color="muted" />
      </View>
    </Pressable>
  );
}
