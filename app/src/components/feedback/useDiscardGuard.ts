import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirm } from './DialogProvider';

export function useConfirmDiscard(): () => Promise<boolean> {
  const confirm = useConfirm();
  return () =>
    confirm({
      title: 'Discard what you entered?',
      body: 'It hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
}

/**
 * Asks before the screen is left while `hasUnsavedInput` is true.
 * Call the returned `allowLeaving` after a save, before navigating away.
 */
export function useDiscardGuard(hasUnsavedInput: boolean): { allowLeaving(): void } {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (isLeavingAllowedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return {
    allowLeaving() {
      isLeavingAllowedRef.current = true;
    },
  };
}
