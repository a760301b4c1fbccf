import type { AppLifecycle } from '@/platform/appLifecycle';

export interface FakeAppLifecycle extends AppLifecycle {
  emitForeground(): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const listeners = new Set<() => void>();
  return {
    addForegroundListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitForeground: () => listeners.forEach((listener) => listener()),
    hideSplashScreen: () => undefined,
  };
}
