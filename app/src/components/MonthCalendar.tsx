import { cn } from 'heroui-native/utils';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import {
  addMonths,
  getMonth,
  getMonthRange,
  getWeekday,
  listDates,
  type LocalDate,
  type LocalMonth,
} from '@/domain/dates/localDate';
import { useToday } from '@/stores/clock';
import { useServices } from '@/stores/useServices';

import { PeriodStepper } from './fields/PeriodStepper';
import { Pressable } from './Pressable';
import { Text } from './Text';

const WEEKDAY_OFFSETS = [0, 1, 2, 3, 4, 5, 6];
const CELL_CLASS = 'w-[14.28%] items-center justify-center';

interface MonthCalendarProps {
  month: LocalMonth;
  /** The earliest month that can be shown. The latest is the current month. */
  firstMonth?: LocalMonth;
  selectedDate?: LocalDate;
  /** Returns the content of a day up to today, usually a CalendarDay. */
  renderDay(date: LocalDate): ReactNode;
  /** Returns what a screen reader says after the date. */
  getDayLabel(date: LocalDate): string;
  onChangeMonth(month: LocalMonth): void;
  onSelectDay?(date: LocalDate): void;
}

/** The day of the month in a circle. */
export function CalendarDay({
  date,
  className,
  textClassName,
}: {
  date: LocalDate;
  className?: string;
  textClassName?: string;
}): ReactElement {
  return (
    <View className={cn('size-8 items-center justify-center rounded-full', className)}>
      <Text
        allowFontScaling={false}
        className={cn('font-medium text-[14px] leading-[18px]', textClassName)}
      >
        {Number(date.slice(-2))}
      </Text>
    </View>
  );
}

export function MonthCalendar({
  month,
  firstMonth,
  selectedDate,
  renderDay,
  getDayLabel,
  onChangeMonth,
  onSelectDay,
}: MonthCalendarProps): ReactElement {
  const { dateFormatter, locale } = useServices();
  const today = useToday();
  const range = getMonthRange(month);
  const leadingCellCount = (getWeekday(range.startDate) - locale.firstWeekday + 7) % 7;

  function renderCell(date: LocalDate): ReactElement {
    const className = cn(
      CELL_CLASS,
      'min-h-11 rounded-2xl border-2 border-transparent',
      date === selectedDate && 'border-accent',
    );
    if (date > today) {
      return (
        <View key={date} aria-hidden className={className}>
          <CalendarDay date={date} textClassName="font-normal text-muted" />
        </View>
      );
    }
    const label = `${dateFormatter.formatLongDay(date)}: ${getDayLabel(date)}`;
    return onSelectDay ? (
      <Pressable
        key={date}
        aria-label={label}
        accessibilityState={{ selected: date === selectedDate }}
        className={className}
        onPress={() => onSelectDay(date)}
      >
        {renderDay(date)}
      </Pressable>
    ) : (
      <View key={date} accessible role="img" aria-label={label} className={className}>
        {renderDay(date)}
      </View>
    );
  }

  return (
    <View className="gap-2">
      <PeriodStepper
        periodName="month"
        hasPrevious={firstMonth === undefined || month > firstMonth}
        hasNext={month < getMonth(today)}
        onStep={(direction) => onChangeMonth(addMonths(month, direction))}
      >
        <Text variant="label" className="text-center">
          {dateFormatter.formatMonth(month)}
        </Text>
      </PeriodStepper>
      <View className="-mx-2 flex-row flex-wrap">
        {WEEKDAY_OFFSETS.map((offset) => (
          <View key={offset} aria-hidden className={cn(CELL_CLASS, 'h-7')}>
            <Text allowFontScaling={false} className="font-semibold text-[12px] text-muted">
              {dateFormatter.formatWeekday((locale.firstWeekday + offset) % 7, 'narrow')}
            </Text>
          </View>
        ))}
        {WEEKDAY_OFFSETS.slice(0, leadingCellCount).map((offset) => (
          <View key={`empty-${offset}`} className={CELL_CLASS} />
        ))}
        {listDates(range).map(renderCell)}
      </View>
    </View>
  );
}
