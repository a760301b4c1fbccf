import { cn } from 'heroui-native/utils';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Field } from '@/components/fields/Field';
import { Icon } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { listWeekdays } from '@/domain/reminders/reminderText';
import { useServices } from '@/stores/useServices';

import type { ReminderFormProps } from '../hooks/useReminderForm';

export function WeekdaysField({ form }: Pick<ReminderFormProps, 'form'>): ReactElement {
  const { dateFormatter, locale } = useServices();
  const { field, fieldState } = useController({ control: form.control, name: 'days' });
  const days = field.value;

  return (
    <Field label="Days" errorMessage={fieldState.error?.message}>
      <View className="flex-row flex-wrap gap-2">
        {listWeekdays(locale.firstWeekday).map((weekday) => {
          const isSelected = days.includes(weekday);
          const otherDays = days.filter((day) => day !== weekday);
          return (
            <Pressable
              key={weekday}
              role="checkbox"
              aria-checked={isSelected}
              aria-label={dateFormatter.formatWeekday(weekday, 'long')}
              className={cn(
                'min-h-11 min-w-18 flex-row items-center justify-center gap-1 rounded-3xl px-2.5 py-1',
                isSelected ? 'bg-accent' : 'bg-surface-secondary',
              )}
              onPress={() => field.onChange(isSelected ? otherDays : [...otherDays, weekday])}
            >
              {isSelected && <Icon icon={Check} color="accent-foreground" size={14} />}
              <Text className={cn('font-medium', isSelected && 'text-accent-foreground')}>
                {dateFormatter.formatWeekday(weekday, 'short')}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
}
