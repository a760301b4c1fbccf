import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import type { LocalDate } from '@/domain/dates/localDate';
import { useServices } from '@/stores/useServices';
import { useIsLargeText } from '@/theme/useIsLargeText';

const MAX_PREVIOUS_COUNT = 3;

/** The results of earlier tests. `results` is oldest first, and the newest is shown first. */
export function PreviousResults({
  results,
}: {
  results: { localDate: LocalDate; text: string }[];
}): ReactElement | null {
  const { dateFormatter } = useServices();
  const isLargeText = useIsLargeText();
  if (results.length === 0) return null;

  return (
    <View
      className={cn('-mt-1 mb-3 rounded-2xl bg-background px-3 py-2', !isLargeText && 'flex-row')}
    >
      {results
        .slice(-MAX_PREVIOUS_COUNT)
        .reverse()
        .map(({ localDate, text }, index) => (
          <View
            key={index}
            accessible
            className={
              isLargeText ? 'flex-row flex-wrap items-baseline justify-between gap-x-2' : 'w-1/3'
            }
          >
            <Text variant="caption" className="font-semibold text-foreground">
              {text}
            </Text>
            <Text variant="footnote">{dateFormatter.formatDate(localDate)}</Text>
          </View>
        ))}
    </View>
  );
}
