import * as SplashScreen from 'expo-splash-screen';
import { AppState } from 'react-native';

import type { AppLifecycle } from '../appLifecycle';

/** Keeps the splash screen visible until `hideSplashScreen` is called. */
export function createNativeAppLifecycle(): AppLifecycle {
  void SplashScreen.preventAutoHideAsync();
  return {
    addForegroundListener(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
      });
      return () => subscription.remove();
    },
    hideSplashScreen: () => SplashScreen.hide(),
  };
}
