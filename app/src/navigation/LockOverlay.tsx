import { useEffect, useState, type ReactElement } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';

import { Logo } from '@/components/Logo';
import { LockedScreen } from '@/screens/appLock/Locked.screen';
import { WarningSignsPage } from '@/screens/safety/WarningSigns.screen';
import { useServices } from '@/stores/useServices';

function LockedRoutes(): ReactElement {
  const { appLifecycle } = useServices();
  const [isWarningSignsOpen, setIsWarningSignsOpen] = useState(false);

  useEffect(() => {
    appLifecycle.hideSplashScreen();
    Keyboard.dismiss();
  }, [appLifecycle]);

  useEffect(() => {
    // The newest listener runs first, so the hidden screens and sheets never receive the press.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (isWarningSignsOpen) setIsWarningSignsOpen(false);
      else BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, [isWarningSignsOpen]);

  return isWarningSignsOpen ? (
    <WarningSignsPage onBack={() => setIsWarningSignsOpen(false)} />
  ) : (
    <LockedScreen onOpenWarningSigns={() => setIsWarningSignsOpen(true)} />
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
