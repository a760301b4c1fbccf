import { useState, type ReactElement } from 'react';

import { Card } from '@/components/Card';
import { PeriodButton } from '@/components/fields/PeriodButton';
import { PeriodStepper } from '@/components/fields/PeriodStepper';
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

  return (
    <Card className="p-1.5">
      <PeriodStepper
        periodName="day"
        hasNext={date < today}
        onStep={(direction) => onChange(addDays(date, direction))}
      >
        <PeriodButton
          accessibleLabel="Day"
          text={dateFormatter.formatRelativeDay(date, today)}
          onPress={() => setIsPickerOpen(true)}
        />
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
