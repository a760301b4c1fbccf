import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import type { LocalDate } from '@/domain/dates/localDate';
import { useServices } from '@/stores/useServices';

const MAX_PREVIOUS_COUNT = 3;

/** The results of earlier tests in columns. `results` is oldest first, and the newest is shown first. */
export function PreviousResults({
  results,
}: {
  results: { localDate: LocalDate; text: string }[];
}): ReactElement | null {
  const { dateFormatter } = useServices();
  if (results.length === 0) return null;
  return (
    <View className="-mt-1 flex-row flex-wrap gap-1.5 pb-3">
      {results
        .slice(-MAX_PREVIOUS_COUNT)
        .reverse()
        .map(({ localDate, text }, index) => (
          <View
            key={index}
            accessible
            className="min-w-[31%] rounded-xl bg-background px-2.5 py-1.5"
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
