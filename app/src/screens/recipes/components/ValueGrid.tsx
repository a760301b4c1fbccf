import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import type { LabelledValue } from '@/domain/recipes/recipeText';
import { useIsLargeText } from '@/theme/useIsLargeText';

/** Values over their labels, up to four to a row. At a large text size each has its own row. */
export function ValueGrid({ values }: { values: LabelledValue[] }): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View className={isLargeText ? 'gap-1' : 'flex-row flex-wrap gap-y-3'}>
      {values.map(({ label, value }) => (
        <View
          key={label}
          accessible
          className={
            isLargeText
              ? 'flex-row flex-wrap items-baseline justify-between gap-x-2'
              : 'grow basis-1/4 flex-col-reverse items-center justify-end'
          }
        >
          <Text variant="caption" className="text-center">
            {label}
          </Text>
          <Text variant="label" className="text-center font-bold">
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
