import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { HeroCard, HeroTitle } from '@/components/HeroCard';
import { ProgressRing } from '@/components/ProgressRing';
import { Text } from '@/components/Text';
import { getWeekStart } from '@/domain/dates/localDate';
import { countStreakDays } from '@/domain/habits/streak';
import { formatCount } from '@/domain/text/formatCount';
import { useToday } from '@/stores/clock';
import { useServices } from '@/stores/useServices';
import { useSnapshot } from '@/stores/useSnapshot';
import { useIsLargeText } from '@/theme/useIsLargeText';

import { useActionLogs } from '../hooks/useActionLogs';
import { useVisibleActionTypes } from '../hooks/useVisibleActionTypes';
import { WeekDots } from './WeekDots';

export function StreakCard(): ReactElement {
  const { database, locale } = useServices();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const actionLogs = useSnapshot(database.actionLogs);
  const streakDayCount = useMemo(
    () => countStreakDays(today, actionLogs.listDates),
    [actionLogs, today],
  );

  const weekLogs = useActionLogs(getWeekStart(today, locale.firstWeekday), today);
  const todayLogs = weekLogs.filter(({ localDate }) => localDate === today);
  const actionTypeIds = useVisibleActionTypes();
  const loggedCount = actionTypeIds.filter((id) =>
    todayLogs.some(({ actionTypeId }) => actionTypeId === id),
  ).length;

  return (
    <HeroCard className="flex-row items-center gap-4">
      {!isLargeText && (
        <ProgressRing progress={loggedCount / actionTypeIds.length} color="hero-accent">
          <Text aria-hidden variant="heading" className="text-2xl text-hero-foreground">
            {loggedCount}
            <Text className="font-medium text-hero-foreground">/{actionTypeIds.length}</Text>
          </Text>
        </ProgressRing>
      )}
      <View className="flex-1 gap-2">
        <View>
          <HeroTitle>
            {streakDayCount > 0 ? `${streakDayCount}-day streak` : 'A fresh start'}
          </HeroTitle>
          <Text variant="caption" className="text-hero-muted">
            {todayLogs.length === 0
              ? 'Tap an action to start'
              : `${loggedCount} of ${formatCount(actionTypeIds.length, 'habit')} today`}
          </Text>
        </View>
        <WeekDots
          logs={weekLogs}
          loggedClasses={{ dot: 'bg-hero-accent', text: 'text-hero-end' }}
          emptyClasses={{ dot: 'border border-hero-accent/30', text: 'text-hero-muted' }}
        />
      </View>
    </HeroCard>
  );
}
