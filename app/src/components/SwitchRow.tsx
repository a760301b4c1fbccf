import { Switch } from 'heroui-native/switch';
import type { ComponentProps, ReactElement } from 'react';

import { ListRow } from './ListRow';

const SWITCH_HIT_SLOP = 12;

interface SwitchRowProps extends Omit<ComponentProps<typeof ListRow>, 'trailing' | 'onPress'> {
  isOn: boolean;
  isDisabled?: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({
  isOn,
  isDisabled,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          hitSlop={SWITCH_HIT_SLOP}
          isSelected={isOn}
          isDisabled={isDisabled}
          onSelectedChange={onChange}
        />
      }
    />
  );
}
