import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Card } from '@/components/Card';
import { ChoiceChips } from '@/components/fields/ChoiceChips';
import { Field } from '@/components/fields/Field';
import { TextField } from '@/components/fields/TextField';
import { REMINDER_TYPES, type ReminderType } from '@/domain/reminders/reminder';
import { canHaveDose, getDefaultScheduleKind } from '@/domain/reminders/reminderForm';

import type { ReminderFormProps } from '../hooks/useReminderForm';
import { REMINDER_APPEARANCES } from '../reminderAppearance';

const TYPE_OPTIONS = REMINDER_TYPES.map((value) => ({
  value,
  label: REMINDER_APPEARANCES[value].label,
}));

const TITLE_PLACEHOLDERS: Record<ReminderType, string> = {
  medication: 'As on the packet',
  appointment: 'Who or where',
  lab: 'Which test',
  vaccine: 'Which vaccine',
};

/** The type, title and dose. */
export function SubjectFields({ form, context }: ReminderFormProps): ReactElement {
  const { control } = form;
  const { value: type, onChange } = useController({ control, name: 'type' }).field;

  function changeType(newType: ReminderType): void {
    if (newType === type) return;
    form.setValue('kind', getDefaultScheduleKind(newType, context), { shouldDirty: true });
    onChange(newType);
  }

  return (
    <Card className="gap-4">
      <Field label="Type">
        <ChoiceChips
          accessibleLabel="Type"
          options={TYPE_OPTIONS}
          value={type}
          onChange={changeType}
        />
      </Field>
      <TextField
        control={control}
        name="title"
        label="Name"
        placeholder={TITLE_PLACEHOLDERS[type]}
        autoCorrect={false}
        returnKeyType={canHaveDose(type) ? 'next' : 'done'}
        onSubmitEditing={() => canHaveDose(type) && form.setFocus('dose')}
      />
      {canHaveDose(type) && (
        <TextField
          control={control}
          name="dose"
          label="Dose"
          hint="Optional"
          placeholder="Amount and unit"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
        />
      )}
    </Card>
  );
}
