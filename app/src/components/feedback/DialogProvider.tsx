import { Dialog } from 'heroui-native/dialog';
import { useToast } from 'heroui-native/toast';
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
import { createStore, useStore } from 'zustand';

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

interface DialogProviderProps {
  /** While true, no dialog is shown and requests stay queued. */
  isSuspended?: boolean;
  children: ReactNode;
}

export function DialogProvider({
  isSuspended = false,
  children,
}: DialogProviderProps): ReactElement {
  const [queue] = useState(() => createStore<DialogState[]>(() => []));
  const dialog = useStore(queue, (dialogs) => dialogs[0]);
  const { toast } = useToast();
  const { height: windowHeight } = useWindowDimensions();

  // A request waits for the open dialog, so that a question never changes under the user's finger.
  const confirm = useCallback<Confirm>(
    async (request) => {
      // A double tap makes the same request twice.
      if (queue.getState().some(({ title }) => title === request.title)) return false;
      Keyboard.dismiss();
      toast.hide('all');
      return new Promise((resolve) =>
        queue.setState((dialogs) => [...dialogs, { ...request, resolve }], true),
      );
    },
    [queue, toast],
  );

  function closeDialog(isConfirmed: boolean): void {
    queue.setState((dialogs) => dialogs.filter((other) => other !== dialog), true);
    dialog?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {dialog && !isSuspended && (
        <Dialog isOpen onOpenChange={() => closeDialog(false)}>
          <Dialog.Portal unstable_accessibilityContainerViewIsModal>
            <Dialog.Overlay />
            <Dialog.Content
              animation={{ entering: FadeIn.duration(150) }}
              isSwipeable={false}
              className="gap-5 border border-separator"
              style={{ maxHeight: windowHeight * MAX_HEIGHT_RATIO }}
            >
              <ScrollView
                tabIndex={0}
                contentContainerClassName="gap-2"
                alwaysBounceVertical={false}
              >
                <Dialog.Title maxFontSizeMultiplier={1.6} className="font-bold text-xl">
                  {dialog.title}
                </Dialog.Title>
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
