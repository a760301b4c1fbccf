import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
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
import { listDoses } from '@/domain/reminders/doseQueries';
import { findFirstMedicationDate, findFirstReminderDate } from '@/domain/reminders/reminderQueries';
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

/** A day with an appointment, lab test or vaccine, and no medication dose. */
const TASK_DAY_APPEARANCE: DayAppearance = { label: 'Reminder', icon: Bell, tone: 'blue' };

function DayMark({
  date,
  appearance,
}: {
  date: LocalDate;
  appearance?: DayAppearance;
}): ReactElement {
  if (!appearance) return <CalendarDay date={date} />;
  const { icon, tone } = appearance;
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
  const appearancesByDate = useMemo(() => {
    const range = getMonthRange(month);
    const appearances = new Map<LocalDate, DayAppearance>();
    for (const { localDate } of listDoses(records, range, now)) {
      appearances.set(localDate, TASK_DAY_APPEARANCE);
    }
    for (const day of calculateAdherence(records, range, now).days) {
      appearances.set(day.localDate, DAY_APPEARANCES[getDayStatus(day)]);
    }
    return appearances;
  }, [month, now, records]);
  const hasMedicationHistory = findFirstMedicationDate(records) !== undefined;
  const hasTaskDay = [...appearancesByDate.values()].includes(TASK_DAY_APPEARANCE);
  const legendItems = hasMedicationHistory ? Object.values(DAY_APPEARANCES) : [];
  if (hasTaskDay || !hasMedicationHistory) legendItems.push(TASK_DAY_APPEARANCE);

  function getDayLabel(date: LocalDate): string {
    return appearancesByDate.get(date)?.label ?? 'No doses';
  }

  function selectMonth(newMonth: LocalMonth): void {
    onSelectDate(newMonth === getMonth(today) ? today : getMonthRange(newMonth).endDate);
  }

  return (
    <Card>
      <MonthCalendar
        month={month}
        firstMonth={getMonth(findFirstReminderDate(records) ?? today)}
        selectedDate={selectedDate}
        renderDay={(date) => <DayMark date={date} appearance={appearancesByDate.get(date)} />}
        getDayLabel={getDayLabel}
        onChangeMonth={selectMonth}
        onSelectDay={onSelectDate}
      />
      <Separator />
      <View aria-hidden className="flex-row flex-wrap justify-between gap-x-3 gap-y-1">
        {legendItems.map(({ label, icon, tone }) => (
          <View key={label} className="flex-row items-center gap-1">
            <Icon icon={icon} color={tone} size={14} />
            <Text variant="footnote">{label}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
