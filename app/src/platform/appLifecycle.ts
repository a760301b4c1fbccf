export interface AppLifecycle {
  /** Calls `listener` each time the app returns to the foreground. Returns the unsubscribe function. */
  addForegroundListener(listener: () => void): () => void;
  hideSplashScreen(): void;
}
