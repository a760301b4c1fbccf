import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationResult,
} from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { nativeDeviceLock } from './deviceLock';

jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  SecurityLevel: { NONE: 0, SECRET: 1 },
}));
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

const deviceLock = nativeDeviceLock;
const isAndroid = Platform.OS === 'android';

beforeEach(() => jest.clearAllMocks());

test.each<[LocalAuthenticationResult, string]>([
  [{ success: true }, 'authenticated'],
  [{ success: false, error: 'user_cancel' }, 'cancelled'],
  [{ success: false, error: 'system_cancel' }, 'cancelled'],
  [{ success: false, error: 'lockout' }, 'failed'],
  [{ success: false, error: 'not_available' }, 'failed'],
])('authenticate maps %j to %s', async (result, expected) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET);
  jest.mocked(authenticateAsync).mockResolvedValue(result);

  expect(await deviceLock.authenticate('Unlock Sorrel')).toBe(expected);
});

test('authenticate returns noPasscode without a prompt at SecurityLevel.NONE', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);

  expect(await deviceLock.authenticate('Unlock Sorrel')).toBe('noPasscode');
  expect(authenticateAsync).not.toHaveBeenCalled();
});

test('setPreviewHidden(true) calls the protection of this platform', async () => {
  await deviceLock.setPreviewHidden(true);

  expect(
    isAndroid
      ? ScreenCapture.preventScreenCaptureAsync
      : ScreenCapture.enableAppSwitcherProtectionAsync,
  ).toHaveBeenCalledTimes(1);
});

test('setPreviewHidden(false) removes the protection of this platform', async () => {
  await deviceLock.setPreviewHidden(false);

  expect(
    isAndroid
      ? ScreenCapture.allowScreenCaptureAsync
      : ScreenCapture.disableAppSwitcherProtectionAsync,
  ).toHaveBeenCalledTimes(1);
});
