import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { Card } from '@/components/Card';
import { DateField } from '@/components/fields/DateTimeField';
import { FieldError } from '@/components/fields/Field';
import { FieldRow } from '@/components/fields/FieldRow';
import { SegmentedControl } from '@/components/fields/SegmentedControl';
import { TextField } from '@/components/fields/TextField';
import { Footnote } from '@/components/Footnote';
import { Text } from '@/components/Text';
import { isScheduleLocked } from '@/domain/reminders/reminderForm';
import { SCHEDULE_KINDS, type ScheduleKind } from '@/domain/reminders/schedule';
import { useToday } from '@/stores/clock';

import type { ReminderFormProps } from '../hooks/useReminderForm';
import { TimesField } from './TimesField';
import { WeekdaysField } from './WeekdaysField';

const KIND_LABELS: Record<ScheduleKind, string> = {
  daily: 'Daily',
  weekly: 'Weekly',
  interval: 'Interval',
  once: 'Once',
};

export function ScheduleFields({ form, context }: ReminderFormProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const { control } = form;
  const type = useWatch({ control, name: 'type' });
  const { field: kindField, fieldState: kindState } = useController({ control, name: 'kind' });
  const { field: dateField, fieldState: dateState } = useController({ control, name: 'date' });
  const kind = kindField.value;
  const dateProps = {
    value: dateField.value,
    errorMessage: dateState.error?.message,
    onChange: dateField.onChange,
  };

  function changeKind(newKind: ScheduleKind): void {
    if (isScheduleLocked(type, newKind, context)) navigation.navigate('Pro');
    else kindField.onChange(newKind);
  }

  return (
    <>
      <SegmentedControl
        accessibleLabel="How often"
        options={SCHEDULE_KINDS.map((value) => ({
          value,
          label: KIND_LABELS[value],
          isLocked: isScheduleLocked(type, value, context),
        }))}
        value={kind}
        onChange={changeKind}
      />
      {kindState.error?.message !== undefined && <FieldError message={kindState.error.message} />}
      {type !== 'medication' && isScheduleLocked(type, 'once', context) && (
        <Footnote icon={Lock}>
          Other schedules need Sorrel Pro. To set one date for free, choose Appointment.
        </Footnote>
      )}
      <Card className="gap-4">
        {kind === 'weekly' && <WeekdaysField form={form} />}
        {kind === 'interval' && (
          <FieldRow>
            <TextField
              control={control}
              name="intervalDays"
              label="Repeat every"
              inputMode="numeric"
              selectTextOnFocus
              trailing={<Text className="text-muted">days</Text>}
            />
            <DateField label="First day" {...dateProps} />
          </FieldRow>
        )}
        {kind === 'once' && <DateField label="Date" minimumDate={today} {...dateProps} />}
        <TimesField form={form} />
      </Card>
    </>
  );
}
