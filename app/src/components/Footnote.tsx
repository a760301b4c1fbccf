import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '@/theme/useIsLargeText';

import { Icon } from './Icon';
import { Text } from './Text';

export function Footnote({
  icon = Info,
  children,
}: {
  icon?: LucideIcon;
  children: string;
}): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View className="flex-row gap-2 px-1.5 py-1">
      {!isLargeText && (
        <View className="pt-px">
          <Icon icon={icon} color="muted" size={18} />
        </View>
      )}
      <Text variant="caption" className="flex-1">
        {children}
      </Text>
    </View>
  );
}
