/** A periodic task that the system runs, at times of its choice, while the app is not in use. */
export interface BackgroundCheck {
  setEnabled(isEnabled: boolean): Promise<void>;
}
