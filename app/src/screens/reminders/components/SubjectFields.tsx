import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Card } from '@/components/Card';
import { TextField } from '@/components/fields/TextField';
import type { ReminderType } from '@/domain/reminders/reminder';
import { canHaveDose, getDefaultScheduleKind } from '@/domain/reminders/reminderForm';

import type { ReminderFormProps } from '../hooks/useReminderForm';
import { TypeField } from './TypeField';

const TITLE_HINTS: Record<ReminderType, string> = {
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
      <TypeField value={type} onChange={changeType} />
      <TextField
        control={control}
        name="title"
        label="Name"
        hint={TITLE_HINTS[type]}
        autoCorrect={false}
        returnKeyType={canHaveDose(type) ? 'next' : 'done'}
        onSubmitEditing={() => canHaveDose(type) && form.setFocus('dose')}
      />
      {canHaveDose(type) && (
        <TextField
          control={control}
          name="dose"
          label="Dose"
          hint="Optional, such as 500 mg"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
        />
      )}
    </Card>
  );
}
