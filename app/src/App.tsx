import './global.css';

import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { HeroUINativeProvider, type HeroUINativeConfig } from 'heroui-native/provider';
import type { ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useUniwind } from 'uniwind';

import { DialogProvider } from './components/feedback/DialogProvider';
import { UnlockedOnly } from './components/layout/UnlockedOnly';
import { Launch } from './navigation/Launch';
import { WithWarningSigns } from './navigation/WithWarningSigns';
import { RecoveryScreen } from './screens/recovery/Recovery.screen';
import type { Services } from './services/createServices';
import { ClockProvider } from './stores/clock';
import { QueryProvider } from './stores/QueryProvider';
import { ServicesContext } from './stores/useServices';
import { FONT_ASSETS } from './theme/fonts';

const HERO_UI_CONFIG: HeroUINativeConfig = {
  devInfo: { stylingPrinciples: false },
  toast: {
    contentWrapper: (toasts) => <UnlockedOnly>{toasts}</UnlockedOnly>,
    // The inset keeps a toast above the tab bar and a screen's footer button.
    insets: { bottom: 100, left: 16, right: 16 },
    maxVisibleToasts: 1,
  },
};

/** Has its own dialog queue, so that an error cannot reveal a dialog that the app lock suspended. */
function ErrorFallback(props: FallbackProps): ReactElement {
  return (
    <DialogProvider>
      <WithWarningSigns
        renderScreen={(openWarningSigns) => (
          <RecoveryScreen {...props} onOpenWarningSigns={openWarningSigns} />
        )}
      />
    </DialogProvider>
  );
}

/** The entry point must supply the safe-area insets above this component. */
export function App({ services }: { services: Services }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { theme } = useUniwind();
  if (!areFontsLoaded && !fontError) return null;

  return (
    <ServicesContext value={services}>
      <ClockProvider>
        <GestureHandlerRootView>
          <KeyboardProvider>
            <HeroUINativeProvider config={HERO_UI_CONFIG}>
              <StatusBar style={theme === 'dark' ? 'light' : 'dark'} />
              <ErrorBoundary FallbackComponent={ErrorFallback}>
                <QueryProvider>
                  <Launch />
                </QueryProvider>
              </ErrorBoundary>
            </HeroUINativeProvider>
          </KeyboardProvider>
        </GestureHandlerRootView>
      </ClockProvider>
    </ServicesContext>
  );
}
