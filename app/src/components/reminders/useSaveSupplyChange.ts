import { useRef } from 'react';

import type { SupplyChange } from '@/services/reminders/supply.service';
import { useServices } from '@/stores/useServices';

import { useRunWrite } from '../feedback/useRunWrite';
import { useShowToast } from '../feedback/useShowToast';

/** Returns the submit action of a supply sheet: it writes once, closes the sheet and offers Undo. */
export function useSaveSupplyChange(
  onClose: () => void,
): (message: string, write: () => SupplyChange) => void {
  const { haptics } = useServices();
  const runWrite = useRunWrite();
  const showToast = useShowToast();
  // Validation is asynchronous, so a double tap submits twice before the sheet unmounts.
  const isSavedRef = useRef(false);

  return (message, write) => {
    if (isSavedRef.current) return;
    runWrite(() => {
      const { undo } = write();
      isSavedRef.current = true;
      haptics.playSuccess();
      onClose();
      showToast(message, { undo });
    });
  };
}
