import { advanceTimers, renderApp, type TestApp } from '@dev/testing/renderApp';
import { act } from '@testing-library/react-native';
import { addSeconds } from 'date-fns/addSeconds';

import type { AuthenticationResult } from '@/platform/deviceLock';

/** Launches the app with the lock enabled. Every prompt resolves to `result`. */
export function renderWithLock(
  result: AuthenticationResult,
  arrange?: (app: TestApp) => unknown,
): Promise<TestApp> {
  return renderApp({
    async arrange(app) {
      app.services.database.appLockSettings.setValue({ isEnabled: true, timeoutMinutes: 1 });
      app.adapters.deviceLock.setResult(result);
      await arrange?.(app);
    },
  });
}

export async function simulateAppSwitch({ adapters }: TestApp, seconds: number): Promise<void> {
  await act(async () => adapters.appLifecycle.emitBackground());
  adapters.clock.setNow(addSeconds(adapters.clock.getNow(), seconds));
  await act(async () => adapters.appLifecycle.emitForeground());
  await advanceTimers();
}

/** Returns after the timeout and cancels the prompt. The next prompt succeeds. */
export async function lockApp(app: TestApp): Promise<void> {
  app.adapters.deviceLock.setResult('cancelled');
  await simulateAppSwitch(app, 60);
  app.adapters.deviceLock.setResult('authenticated');
}
