import { useEffect, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { Logo } from '@/components/Logo';
import { LockedScreen } from '@/screens/appLock/Locked.screen';
import { useServices } from '@/stores/useServices';

import { WithWarningSigns } from './WithWarningSigns';

function LockedRoutes(): ReactElement {
  const { appLifecycle } = useServices();

  useEffect(() => {
    appLifecycle.hideSplashScreen();
    Keyboard.dismiss();
  }, [appLifecycle]);

  return (
    <WithWarningSigns
      renderScreen={(openWarningSigns) => <LockedScreen onOpenWarningSigns={openWarningSigns} />}
    />
  );
}

/** Fills the window with the lock screen, or with only the logo while `isLocked` is false. */
export function LockOverlay({ isLocked }: { isLocked: boolean }): ReactElement {
  return (
    <View className="absolute inset-0 bg-background">
      {isLocked ? (
        <LockedRoutes />
      ) : (
        <View className="flex-1 items-center justify-center">
          <Logo size={96} />
        </View>
      )}
    </View>
  );
}
