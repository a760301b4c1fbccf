import { reloadAppAsync } from 'expo';
import { getCalendars, type Calendar } from 'expo-localization';
import { AppState } from 'react-native';

import { createNativeAppLifecycle } from './appLifecycle';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn() }));

function setDeviceTimeZone(timeZone: string) {
  jest.mocked(getCalendars).mockReturnValue([{ timeZone } as Calendar]);
}

test.each([
  ['Europe/London', 0],
  ['Asia/Singapore', 1],
])(
  'a foreground in %s after a launch in Europe/London reloads %d times',
  (timeZone, expectedCount) => {
    jest.clearAllMocks();
    const addListenerSpy = jest.spyOn(AppState, 'addEventListener');
    setDeviceTimeZone('Europe/London');
    createNativeAppLifecycle();
    setDeviceTimeZone(timeZone);

    addListenerSpy.mock.lastCall![1]('active');

    expect(reloadAppAsync).toHaveBeenCalledTimes(expectedCount);
  },
);
