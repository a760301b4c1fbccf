import { cn } from 'heroui-native/utils';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '@/theme/useIsLargeText';

import { Icon } from '../Icon';
import { Pressable } from '../Pressable';
import { Text } from '../Text';
import type { ChoiceOption } from './ChoiceChips';

const MAX_OPTION_COUNT = 4;

interface SegmentOption<Value> extends ChoiceOption<Value> {
  /** Marks an option that needs Pro. `onChange` still fires, so that the caller can offer it. */
  isLocked?: boolean;
}

interface SegmentedControlProps<Value> {
  accessibleLabel: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A single choice among up to four short options. */
export function SegmentedControl<Value>({
  accessibleLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const isLargeText = useIsLargeText();
  const isGrid = isLargeText && options.length === MAX_OPTION_COUNT;
  return (
    <View
      role="radiogroup"
      aria-label={accessibleLabel}
      className={cn('flex-row rounded-3xl bg-default px-0.5', isLargeText && 'flex-wrap')}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.isLocked ? `${option.label}, needs Pro` : option.label}
            className={cn('min-h-11 grow px-0.5 py-1', isGrid && 'min-w-2/5')}
            onPress={() => onChange(option.value)}
          >
            <View
              className={cn(
                'grow flex-row items-center justify-center gap-1 rounded-3xl px-1.5',
                isSelected && 'bg-segment',
              )}
            >
              <Text
                variant="caption"
                className={cn('font-semibold', isSelected && 'text-foreground')}
              >
                {option.label}
              </Text>
              {option.isLocked && <Icon icon={Lock} color="muted" size={13} />}
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
