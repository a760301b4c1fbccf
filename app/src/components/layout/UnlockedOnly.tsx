import type { ReactNode } from 'react';

import { useIsUnlocked } from '@/stores/useIsUnlocked';

/** Unmounts `children` while the app is locked. For modals and overlays, which no view can cover. */
export function UnlockedOnly({ children }: { children: ReactNode }): ReactNode {
  return useIsUnlocked() ? children : null;
}
