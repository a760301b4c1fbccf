import { cn } from 'heroui-native/utils';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from './ListRow';
import { Pressable } from './Pressable';

interface SwitchRowProps extends Omit<ComponentProps<typeof ListRow>, 'trailing' | 'onPress'> {
  isOn: boolean;
  isDisabled?: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, so that its label is part of the target. */
export function SwitchRow({
  isOn,
  isDisabled = false,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const track = (
    <View
      className={cn(
        'h-7.5 w-12.5 justify-center rounded-full px-1',
        isOn ? 'items-end bg-accent' : 'bg-border',
        isDisabled && 'opacity-50',
      )}
    >
      <View className="size-5.5 rounded-full bg-surface" />
    </View>
  );
  return (
    <Pressable
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.description}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
    >
      <ListRow {...rowProps} trailing={track} />
    </Pressable>
  );
}
