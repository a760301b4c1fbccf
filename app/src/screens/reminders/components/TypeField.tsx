import { cn } from 'heroui-native/utils';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Field } from '@/components/fields/Field';
import { Icon } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { REMINDER_TYPES, type ReminderType } from '@/domain/reminders/reminder';
import { useIsLargeText } from '@/theme/useIsLargeText';

import { REMINDER_APPEARANCES } from '../reminderAppearance';

interface TypeFieldProps {
  value: ReminderType;
  onChange(type: ReminderType): void;
}

export function TypeField({ value, onChange }: TypeFieldProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Field label="Type">
      <View role="radiogroup" aria-label="Type" className="flex-row flex-wrap gap-2">
        {REMINDER_TYPES.map((type) => {
          const { label, icon, tone } = REMINDER_APPEARANCES[type];
          const isSelected = type === value;
          return (
            <Pressable
              key={type}
              role="radio"
              aria-checked={isSelected}
              className={cn(
                'min-h-13 grow flex-row items-center justify-center gap-1.5 rounded-2xl px-1.5 py-2',
                isLargeText ? 'w-full' : 'min-w-[48%]',
                isSelected ? 'bg-accent' : 'bg-surface-secondary',
              )}
              onPress={() => onChange(type)}
            >
              <Icon
                icon={isSelected ? Check : icon}
                color={isSelected ? 'accent-foreground' : tone}
                size={18}
              />
              <Text
                variant="caption"
                className={cn(
                  'shrink font-semibold',
                  isSelected ? 'text-accent-foreground' : 'text-foreground',
                )}
              >
                {label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
}
