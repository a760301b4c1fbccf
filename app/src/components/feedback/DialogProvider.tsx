import { Dialog } from 'heroui-native/dialog';
import {
  createContext,
  use,
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { FadeIn } from 'react-native-reanimated';

import { Button } from '../Button';

const MAX_HEIGHT_RATIO = 0.86;

interface DialogRequest {
  title: string;
  body: string;
  confirmLabel: string;
  /** Null omits the cancel button. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

/** Resolves to true on confirmation, and to false on any other dismissal. */
type Confirm = (request: DialogRequest) => Promise<boolean>;

interface DialogState extends DialogRequest {
  resolve(isConfirmed: boolean): void;
}

const ConfirmContext = createContext<Confirm | null>(null);

export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext);
  if (!confirm) throw new Error('useConfirm requires a DialogProvider ancestor');
  return confirm;
}

export function DialogProvider({ children }: { children: ReactNode }): ReactElement {
  const [dialog, setDialog] = useState<DialogState | null>(null);

  const { height: windowHeight } = useWindowDimensions();

  const confirm = useCallback<Confirm>((request) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setDialog({ ...request, resolve }));
  }, []);

  function closeDialog(isConfirmed: boolean): void {
    dialog?.resolve(isConfirmed);
    setDialog(null);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {dialog && (
        <Dialog isOpen onOpenChange={() => closeDialog(false)}>
          <Dialog.Portal unstable_accessibilityContainerViewIsModal>
            <Dialog.Overlay />
            <Dialog.Content
              animation={{ entering: FadeIn.duration(150) }}
              isSwipeable={false}
              className="gap-5"
              style={{ maxHeight: windowHeight * MAX_HEIGHT_RATIO }}
            >
              <ScrollView contentContainerClassName="gap-2" alwaysBounceVertical={false}>
                <Dialog.Title className="font-bold text-xl">{dialog.title}</Dialog.Title>
                <Dialog.Description>{dialog.body}</Dialog.Description>
              </ScrollView>
              <View className="gap-2">
                <Button
                  label={dialog.confirmLabel}
                  variant={dialog.isDestructive ? 'danger' : 'primary'}
                  onPress={() => closeDialog(true)}
                />
                {dialog.cancelLabel !== null && (
                  <Button
                    label={dialog.cancelLabel ?? 'Cancel'}
                    variant="secondary"
                    onPress={() => closeDialog(false)}
                  />
                )}
              </View>
            </Dialog.Content>
          </Dialog.Portal>
        </Dialog>
      )}
    </ConfirmContext>
  );
}
