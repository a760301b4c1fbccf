import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Contrast from 'lucide-react-native/icons/contrast';
import X from 'lucide-react-native/icons/x';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Separator } from '@/components/ListGroup';
import { CalendarDay, MonthCalendar } from '@/components/MonthCalendar';
import { Text } from '@/components/Text';
import {
  getMonth,
  getMonthRange,
  toLocalDate,
  type LocalDate,
  type LocalMonth,
} from '@/domain/dates/localDate';
import { calculateAdherence, getDayStatus, type DayStatus } from '@/domain/reminders/adherence';
import { findFirstMedicationDate } from '@/domain/reminders/reminderQueries';
import { useNow } from '@/stores/clock';
import { useReminderRecords } from '@/stores/useReminderRecords';
import { TONE_CLASSES, type Tone } from '@/theme/colors';

interface DayAppearance {
  label: string;
  icon: LucideIcon;
  tone: Tone;
}

const DAY_APPEARANCES: Record<DayStatus, DayAppearance> = {
  allTaken: { label: 'All taken', icon: Check, tone: 'success' },
  someTaken: { label: 'Some taken', icon: Contrast, tone: 'warning' },
  noneTaken: { label: 'None taken', icon: X, tone: 'danger' },
  pending: { label: 'To come', icon: Clock, tone: 'muted' },
};

function DayMark({ date, status }: { date: LocalDate; status?: DayStatus }): ReactElement {
  if (!status) return <CalendarDay date={date} />;
  const { icon, tone } = DAY_APPEARANCES[status];
  return (
    <View
      className={`w-full max-w-10 items-center rounded-[13px] pt-0.5 pb-1 ${TONE_CLASSES[tone].tint}`}
    >
      <CalendarDay date={date} className="h-5.5" />
      <Icon icon={icon} color={tone} size={14} />
    </View>
  );
}

interface AdherenceCalendarProps {
  /** The calendar shows this date's month. */
  selectedDate: LocalDate;
  onSelectDate(date: LocalDate): void;
}

export function AdherenceCalendar({
  selectedDate,
  onSelectDate,
}: AdherenceCalendarProps): ReactElement {
  const records = useReminderRecords();
  const now = useNow();
  const today = toLocalDate(now);
  const month = getMonth(selectedDate);
  const statusesByDate = useMemo(() => {
    const { days } = calculateAdherence(records, getMonthRange(month), now);
    return new Map(days.map((day) => [day.localDate, getDayStatus(day)]));
  }, [month, now, records]);

  function getDayLabel(date: LocalDate): string {
    const status = statusesByDate.get(date);
    return status ? DAY_APPEARANCES[status].label : 'No doses';
  }

  function selectMonth(newMonth: LocalMonth): void {
    onSelectDate(newMonth === getMonth(today) ? today : getMonthRange(newMonth).endDate);
  }

  return (
    <Card>
      <MonthCalendar
        month={month}
        firstMonth={getMonth(findFirstMedicationDate(records) ?? today)}
        selectedDate={selectedDate}
        renderDay={(date) => <DayMark date={date} status={statusesByDate.get(date)} />}
        getDayLabel={getDayLabel}
        onChangeMonth={selectMonth}
        onSelectDay={onSelectDate}
      />
      <Separator />
      <View aria-hidden className="flex-row flex-wrap justify-center gap-x-3 gap-y-1">
        {Object.values(DAY_APPEARANCES).map(({ label, icon, tone }) => (
          <View key={label} className="flex-row items-center gap-1">
            <Icon icon={icon} color={tone} size={14} />
            <Text variant="footnote">{label}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
