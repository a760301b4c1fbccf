import { OWNERSHIP_STATES, type Billing, type Ownership } from '@/platform/billing';

import type { StringStorage } from './stringStorage';

const OWNERSHIP_KEY = 'billing/ownership';
const NEXT_OUTCOME_KEY = 'billing/nextOutcome';
const IS_UNREACHABLE_KEY = 'billing/isUnreachable';
const NEEDS_RESTORE_KEY = 'billing/needsRestore';

export const FAKE_PRO_PRICE = '£14.99';

export const FAKE_BILLING_OUTCOMES = ['success', 'cancel', 'error', 'pending'] as const;
export type FakeBillingOutcome = (typeof FAKE_BILLING_OUTCOMES)[number];

export interface FakeBilling extends Billing {
  getNextOutcome(): FakeBillingOutcome;
  /** Applies to every purchase until it is set again. */
  setNextOutcome(outcome: FakeBillingOutcome): void;
  isReachable(): boolean;
  /** While unreachable, every `Billing` request rejects. */
  setReachable(isReachable: boolean): void;
  /** Has no effect unless a purchase is pending. */
  completePendingPurchase(): void;
  /** Revokes an owned purchase, or declines a pending one. */
  refundPurchase(): void;
  /** Gives the store account a purchase that this device finds only on restore or purchase. */
  addEarlierPurchase(): void;
}

export function createFakeBilling(storage: StringStorage): FakeBilling {
  const listeners = new Set<() => void>();

  function readOwnership(): Ownership {
    return OWNERSHIP_STATES.find((state) => state === storage.get(OWNERSHIP_KEY)) ?? 'notOwned';
  }

  function changeOwnership(ownership: Ownership): void {
    storage.set(OWNERSHIP_KEY, ownership);
    listeners.forEach((listener) => listener());
  }

  function getNextOutcome(): FakeBillingOutcome {
    const storedOutcome = storage.get(NEXT_OUTCOME_KEY);
    return FAKE_BILLING_OUTCOMES.find((outcome) => outcome === storedOutcome) ?? 'success';
  }

  function isReachable(): boolean {
    return storage.get(IS_UNREACHABLE_KEY) !== 'true';
  }

  function assertReachable(): void {
    if (!isReachable()) throw new Error('Simulated store connection failure');
  }

  return {
    getNextOutcome,
    isReachable,
    setNextOutcome: (outcome) => storage.set(NEXT_OUTCOME_KEY, outcome),
    setReachable: (value) => storage.set(IS_UNREACHABLE_KEY, String(!value)),
    refundPurchase: () => changeOwnership('notOwned'),

    completePendingPurchase() {
      if (readOwnership() === 'pending') changeOwnership('owned');
    },

    addEarlierPurchase() {
      if (readOwnership() === 'owned') return;
      storage.set(OWNERSHIP_KEY, 'owned');
      storage.set(NEEDS_RESTORE_KEY, 'true');
    },

    addChangeListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async getProPrice() {
      assertReachable();
      return FAKE_PRO_PRICE;
    },

    async getOwnership() {
      assertReachable();
      return storage.get(NEEDS_RESTORE_KEY) === 'true' ? 'notOwned' : readOwnership();
    },

    async purchasePro() {
      assertReachable();
      const outcome = getNextOutcome();
      if (outcome === 'error') throw new Error('Simulated purchase failure');
      if (outcome === 'cancel') return 'cancelled';
      const ownership = outcome === 'success' || readOwnership() === 'owned' ? 'owned' : 'pending';
      storage.set(OWNERSHIP_KEY, ownership);
      storage.delete(NEEDS_RESTORE_KEY);
      return ownership;
    },

    async restore() {
      assertReachable();
      storage.delete(NEEDS_RESTORE_KEY);
      return readOwnership();
    },
  };
}
