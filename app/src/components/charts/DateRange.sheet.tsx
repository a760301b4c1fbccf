import { useState, type ReactElement } from 'react';

import type { DateRange } from '@/domain/dates/localDate';
import { useToday } from '@/stores/clock';

import { Button } from '../Button';
import { DateField } from '../fields/DateTimeField';
import { Sheet } from '../layout/Sheet';

interface DateRangeSheetProps {
  initialRange: DateRange;
  onConfirm(range: DateRange): void;
  onClose(): void;
}

export function DateRangeSheet({
  initialRange,
  onConfirm,
  onClose,
}: DateRangeSheetProps): ReactElement {
  const today = useToday();
  const [{ startDate, endDate }, setRange] = useState(initialRange);
  const isOrdered = startDate <= endDate;

  return (
    <Sheet title="Choose dates" onClose={onClose}>
      <DateField
        label="From"
        value={startDate}
        maximumDate={today}
        onChange={(date) => setRange({ startDate: date, endDate })}
      />
      <DateField
        label="To"
        value={endDate}
        maximumDate={today}
        errorMessage={isOrdered ? undefined : 'Choose a day on or after the first.'}
        onChange={(date) => setRange({ startDate, endDate: date })}
      />
      <Button
        label="Use these dates"
        isDisabled={!isOrdered}
        onPress={() => {
          onConfirm({ startDate, endDate });
          onClose();
        }}
      />
    </Sheet>
  );
}
