import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle } from '../appLifecycle';

function getTimeZone(): string | null {
  return getCalendars()[0].timeZone;
}

function addStateListener(expectedState: AppStateStatus, listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === expectedState) listener();
  });
  return () => subscription.remove();
}

/** Keeps the splash screen visible until `hideSplashScreen` is called. */
export function createNativeAppLifecycle(): AppLifecycle {
  void SplashScreen.preventAutoHideAsync();

  // Hermes caches the UTC offset for the life of its runtime, and React Native never resets it.
  const launchTimeZone = getTimeZone();
  addStateListener('active', () => {
    if (getTimeZone() !== launchTimeZone) void reloadAppAsync('The time zone changed');
  });

  return {
    addBackgroundListener: (listener) => addStateListener('background', listener),
    addForegroundListener: (listener) => addStateListener('active', listener),
    hideSplashScreen: () => SplashScreen.hide(),
    isInBackground: () => AppState.currentState === 'background',
  };
}
