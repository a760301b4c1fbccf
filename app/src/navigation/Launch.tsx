import { useEffect, useLayoutEffect, useState, type ReactElement } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { Uniwind } from 'uniwind';

import { usePreferences } from '@/stores/useProfile';
import { useServices } from '@/stores/useServices';

import { AppLockGate } from './AppLockGate';
import { RootNavigation } from './RootNavigation';

function OpenedApp(): ReactElement {
  const services = useServices();
  const { theme } = usePreferences();
  useEffect(() => services.start(), [services]);
  useLayoutEffect(() => Uniwind.setTheme(theme), [theme]);
  return (
    <AppLockGate>
      <RootNavigation />
    </AppLockGate>
  );
}

/** Renders nothing, behind the splash screen, until the store is open. */
export function Launch(): ReactElement | null {
  const { connection } = useServices();
  const { showBoundary } = useErrorBoundary();
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    connection.open().then(() => setIsOpen(true), showBoundary);
  }, [connection, showBoundary]);

  return isOpen ? <OpenedApp /> : null;
}
