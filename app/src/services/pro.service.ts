import type { AppLifecycle } from '@/platform/appLifecycle';
import type { Billing, Ownership, PurchaseResult, RestoreResult } from '@/platform/billing';
import type { ProValues } from '@/storage/proValues';

type PurchaseOutcome = PurchaseResult | 'failed';
export type RestoreOutcome = RestoreResult | 'failed';

export interface ProServiceDependencies {
  appLifecycle: Pick<AppLifecycle, 'addForegroundListener'>;
  billing: Billing;
  database: ProValues;
}

/** Keeps `database.proOwnership` synchronized with the store. The database must be open. */
export interface ProService {
  /** Refreshes now, on each foreground and on each store event. Returns the stop function. */
  start(): () => void;
  isPro(): boolean;
  /** Keeps the cached ownership if the store query fails. */
  refreshOwnership(): Promise<void>;
  /** Rejects if the store is unreachable or does not offer the product. */
  getPrice(): Promise<string>;
  /** Calls made while the store's dialog is open share its outcome. */
  purchase(): Promise<PurchaseOutcome>;
  restore(): Promise<RestoreOutcome>;
}

export function createProService({
  appLifecycle,
  billing,
  database: { proOwnership },
}: ProServiceDependencies): ProService {
  // Closing the store's dialog also foregrounds the app, so a query can start before a purchase
  // completes and resolve after it. Sequence numbers discard such a stale result.
  let lastSequenceNumber = 0;
  let savedSequenceNumber = 0;
  let activePurchase: Promise<PurchaseOutcome> | undefined;

  function getNextSequenceNumber(): number {
    lastSequenceNumber += 1;
    return lastSequenceNumber;
  }

  function saveOwnership(ownership: Ownership, sequenceNumber: number): void {
    if (sequenceNumber < savedSequenceNumber) return;
    savedSequenceNumber = sequenceNumber;
    if (ownership !== proOwnership.getSnapshot()) proOwnership.setValue(ownership);
  }

  async function refreshOwnership(): Promise<void> {
    const sequenceNumber = getNextSequenceNumber();
    const ownership = await billing.getOwnership().catch(() => null);
    if (ownership !== null) saveOwnership(ownership, sequenceNumber);
  }

  async function applyResult<Result extends RestoreResult>(
    request: Promise<Result>,
  ): Promise<Result | 'failed'> {
    const outcome = await request.catch(() => 'failed' as const);
    if (outcome !== 'failed' && outcome !== 'cancelled') {
      saveOwnership(outcome, getNextSequenceNumber());
    }
    return outcome;
  }

  return {
    refreshOwnership,
    isPro: () => proOwnership.getSnapshot() === 'owned',
    getPrice: () => billing.getProPrice(),
    restore: () => applyResult(billing.restore()),

    purchase() {
      activePurchase ??= applyResult(billing.purchasePro()).finally(() => {
        activePurchase = undefined;
      });
      return activePurchase;
    },

    start() {
      const removeForegroundListener = appLifecycle.addForegroundListener(refreshOwnership);
      const removeChangeListener = billing.addChangeListener(refreshOwnership);
      void refreshOwnership();
      return () => {
        removeForegroundListener();
        removeChangeListener();
      };
    },
  };
}
