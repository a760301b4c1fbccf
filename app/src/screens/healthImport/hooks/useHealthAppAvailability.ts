import { useEffect, useState } from 'react';

import type { HealthAppAvailability } from '@/platform/healthApp';
import { useServices } from '@/stores/useServices';

/** Returns null until the first answer. Checks again on foreground, as after a visit to the store. */
export function useHealthAppAvailability(): HealthAppAvailability | null {
  const { appLifecycle, healthImport } = useServices();
  const [availability, setAvailability] = useState<HealthAppAvailability | null>(null);

  useEffect(() => {
    function checkAvailability(): void {
      // After a rejection the import is still offered, and reports its own failure.
      healthImport.healthApp
        .getAvailability()
        .then(setAvailability, () => setAvailability('available'));
    }
    checkAvailability();
    return appLifecycle.addForegroundListener(checkAvailability);
  }, [appLifecycle, healthImport]);

  return availability;
}
