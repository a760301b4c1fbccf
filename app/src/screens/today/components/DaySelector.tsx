import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';

import { Card } from '@/components/Card';
import { PeriodStepper } from '@/components/fields/PeriodStepper';
import { Icon } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { addDays, toInstant, toLocalDate, type LocalDate } from '@/domain/dates/localDate';
import { useToday } from '@/stores/clock';
import { useServices } from '@/stores/useServices';

export function DaySelector({
  date,
  onChange,
}: {
  date: LocalDate;
  onChange(date: LocalDate): void;
}): ReactElement {
  const { dateFormatter, DateTimePicker } = useServices();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dayText = dateFormatter.formatRelativeDay(date, today);

  return (
    <Card className="p-2">
      <PeriodStepper
        periodName="day"
        hasNext={date < today}
        onStep={(direction) => onChange(addDays(date, direction))}
      >
        <Pressable
          aria-label={`Day: ${dayText}`}
          className="min-h-11 max-w-full flex-row items-center gap-1 px-2"
          onPress={() => setIsPickerOpen(true)}
        >
          <Text variant="label" className="shrink text-center">
            {dayText}
          </Text>
          <Icon icon={ChevronDown} color="muted" size={16} />
        </Pressable>
      </PeriodStepper>
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title="Day"
          value={toInstant(date, '12:00')}
          maximumDate={toInstant(today, '23:59')}
          onDismiss={() => setIsPickerOpen(false)}
          onConfirm={(value) => {
            setIsPickerOpen(false);
            onChange(toLocalDate(value));
          }}
        />
      )}
    </Card>
  );
}
