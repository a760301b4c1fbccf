import { cn } from 'heroui-native/utils';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../Icon';
import { Pressable } from '../Pressable';
import { Text } from '../Text';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
}

interface ChoiceChipsProps<Value> {
  accessibleLabel: string;
  options: readonly ChoiceOption<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

/** A single choice among options that wrap onto several lines. */
export function ChoiceChips<Value>({
  accessibleLabel,
  options,
  value,
  onChange,
}: ChoiceChipsProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={accessibleLabel} className="flex-row flex-wrap gap-2">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            className={cn(
              'min-h-11 max-w-full flex-row items-center gap-1.5 rounded-3xl px-4 py-1',
              isSelected ? 'bg-accent' : 'bg-surface-secondary',
            )}
            onPress={() => onChange(option.value)}
          >
            {isSelected && <Icon icon={Check} color="accent-foreground" size={16} />}
            <Text className={cn('shrink font-medium', isSelected && 'text-accent-foreground')}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
