import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { createStore } from 'zustand/vanilla';

import type { Adapters } from '@/platform/adapters';
import type { AuthenticationResult } from '@/platform/deviceLock';
import type { Database } from '@/storage/database';
import type { Observable } from '@/storage/observable';

/** Android's passcode prompt is another activity, and its result precedes the foreground event. */
const PROMPT_RETURN_TIMEOUT_MILLISECONDS = 5000;

/** `covered`: in the background, until the return shows whether the timeout has elapsed. */
type AppLockStatus = 'stopped' | 'unlocked' | 'covered' | 'locked';

export type AppLockChangeResult = 'changed' | 'saveFailed' | 'cancelled' | 'failed' | 'noPasscode';

export interface AppLockService {
  status: Observable<AppLockStatus>;
  /** The result of the latest prompt since the app locked, or null before there is one. */
  unlockResult: Observable<AuthenticationResult | null>;
  unlock(): Promise<void>;
  /** Authenticates first. On a device without a passcode, the lock can be disabled but not enabled. */
  setEnabled(isEnabled: boolean): Promise<AppLockChangeResult>;
  setTimeoutMinutes(timeoutMinutes: number): void;
  /** Needs an open store. Returns the stop function. */
  start(): () => void;
}

type Dependencies = Pick<Adapters, 'appLifecycle' | 'deviceLock' | 'uptime'> & {
  database: Database;
};

export function createAppLockService({
  appLifecycle,
  database: { appLockSettings: settings },
  deviceLock,
  uptime,
}: Dependencies): AppLockService {
  const status = createStore<AppLockStatus>(() => 'stopped');
  const unlockResult = createStore<AuthenticationResult | null>(() => null);
  /** While the app is covered, the uptime from which a return locks it. */
  let lockDeadlineMilliseconds = 0;
  let isAuthenticating = false;
  let isPreviewHidden: boolean | undefined = false;
  let shouldPromptOnForeground = false;

  function setPreviewHidden(isHidden: boolean): void {
    if (isHidden === isPreviewHidden) return;
    isPreviewHidden = isHidden;
    deviceLock.setPreviewHidden(isHidden).catch((error: unknown) => {
      // The state is unknown: a destroyed Android activity rejects the call and loses FLAG_SECURE.
      // The next foreground event sets it again.
      isPreviewHidden = undefined;
      console.warn(`setPreviewHidden(${isHidden}) failed`, error);
    });
  }

  function updatePreview(): void {
    setPreviewHidden(settings.getSnapshot().isEnabled);
  }

  function coverApp(minTimeoutMilliseconds = 0): void {
    const { timeoutMinutes } = settings.getSnapshot();
    lockDeadlineMilliseconds =
      uptime.getMilliseconds() +
      Math.max(minutesToMilliseconds(timeoutMinutes), minTimeoutMilliseconds);
    status.setState('covered');
  }

  function lockApp(): void {
    unlockResult.setState(null);
    status.setState('locked');
  }

  function grantAccess(): void {
    if (status.getState() === 'stopped') return;
    if (appLifecycle.isInBackground()) coverApp(PROMPT_RETURN_TIMEOUT_MILLISECONDS);
    else status.setState('unlocked');
  }

  async function authenticate(promptMessage: string): Promise<AuthenticationResult> {
    if (isAuthenticating) return 'cancelled';
    isAuthenticating = true;
    try {
      return await deviceLock.authenticate(promptMessage);
    } catch (error) {
      console.warn('Device authentication failed', error);
      return 'failed';
    } finally {
      isAuthenticating = false;
    }
  }

  async function unlock(): Promise<void> {
    const result = await authenticate('Unlock Sorrel');
    unlockResult.setState(result);
    if (result === 'authenticated') grantAccess();
  }

  function handleBackground(): void {
    // If the prompt itself caused this event, prompting on the return would loop.
    shouldPromptOnForeground = !isAuthenticating;
    if (status.getState() === 'unlocked' && settings.getSnapshot().isEnabled) coverApp();
  }

  function handleForeground(): void {
    updatePreview();
    if (status.getState() === 'covered') {
      const hasTimedOut = uptime.getMilliseconds() >= lockDeadlineMilliseconds;
      if (settings.getSnapshot().isEnabled && hasTimedOut) lockApp();
      else status.setState('unlocked');
    }
    if (status.getState() === 'locked' && shouldPromptOnForeground) void unlock();
    shouldPromptOnForeground = false;
  }

  return {
    status: { getSnapshot: status.getState, subscribe: status.subscribe },
    unlockResult: { getSnapshot: unlockResult.getState, subscribe: unlockResult.subscribe },
    unlock,

    async setEnabled(isEnabled) {
      const result = await authenticate(isEnabled ? 'Turn on app lock' : 'Turn off app lock');
      if (result === 'cancelled' || result === 'failed') return result;
      if (result === 'noPasscode' && isEnabled) return result;
      // Access precedes the write, so that full storage cannot lock the user out.
      grantAccess();
      try {
        settings.setValue({ ...settings.getSnapshot(), isEnabled });
        return 'changed';
      } catch (error) {
        console.warn('Saving appLockSettings failed', error);
        return 'saveFailed';
      }
    },

    setTimeoutMinutes: (timeoutMinutes) =>
      settings.setValue({ ...settings.getSnapshot(), timeoutMinutes }),

    start() {
      if (settings.getSnapshot().isEnabled) lockApp();
      else status.setState('unlocked');
      shouldPromptOnForeground = true;
      // A notification action can launch the app in the background, where no prompt can appear.
      if (!appLifecycle.isInBackground()) handleForeground();

      const unsubscribeFunctions = [
        appLifecycle.addBackgroundListener(handleBackground),
        appLifecycle.addForegroundListener(handleForeground),
        settings.subscribe(updatePreview),
      ];
      return () => {
        unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
        setPreviewHidden(false);
        status.setState('stopped');
      };
    },
  };
}
