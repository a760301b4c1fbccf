import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import {
  toInstant,
  toLocalDate,
  toLocalTime,
  type LocalDate,
  type LocalTime,
} from '@/domain/dates/localDate';
import type { DateTimePickerProps } from '@/platform/dateTimePicker';
import { useToday } from '@/stores/clock';
import { useServices } from '@/stores/useServices';

import { Icon } from '../Icon';
import { Pressable } from '../Pressable';
import { Text } from '../Text';
import { Field, getInputBoxClass, type FieldProps } from './Field';

/** No daylight-saving transition falls on this date, so every time exists on it. */
const TIME_PICKER_DATE = '2027-01-15';

interface PickerFieldProps extends FieldProps {
  text: string;
  picker: Omit<DateTimePickerProps, 'title' | 'onDismiss'>;
}

function PickerField({ text, picker, ...fieldProps }: PickerFieldProps): ReactElement {
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <Field {...fieldProps}>
      <Pressable
        aria-label={`${fieldProps.label}: ${text}`}
        className={getInputBoxClass({
          isFocused: isOpen,
          isInvalid: fieldProps.errorMessage !== undefined,
        })}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      >
        <Text className="flex-1 py-2 font-medium text-lg">{text}</Text>
        <Icon icon={picker.mode === 'date' ? CalendarDays : Clock} color="accent" />
      </Pressable>
      {isOpen && (
        <DateTimePicker
          {...picker}
          title={fieldProps.label}
          onDismiss={() => setIsOpen(false)}
          onConfirm={(value) => {
            setIsOpen(false);
            picker.onConfirm(value);
          }}
        />
      )}
    </Field>
  );
}

interface DateFieldProps extends FieldProps {
  value: LocalDate;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
  onChange(value: LocalDate): void;
}

export function DateField({
  value,
  minimumDate,
  maximumDate,
  onChange,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { dateFormatter } = useServices();
  return (
    <PickerField
      {...fieldProps}
      text={dateFormatter.formatRelativeDay(value, useToday())}
      picker={{
        mode: 'date',
        value: toInstant(value, '12:00'),
        minimumDate: minimumDate === undefined ? undefined : toInstant(minimumDate, '00:00'),
        maximumDate: maximumDate === undefined ? undefined : toInstant(maximumDate, '23:59'),
        onConfirm: (date) => onChange(toLocalDate(date)),
      }}
    />
  );
}

interface TimeFieldProps extends FieldProps {
  value: LocalTime;
  onChange(value: LocalTime): void;
}

export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps): ReactElement {
  const { dateFormatter } = useServices();
  return (
    <PickerField
      {...fieldProps}
      text={dateFormatter.formatTime(value)}
      picker={{
        mode: 'time',
        value: toInstant(TIME_PICKER_DATE, value),
        onConfirm: (date) => onChange(toLocalTime(date)),
      }}
    />
  );
}
