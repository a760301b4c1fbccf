import { Button, Spinner, type ButtonProps } from '@heroui/react';
import type { ReactElement, ReactNode } from 'react';

interface BusyButtonProps extends ButtonProps {
  isBusy?: boolean;
  children: ReactNode;
}

/**
 * Shows a spinner and skips `onPress` while busy. It replaces Button's `isPending`, whose
 * announcement refers to the button by id and becomes an unlabelled image once the button unmounts.
 */
export function BusyButton({ isBusy, onPress, children, ...props }: BusyButtonProps): ReactElement {
  return (
    <Button {...props} onPress={isBusy ? undefined : onPress}>
      {isBusy && <Spinner size="sm" color="current" aria-label="Loading" />}
      {children}
    </Button>
  );
}
