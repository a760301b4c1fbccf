import { Toast, useToast } from 'heroui-native/toast';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';

import { Pressable } from '../Pressable';
import { Text } from '../Text';
import { useAnnounce } from './useAnnounce';
import { useRunWrite } from './useRunWrite';

const TOAST_DURATION_MILLISECONDS = 5000;

/** `undo` adds an Undo button. It may write to the store: a failure is reported to the user. */
type ShowToast = (message: string, options?: { undo?(): void }) => void;

/** A new toast replaces the visible one, so Undo always refers to the latest action. */
export function useShowToast(): ShowToast {
  const { toast } = useToast();
  const announce = useAnnounce();
  const runWrite = useRunWrite();

  return useCallback<ShowToast>(
    (message, { undo } = {}) => {
      announce(message);
      // The keyboard would cover the toast.
      Keyboard.dismiss();
      toast.hide('all');
      toast.show({
        duration: TOAST_DURATION_MILLISECONDS,
        component: (props) => (
          <Toast
            {...props}
            placement="bottom"
            className="min-h-14 flex-row items-center gap-2 bg-foreground py-1.5 pr-2 pl-5"
          >
            <Text className="flex-1 py-1 font-medium leading-snug text-background">{message}</Text>
            {undo && (
              <Pressable
                className="min-h-11 justify-center rounded-3xl bg-background/15 px-4"
                onPress={() => {
                  props.hide(props.id);
                  runWrite(undo);
                }}
              >
                <Text variant="label" className="text-background">
                  Undo
                </Text>
              </Pressable>
            )}
          </Toast>
        ),
      });
    },
    [announce, runWrite, toast],
  );
}
