import { AlertDialog, Button } from '@heroui/react';
import type { ReactElement, ReactNode } from 'react';

import { BusyButton } from './BusyButton';

interface ConfirmDialogProps {
  title: string;
  cancelLabel: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isPending?: boolean;
  /** Focuses the confirm button, so that Enter confirms. */
  isConfirmDefault?: boolean;
  onCancel(): void;
  onConfirm(): void;
  children: ReactNode;
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { title, cancelLabel, confirmLabel, isDestructive, isPending, children } = props;
  return (
    <AlertDialog.Backdrop isOpen isKeyboardDismissDisabled={false} onOpenChange={props.onCancel}>
      <AlertDialog.Container>
        <AlertDialog.Dialog>
          <AlertDialog.Header>
            <AlertDialog.Heading className="text-xl font-bold">{title}</AlertDialog.Heading>
          </AlertDialog.Header>
          <AlertDialog.Body className="flex flex-col gap-3 text-base">{children}</AlertDialog.Body>
          <AlertDialog.Footer className="flex-wrap">
            <Button variant="tertiary" onPress={props.onCancel}>
              {cancelLabel}
            </Button>
            <BusyButton
              variant={isDestructive ? 'danger' : 'primary'}
              autoFocus={props.isConfirmDefault}
              isBusy={isPending}
              onPress={props.onConfirm}
            >
              {confirmLabel}
            </BusyButton>
          </AlertDialog.Footer>
        </AlertDialog.Dialog>
      </AlertDialog.Container>
    </AlertDialog.Backdrop>
  );
}
