import type { AppLifecycle } from '@/platform/appLifecycle';

export interface FakeAppLifecycle extends AppLifecycle {
  emitBackground(): void;
  emitForeground(): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const backgroundListeners = new Set<() => void>();
  const foregroundListeners = new Set<() => void>();
  let isInBackground = false;
  return {
    addBackgroundListener(listener) {
      backgroundListeners.add(listener);
      return () => backgroundListeners.delete(listener);
    },
    addForegroundListener(listener) {
      foregroundListeners.add(listener);
      return () => foregroundListeners.delete(listener);
    },
    emitBackground() {
      isInBackground = true;
      backgroundListeners.forEach((listener) => listener());
    },
    emitForeground() {
      isInBackground = false;
      foregroundListeners.forEach((listener) => listener());
    },
    hideSplashScreen: () => undefined,
    isInBackground: () => isInBackground,
  };
}
