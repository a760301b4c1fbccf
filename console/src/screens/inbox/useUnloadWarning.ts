import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { hasUnsentText } from '../../stores/replyStore';

/** Closing the tab deletes drafts and unsent replies, so the browser asks first. */
export function useUnloadWarning(): void {
  const shouldWarn = useStore(useServices().replyStore, hasUnsentText);
  useEffect(() => {
    if (!shouldWarn) {
      return;
    }
    const preventUnload = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener('beforeunload', preventUnload);
    return () => window.removeEventListener('beforeunload', preventUnload);
  }, [shouldWarn]);
}
