import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm(value: Date): void;
  onDismiss(): void;
}

/** A modal picker that is open for as long as it is mounted. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
