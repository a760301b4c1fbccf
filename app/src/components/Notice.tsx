import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { TONE_CLASSES, type Tone } from '@/theme/colors';
import { useIsLargeText } from '@/theme/useIsLargeText';

import { Icon } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  title: string;
  /** One paragraph, or several. */
  body?: string | string[];
  tone?: Tone;
  icon?: LucideIcon;
  /** Compact buttons. */
  children?: ReactNode;
}

export function Notice({
  title,
  body = [],
  tone = 'warning',
  icon,
  children,
}: NoticeProps): ReactElement {
  const isLargeText = useIsLargeText();
  const defaultIcon = tone === 'warning' || tone === 'danger' ? TriangleAlert : Info;
  return (
    <View className={cn('rounded-3xl bg-surface p-4', isLargeText ? 'gap-1' : 'flex-row gap-3')}>
      <View
        className={cn(
          'absolute inset-0 rounded-3xl border',
          TONE_CLASSES[tone].tint,
          TONE_CLASSES[tone].border,
        )}
      />
      <View className="pt-px">
        <Icon icon={icon ?? defaultIcon} color={tone} size={isLargeText ? 28 : 20} />
      </View>
      <View className={cn('gap-1', !isLargeText && 'flex-1')}>
        <Text variant="label">{title}</Text>
        {[body].flat().map((paragraph, index) => (
          <Text key={index} variant="caption" className="text-foreground">
            {paragraph}
          </Text>
        ))}
        {children && <View className="flex-row flex-wrap gap-2 pt-2">{children}</View>}
      </View>
    </View>
  );
}
