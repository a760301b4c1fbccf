import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TONE_CLASSES, type Tone } from '@/theme/colors';

import { Icon } from './Icon';

interface IconBadgeProps {
  icon: LucideIcon;
  tone?: Tone;
  isFilled?: boolean;
  isLarge?: boolean;
}

export function IconBadge({
  icon,
  tone = 'accent',
  isFilled = false,
  isLarge = false,
}: IconBadgeProps): ReactElement {
  return (
    <View
      className={cn(
        'items-center justify-center',
        isLarge ? 'size-18 rounded-3xl' : 'size-10 rounded-[14px]',
        isFilled ? TONE_CLASSES[tone].fill : TONE_CLASSES[tone].tint,
      )}
    >
      <Icon icon={icon} color={isFilled ? 'surface' : tone} size={isLarge ? 34 : 20} />
    </View>
  );
}
