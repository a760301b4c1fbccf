import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from './src/App';
import { createNativeAdapters } from './src/platform/native/createNativeAdapters';
import { defineNotificationTask } from './src/platform/native/notificationsTask';
import { createServices } from './src/services/createServices';

const services = createServices(createNativeAdapters());

// The system runs background tasks without a React tree, so they are defined at module scope.
defineNotificationTask(services.reminders.responses.handleResponse);

registerRootComponent(() =>
  createElement(SafeAreaProvider, null, createElement(App, { services })),
);
