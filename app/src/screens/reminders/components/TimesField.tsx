import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { useSinglePress } from '@/components/feedback/useSinglePress';
import { TimeField } from '@/components/fields/DateTimeField';
import { FieldError } from '@/components/fields/Field';
import { IconButton } from '@/components/IconButton';
import type { LocalTime } from '@/domain/dates/localDate';
import { suggestAdditionalTime } from '@/domain/reminders/reminderForm';

import type { ReminderFormProps } from '../hooks/useReminderForm';

export function TimesField({ form }: Pick<ReminderFormProps, 'form'>): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'times' });
  const guardPress = useSinglePress();
  const times = field.value;
  const hasSeveralTimes = times.length > 1;
  const additionalTime = suggestAdditionalTime(times);

  function changeTime(changedIndex: number, newTime: LocalTime): void {
    field.onChange(times.map((time, index) => (index === changedIndex ? newTime : time)));
  }

  function removeTime(removedIndex: number): void {
    field.onChange(times.filter((_, index) => index !== removedIndex));
  }

  return (
    <View className="gap-3">
      {times.map((time, index) => (
        <View key={index} className="flex-row items-end gap-2">
          <View className="flex-1">
            <TimeField
              label={hasSeveralTimes ? `Time ${index + 1}` : 'Time'}
              value={time}
              onChange={(newTime) => changeTime(index, newTime)}
            />
          </View>
          {hasSeveralTimes && (
            <View className="pb-1">
              <IconButton
                icon={Trash}
                accessibleLabel={`Remove time ${index + 1}`}
                onPress={() => guardPress(() => removeTime(index))}
              />
            </View>
          )}
        </View>
      ))}
      {fieldState.error?.message !== undefined && <FieldError message={fieldState.error.message} />}
      {additionalTime !== undefined && (
        <Button
          label="Add a time"
          icon={Plus}
          variant="text"
          isCompact
          className="-my-1 self-start px-1"
          onPress={() => field.onChange([...times, additionalTime])}
        />
      )}
    </View>
  );
}
