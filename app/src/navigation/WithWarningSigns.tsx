import { useEffect, useState, type ReactElement } from 'react';
import { BackHandler } from 'react-native';

import { WarningSignsPage } from '@/screens/safety/WarningSigns.screen';

/** Lets a screen outside the navigator open Warning signs. Back on that screen exits the app. */
export function WithWarningSigns({
  renderScreen,
}: {
  renderScreen(openWarningSigns: () => void): ReactElement;
}): ReactElement {
  const [isWarningSignsOpen, setIsWarningSignsOpen] = useState(false);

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
    renderScreen(() => setIsWarningSignsOpen(true))
  );
}
