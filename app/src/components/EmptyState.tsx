import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { useIsLargeText } from '@/theme/useIsLargeText';

import { Card } from './Card';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  body: string;
  /** The next step, as buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, body, children }: EmptyStateProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Card className={cn('items-center gap-4', !isLargeText && 'px-6 py-8')}>
      <IconBadge icon={icon} tone={tone} isLarge={!isLargeText} />
      <View className="gap-1 self-stretch">
        <Text variant="heading" role="heading" className="text-center">
          {title}
        </Text>
        <Text className="text-center text-muted">{body}</Text>
      </View>
      {children && <View className="gap-2 self-stretch">{children}</View>}
    </Card>
  );
}
