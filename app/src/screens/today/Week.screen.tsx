import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Footnote } from '@/components/Footnote';
import { IconBadge } from '@/components/IconBadge';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ListGroup } from '@/components/ListGroup';
import { Text } from '@/components/Text';
import { formatShortFeedback } from '@/domain/habits/weeklyFeedback';
import { ACTION_APPEARANCES } from '@/theme/actionAppearance';
import { TONE_CLASSES } from '@/theme/colors';
import { useIsLargeText } from '@/theme/useIsLargeText';

import { WeekDots } from './components/WeekDots';
import { useWeeklyComparisons } from './hooks/useWeeklyComparisons';

export function WeekScreen(): ReactElement {
  const { comparisons, logs } = useWeeklyComparisons();
  const isLargeText = useIsLargeText();

  return (
    <Screen header={<Header title="Your week" />}>
      <ListGroup>
        {comparisons.map((comparison) => {
          const { actionTypeId, dayCount } = comparison;
          const { label, icon, tone } = ACTION_APPEARANCES[actionTypeId];
          return (
            <View key={actionTypeId} className="flex-row gap-3 py-3">
              {!isLargeText && <IconBadge icon={icon} tone={tone} />}
              <View className="flex-1 gap-2">
                <View>
                  <Text variant="label">{label}</Text>
                  <Text variant="caption">
                    {dayCount > 0 ? formatShortFeedback(comparison) : 'Not logged yet this week'}
                  </Text>
                </View>
                <WeekDots
                  logs={logs.filter((log) => log.actionTypeId === actionTypeId)}
                  loggedClasses={{ dot: TONE_CLASSES[tone].fill, text: 'text-surface' }}
                  emptyClasses={{ dot: 'border border-separator', text: 'text-muted' }}
                />
              </View>
            </View>
          );
        })}
      </ListGroup>
      <Footnote>This week is compared with the same days of last week.</Footnote>
    </Screen>
  );
}
