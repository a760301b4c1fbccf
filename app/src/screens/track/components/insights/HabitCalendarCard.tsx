import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { CalendarDay, MonthCalendar } from '@/components/MonthCalendar';
import { Text } from '@/components/Text';
import { getMonth, type LocalDate, type LocalMonth } from '@/domain/dates/localDate';
import { groupItems } from '@/domain/lists/groupItems';
import { formatCount } from '@/domain/text/formatCount';
import { useServices } from '@/stores/useServices';
import { useSnapshot } from '@/stores/useSnapshot';
import { ACTION_APPEARANCES } from '@/theme/actionAppearance';

const EMPTY_LEVEL = {
  minHabitCount: 0,
  label: 'None',
  dot: 'border border-separator',
  text: 'text-muted',
};

/** Ascending by the number of different habits logged in a day. */
const HABIT_COUNT_LEVELS = [
  EMPTY_LEVEL,
  { minHabitCount: 1, label: '1–2', dot: 'bg-accent/15', text: '' },
  { minHabitCount: 3, label: '3–4', dot: 'bg-accent/35', text: 'font-bold' },
  {
    minHabitCount: 5,
    label: '5–6 habits',
    dot: 'bg-accent',
    text: 'font-bold text-accent-foreground',
  },
];

export function HabitCalendarCard({ initialMonth }: { initialMonth: LocalMonth }): ReactElement {
  const { database, dateFormatter } = useServices();
  const [month, setMonth] = useState(initialMonth);
  const [selectedDate, setSelectedDate] = useState<LocalDate>();
  const actionLogs = useSnapshot(database.actionLogs);
  const logsByDate = useMemo(
    () => groupItems(actionLogs.listMonth(month), ({ localDate }) => localDate),
    [actionLogs, month],
  );

  function listHabitLabels(date: LocalDate): string[] {
    return [
      ...new Set(
        logsByDate.get(date)?.map(({ actionTypeId }) => ACTION_APPEARANCES[actionTypeId].label),
      ),
    ];
  }

  function renderDay(date: LocalDate): ReactElement {
    const habitCount = listHabitLabels(date).length;
    const { dot, text } =
      HABIT_COUNT_LEVELS.findLast(({ minHabitCount }) => habitCount >= minHabitCount) ??
      EMPTY_LEVEL;
    return <CalendarDay date={date} className={dot} textClassName={text} />;
  }

  return (
    <Card>
      <MonthCalendar
        month={month}
        firstMonth={actionLogs.listMonths()[0] ?? initialMonth}
        selectedDate={selectedDate}
        renderDay={renderDay}
        getDayLabel={(date) => formatCount(listHabitLabels(date).length, 'habit')}
        onChangeMonth={setMonth}
        onSelectDay={setSelectedDate}
      />
      <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4">
        {HABIT_COUNT_LEVELS.map(({ label, dot }) => (
          <View key={label} className="flex-row items-center gap-1.5">
            <View className={`size-3 rounded-full ${dot}`} />
            <Text variant="footnote">{label}</Text>
          </View>
        ))}
      </View>
      {selectedDate !== undefined && getMonth(selectedDate) === month && (
        <View accessible aria-live="polite" className="rounded-2xl bg-background p-3">
          <Text variant="label">{dateFormatter.formatLongDay(selectedDate)}</Text>
          <Text variant="caption">
            {listHabitLabels(selectedDate).join(', ') || 'Nothing logged'}
          </Text>
        </View>
      )}
    </Card>
  );
}
