import { Button as HeroButton } from 'heroui-native/button';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Icon } from './Icon';

interface IconButtonProps {
  icon: LucideIcon;
  accessibleLabel: string;
  isDisabled?: boolean;
  onPress(): void;
}

export function IconButton({
  icon,
  accessibleLabel,
  isDisabled,
  onPress,
}: IconButtonProps): ReactElement {
  return (
    <HeroButton
      isIconOnly
      variant="tertiary"
      aria-label={accessibleLabel}
      isDisabled={isDisabled}
      className="size-11 bg-surface-secondary"
      onPress={() => onPress()}
    >
      <Icon icon={icon} />
    </HeroButton>
  );
}
