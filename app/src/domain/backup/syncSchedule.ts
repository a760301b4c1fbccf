const SYNC_INTERVAL_MS = 15 * 60_000;
/** Lets a run of taps, and an undo, share one upload. */
const MIN_SYNC_DELAY_MS = 10_000;

/** Returns the delay until pending changes are synced. A clock that went back cannot extend it. */
export function getSyncDelayMs(lastSyncAt: Date, now: Date): number {
  const remainingMs = SYNC_INTERVAL_MS - (now.getTime() - lastSyncAt.getTime());
  return Math.min(SYNC_INTERVAL_MS, Math.max(MIN_SYNC_DELAY_MS, remainingMs));
}
