import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TONE_CLASSES, type Tone } from '@/theme/colors';

import { Icon } from './Icon';
import { Text } from './Text';

interface StatusChipProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
}

export function StatusChip({ label, tone, icon }: StatusChipProps): ReactElement {
  return (
    <View
      className={cn(
        'max-w-full flex-row items-center gap-1 rounded-2xl px-2.5 py-1',
        TONE_CLASSES[tone].tint,
      )}
    >
      {icon && <Icon icon={icon} color={tone} size={14} />}
      <Text variant="caption" className={cn('shrink font-semibold', TONE_CLASSES[tone].text)}>
        {label}
      </Text>
    </View>
  );
}
