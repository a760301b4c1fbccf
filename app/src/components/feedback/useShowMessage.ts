import { useCallback } from 'react';

import { useConfirm } from './DialogProvider';

export interface DialogMessage {
  title: string;
  body: string;
}

/** Returns a function that shows `message` in a dialog whose only button is OK. */
export function useShowMessage(): (message: DialogMessage) => void {
  const confirm = useConfirm();
  return useCallback(
    ({ title, body }) => void confirm({ title, body, confirmLabel: 'OK', cancelLabel: null }),
    [confirm],
  );
}
