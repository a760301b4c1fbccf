import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { AuthenticationResult, DeviceLock } from '../deviceLock';

const MAX_BLUR_INTENSITY = 1;
const CANCELLATION_ERRORS: LocalAuthenticationError[] = [
  'app_cancel',
  'system_cancel',
  'user_cancel',
];

async function authenticate(promptMessage: string): Promise<AuthenticationResult> {
  // The error codes of `authenticateAsync` for a missing passcode differ between the platforms.
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'noPasscode';
  const result = await authenticateAsync({ promptMessage, requireConfirmation: false });
  if (result.success) return 'authenticated';
  return CANCELLATION_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
}

function setPreviewHidden(isHidden: boolean): Promise<void> {
  if (Platform.OS === 'android') {
    // FLAG_SECURE is the library's only way to blank the preview on Android.
    return isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  }
  return isHidden
    ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
    : disableAppSwitcherProtectionAsync();
}

export const nativeDeviceLock: DeviceLock = { authenticate, setPreviewHidden };
