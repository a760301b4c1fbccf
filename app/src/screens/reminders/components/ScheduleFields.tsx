import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useRef, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DateField } from '@/components/fields/DateTimeField';
import { FieldError } from '@/components/fields/Field';
import { SegmentedControl } from '@/components/fields/SegmentedControl';
import { Notice } from '@/components/Notice';
import { isScheduleLocked } from '@/domain/reminders/reminderForm';
import { SCHEDULE_KINDS, type ScheduleKind } from '@/domain/reminders/schedule';
import { useToday } from '@/stores/clock';

import type { ReminderFormProps } from '../hooks/useReminderForm';
import { IntervalField } from './IntervalField';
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

  // A purchase selects the locked schedule that led to it.
  const requestedKindRef = useRef<ScheduleKind | null>(null);
  useEffect(() => {
    const requestedKind = requestedKindRef.current;
    if (!context.isPro || requestedKind === null) return;
    requestedKindRef.current = null;
    form.setValue('kind', requestedKind, { shouldDirty: true });
  }, [context.isPro, form]);

  function changeKind(newKind: ScheduleKind): void {
    const isLocked = isScheduleLocked(type, newKind, context);
    requestedKindRef.current = isLocked ? newKind : null;
    if (isLocked) navigation.navigate('Pro');
    else kindField.onChange(newKind);
  }

  function changeToAppointment(): void {
    requestedKindRef.current = null;
    kindField.onChange('once');
    form.setValue('type', 'appointment', { shouldDirty: true });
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
        <Notice
          icon={Lock}
          tone="accent"
          title="Need just one date?"
          body="Appointments are free. Other schedules need Sorrel Pro."
        >
          <Button label="Make it an appointment" isCompact onPress={changeToAppointment} />
        </Notice>
      )}
      <Card className="gap-4">
        {kind === 'weekly' && <WeekdaysField form={form} />}
        {kind === 'interval' && (
          <>
            <IntervalField form={form} />
            <DateField label="First day" {...dateProps} />
          </>
        )}
        {kind === 'once' && <DateField label="Date" minimumDate={today} {...dateProps} />}
        <TimesField form={form} />
      </Card>
    </>
  );
}
