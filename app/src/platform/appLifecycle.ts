export interface AppLifecycle {
  /** Calls `listener` each time the app enters the background. Returns the unsubscribe function. */
  addBackgroundListener(listener: () => void): () => void;
  /** Calls `listener` each time the app returns to the foreground. Returns the unsubscribe function. */
  addForegroundListener(listener: () => void): () => void;
  hideSplashScreen(): void;
  /** False in the `inactive` state of iOS, in which the app is visible behind a system prompt. */
  isInBackground(): boolean;
}
