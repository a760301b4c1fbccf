import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { useIsLargeText } from '@/theme/useIsLargeText';

import { Card } from './Card';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

interface DetailCardProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  children: ReactNode;
}

/** A card of running text under an icon and a title. */
export function DetailCard({ icon, tone, title, children }: DetailCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        {!isLargeText && <IconBadge icon={icon} tone={tone} />}
        <Text variant="label" role="heading" className="flex-1">
          {title}
        </Text>
      </View>
      {children}
    </Card>
  );
}
