import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '@/theme/useIsLargeText';

/** Fields side by side at equal widths, or stacked at a large text size. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View className={isLargeText ? 'gap-4' : 'flex-row gap-3'}>
      {Children.map(
        children,
        (child) => child && <View className={isLargeText ? '' : 'flex-1'}>{child}</View>,
      )}
    </View>
  );
}
