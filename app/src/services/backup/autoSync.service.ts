import { hasActiveSession } from '@/domain/account/account';
import { isLinkActive } from '@/domain/backup/backupLink';
import { getSyncDelayMs } from '@/domain/backup/syncSchedule';

import type { BackupService } from './backup.service';
import type { BackupDependencies } from './backupDependencies';

/** Syncs while the user has Pro, a session and an active link. */
export interface AutoSyncService {
  /**
   * Syncs at launch, on foreground and on reconnection, and every 15 minutes while changes are
   * pending. Returns the stop function.
   */
  start(): () => void;
  /** Needs an open store. Never rejects: a failure appears in the backup service's `activity`. */
  syncIfEnabled(): Promise<void>;
}

export function createAutoSyncService(
  { appLifecycle, clock, database, network, pro }: BackupDependencies,
  backup: BackupService,
): AutoSyncService {
  function isEnabled(): boolean {
    const account = database.account.getSnapshot();
    return (
      pro.isPro() &&
      hasActiveSession(account) &&
      isLinkActive(database.backupLink.getSnapshot(), account)
    );
  }

  async function syncIfEnabled(): Promise<void> {
    if (isEnabled()) await Promise.allSettled([backup.sync()]);
  }

  function start(): () => void {
    let wasEnabled = false;
    let lastSyncAt = clock.getNow();
    let timer: ReturnType<typeof setTimeout> | undefined;

    function scheduleSync(): void {
      clearTimeout(timer);
      if (!isEnabled() || !backup.hasPendingChanges.getSnapshot()) return;
      timer = setTimeout(startSync, getSyncDelayMs(lastSyncAt, clock.getNow()));
    }

    function startSync(): void {
      lastSyncAt = clock.getNow();
      // Scheduled first, so that a failed sync is retried. A successful one cancels the timer.
      scheduleSync();
      void syncIfEnabled();
    }

    function handleStateChange(): void {
      const hasBecomeEnabled = isEnabled() && !wasEnabled;
      wasEnabled = isEnabled();
      if (hasBecomeEnabled) startSync();
      else scheduleSync();
    }

    const removeFunctions = [
      appLifecycle.addForegroundListener(startSync),
      network.addChangeListener((isOnline) => isOnline && startSync()),
      backup.hasPendingChanges.subscribe(scheduleSync),
      database.account.subscribe(handleStateChange),
      database.backupLink.subscribe(handleStateChange),
      database.proOwnership.subscribe(handleStateChange),
    ];
    handleStateChange();

    return () => {
      removeFunctions.forEach((remove) => remove());
      clearTimeout(timer);
    };
  }

  return { start, syncIfEnabled };
}
