import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { AppState } from 'react-native';

import type { AppLifecycle } from '../appLifecycle';

function getTimeZone(): string | null {
  return getCalendars()[0].timeZone;
}

function addActiveListener(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

/** Keeps the splash screen visible until `hideSplashScreen` is called. */
export function createNativeAppLifecycle(): AppLifecycle {
  void SplashScreen.preventAutoHideAsync();

  // Hermes caches the UTC offset for the life of its runtime, and React Native never resets it.
  const launchTimeZone = getTimeZone();
  addActiveListener(() => {
    if (getTimeZone() !== launchTimeZone) void reloadAppAsync('The time zone changed');
  });

  return {
    addForegroundListener: addActiveListener,
    hideSplashScreen: () => SplashScreen.hide(),
  };
}
