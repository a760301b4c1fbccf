/** `noPasscode` means that the device has no screen lock, so no prompt was shown. */
export type AuthenticationResult = 'authenticated' | 'cancelled' | 'failed' | 'noPasscode';

export interface DeviceLock {
  /** Shows the system prompt for biometrics, with the device passcode as its fallback. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
  /** Hides the app's preview in the app switcher. On Android this also blocks screenshots. */
  setPreviewHidden(isHidden: boolean): Promise<void>;
}
