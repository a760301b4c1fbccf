import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { DialogProvider } from '@/components/feedback/DialogProvider';
import { UnlockedOnly } from '@/components/layout/UnlockedOnly';
import type { Services } from '@/services/createServices';
import { ServicesContext, useServices } from '@/stores/useServices';
import { useSnapshot } from '@/stores/useSnapshot';

import { LockOverlay } from './LockOverlay';

/** The picker is a native modal, which would appear above the lock screen. */
function guardDateTimePicker(services: Services): Services {
  return {
    ...services,
    DateTimePicker: (props) => (
      <UnlockedOnly>
        <services.DateTimePicker {...props} />
      </UnlockedOnly>
    ),
  };
}

/**
 * Mounts `children` at the first unlock. A later lock hides them without unmounting them, which
 * keeps the navigation state and unsaved input.
 */
export function AppLockGate({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const guardedServices = useMemo(() => guardDateTimePicker(services), [services]);
  const status = useSnapshot(services.appLock.status);
  const isUnlocked = status === 'unlocked';
  const [wasUnlocked, setWasUnlocked] = useState(false);
  if (isUnlocked && !wasUnlocked) setWasUnlocked(true);

  return (
    <ServicesContext value={guardedServices}>
      {/* Not `display: none`, which discards the native views and their scroll positions. */}
      <View
        className="flex-1"
        collapsable={false}
        aria-hidden={!isUnlocked}
        style={isUnlocked ? undefined : { opacity: 0, pointerEvents: 'none' }}
      >
        {wasUnlocked && <DialogProvider isSuspended={!isUnlocked}>{children}</DialogProvider>}
      </View>
      {!isUnlocked && status !== 'stopped' && <LockOverlay isLocked={status === 'locked'} />}
    </ServicesContext>
  );
}
