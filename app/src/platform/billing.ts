/** "pending" is a purchase that awaits payment or approval. It does not unlock Pro. */
export const OWNERSHIP_STATES = ['owned', 'pending', 'notOwned'] as const;
export type Ownership = (typeof OWNERSHIP_STATES)[number];

/** "cancelled" means that the user dismissed the store's dialog. */
export type PurchaseResult = 'owned' | 'pending' | 'cancelled';
export type RestoreResult = Ownership | 'cancelled';

/** The store's billing for the Pro unlock. A failed call rejects: it never reports "notOwned". */
export interface Billing {
  /** Returns the price as the store formats it, such as "£14.99". */
  getProPrice(): Promise<string>;
  /** Shows no dialog. */
  getOwnership(): Promise<Ownership>;
  purchasePro(): Promise<PurchaseResult>;
  /** Can show the store's sign-in dialog, so call it only on the user's request. */
  restore(): Promise<RestoreResult>;
  /** Calls `listener` when ownership may have changed. Returns the unsubscribe function. */
  addChangeListener(listener: () => void): () => void;
}
