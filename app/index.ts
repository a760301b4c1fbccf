import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from './src/App';
import { resolveServerUrl } from './src/domain/account/serverUrl';
import { defineBackgroundCheck } from './src/platform/native/backgroundCheck';
import { createNativeAdapters } from './src/platform/native/createNativeAdapters';
import { defineNotificationTask } from './src/platform/native/notificationsTask';
import { createServices } from './src/services/createServices';

const serverUrl = resolveServerUrl(process.env.EXPO_PUBLIC_API_URL);
const services = createServices(createNativeAdapters({ serverUrl }));

// The system runs background tasks without a React tree, so they are defined at module scope.
defineNotificationTask(services.handleNotificationResponse);
defineBackgroundCheck(services.runBackgroundCheck);

registerRootComponent(() =>
  createElement(SafeAreaProvider, null, createElement(App, { services })),
);
