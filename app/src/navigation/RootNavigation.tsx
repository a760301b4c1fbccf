import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  createStaticNavigation,
  DefaultTheme,
  type StaticParamList,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';

import { SheetProvider } from '@/components/layout/SheetProvider';
import { ACCOUNT_ROUTES, SIGN_IN_ROUTES } from '@/screens/account/routes';
import { APP_LOCK_ROUTES } from '@/screens/appLock/routes';
import { BackupInterruptionPrompt } from '@/screens/backup/BackupInterruptionPrompt';
import { BACKUP_ONBOARDING_ROUTES, BACKUP_ROUTES } from '@/screens/backup/routes';
import { ReplyNotificationRouter } from '@/screens/chat/ReplyNotificationRouter';
import { CHAT_ROUTES } from '@/screens/chat/routes';
import { CSV_IMPORT_ROUTES } from '@/screens/csvImport/routes';
import { HealthPrivacyLinkRouter } from '@/screens/healthImport/HealthPrivacyLinkRouter';
import { HEALTH_IMPORT_ROUTES } from '@/screens/healthImport/routes';
import { LearnScreen } from '@/screens/learn/Learn.screen';
import { LEARN_ROUTES } from '@/screens/learn/routes';
import { ONBOARDING_ROUTES } from '@/screens/onboarding/routes';
import { PRIVACY_ROUTES } from '@/screens/privacy/routes';
import { PRO_ROUTES } from '@/screens/pro/routes';
import { RECIPE_ROUTES } from '@/screens/recipes/routes';
import { ReminderNotificationRouter } from '@/screens/reminders/ReminderNotificationRouter';
import { RemindersScreen } from '@/screens/reminders/Reminders.screen';
import { REMINDER_ROUTES } from '@/screens/reminders/routes';
import { REPORT_ROUTES } from '@/screens/reports/routes';
import { SAFETY_ROUTES } from '@/screens/safety/routes';
import { SCREENER_ROUTES } from '@/screens/screener/routes';
import { SETTINGS_ROUTES } from '@/screens/settings/routes';
import { TODAY_ROUTES } from '@/screens/today/routes';
import { TodayScreen } from '@/screens/today/Today.screen';
import { TOOLS_ROUTES } from '@/screens/tools/routes';
import { ToolsScreen } from '@/screens/tools/Tools.screen';
import { TRACK_ROUTES } from '@/screens/track/routes';
import { TrackScreen } from '@/screens/track/Track.screen';
import { useIsOnboarded } from '@/stores/useProfile';
import { useServices } from '@/stores/useServices';
import { useColor } from '@/theme/colors';

import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator({
  layout: ({ children }) => (
    <>
      {children}
      <BackupInterruptionPrompt />
      <ReminderNotificationRouter />
      <ReplyNotificationRouter />
      <HealthPrivacyLinkRouter />
    </>
  ),
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: {
    Today: TodayScreen,
    Track: TrackScreen,
    Tools: ToolsScreen,
    Reminders: RemindersScreen,
    Learn: LearnScreen,
  },
});

function useNeedsOnboarding(): boolean {
  return !useIsOnboarded();
}

const RootStack = createNativeStackNavigator({
  // Sheets render inside this provider, where they can use `useNavigation`.
  layout: ({ children }) => <SheetProvider>{children}</SheetProvider>,
  screenOptions: { headerShown: false },
  groups: {
    Onboarding: {
      if: useNeedsOnboarding,
      screens: { ...ONBOARDING_ROUTES, ...BACKUP_ONBOARDING_ROUTES },
    },
    Main: {
      if: useIsOnboarded,
      screens: {
        Tabs,
        ...ACCOUNT_ROUTES,
        ...APP_LOCK_ROUTES,
        ...BACKUP_ROUTES,
        ...CHAT_ROUTES,
        ...CSV_IMPORT_ROUTES,
        ...HEALTH_IMPORT_ROUTES,
        ...LEARN_ROUTES,
        ...PRIVACY_ROUTES,
        ...PRO_ROUTES,
        ...RECIPE_ROUTES,
        ...REMINDER_ROUTES,
        ...REPORT_ROUTES,
        ...SAFETY_ROUTES,
        ...SCREENER_ROUTES,
        ...SETTINGS_ROUTES,
        ...TODAY_ROUTES,
        ...TOOLS_ROUTES,
        ...TRACK_ROUTES,
      },
    },
    SignIn: { screens: SIGN_IN_ROUTES },
  },
});

type RootStackParamList = StaticParamList<typeof RootStack>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types `useNavigation`
    interface RootParamList extends RootStackParamList {}
  }
}

const Navigation = createStaticNavigation(RootStack);

export function RootNavigation(): ReactElement {
  const { appLifecycle } = useServices();
  const background = useColor('background');
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  return (
    <Navigation
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={appLifecycle.hideSplashScreen}
    />
  );
}
