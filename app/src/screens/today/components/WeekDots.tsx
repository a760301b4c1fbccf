import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import {
  addDays,
  getWeekday,
  getWeekStart,
  listDates,
  type LocalDate,
} from '@/domain/dates/localDate';
import { useToday } from '@/stores/clock';
import { useServices } from '@/stores/useServices';

interface DotClasses {
  dot: string;
  text: string;
}

interface WeekDotsProps {
  logs: readonly { localDate: LocalDate }[];
  loggedClasses: DotClasses;
  emptyClasses: DotClasses;
}

/** The days of this week. A day with a log is a filled dot, and any other day is an outline. */
export function WeekDots({ logs, loggedClasses, emptyClasses }: WeekDotsProps): ReactElement {
  const { dateFormatter, locale } = useServices();
  const startDate = getWeekStart(useToday(), locale.firstWeekday);
  const days = listDates({ startDate, endDate: addDays(startDate, 6) }).map((date) => ({
    weekday: getWeekday(date),
    isLogged: logs.some(({ localDate }) => localDate === date),
  }));
  const loggedDayNames = days
    .filter(({ isLogged }) => isLogged)
    .map(({ weekday }) => dateFormatter.formatWeekday(weekday, 'long'));

  return (
    <View
      accessible
      role="img"
      aria-label={`Logged this week: ${loggedDayNames.join(', ') || 'no days yet'}`}
      className="max-w-56 flex-row items-center gap-0.5"
    >
      {days.map(({ weekday, isLogged }) => {
        const classes = isLogged ? loggedClasses : emptyClasses;
        return (
          <View
            key={weekday}
            className={cn(
              'aspect-square mr-0.5 min-h-0 flex-1 items-center justify-center rounded-full',
              classes.dot,
            )}
          >
            <Text
              allowFontScaling={false}
              className={cn('font-bold text-[11px] leading-[14px]', classes.text)}
            >
              {dateFormatter.formatWeekday(weekday, 'narrow')}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
