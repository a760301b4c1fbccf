import { useRef, type ReactElement } from 'react';
import { Modal, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { toInstant, toLocalDate, toLocalTime } from '@/domain/dates/localDate';
import type { DateTimePickerProps } from '@/platform/dateTimePicker';

export function BrowserDateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactElement {
  const inputRef = useRef<HTMLInputElement>(null);

  function confirmValue(): void {
    const input = inputRef.current;
    if (!input?.reportValidity()) return;
    onConfirm(
      mode === 'date'
        ? toInstant(input.value, '12:00')
        : toInstant(toLocalDate(value), input.value),
    );
  }

  return (
    <Modal transparent aria-label={title} onRequestClose={onDismiss}>
      <View className="flex-1 justify-center bg-backdrop p-5">
        <Card className="p-5">
          <Text variant="heading">{title}</Text>
          <input
            ref={inputRef}
            required
            type={mode}
            data-testid="date-time-picker"
            aria-label={title}
            defaultValue={mode === 'date' ? toLocalDate(value) : toLocalTime(value)}
            min={minimumDate && toLocalDate(minimumDate)}
            max={maximumDate && toLocalDate(maximumDate)}
            className="min-h-13 rounded-2xl bg-surface-secondary px-3.5 font-medium text-lg text-foreground"
          />
          <Button label="Done" onPress={confirmValue} />
          <Button label="Cancel" variant="text" onPress={onDismiss} />
        </Card>
      </View>
    </Modal>
  );
}
