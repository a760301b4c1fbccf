import type { WarningSignsSection } from '@content/warningSigns';
import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';

import { Button } from './Button';

interface WarningSignsButtonProps extends Pick<ComponentProps<typeof Button>, 'variant'> {
  leadingSectionId?: WarningSignsSection['id'];
}

export function WarningSignsButton({
  leadingSectionId,
  variant,
}: WarningSignsButtonProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      label="Warning signs"
      variant={variant}
      isCompact
      onPress={() => navigation.navigate('WarningSigns', { leadingSectionId })}
    />
  );
}
