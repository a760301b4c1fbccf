import { requireNativeModule } from 'expo';

import type { Billing, Ownership, PurchaseResult, RestoreResult } from '../billing';

/** The id of the non-consumable product in both App Store Connect and Play Console. */
const PRO_PRODUCT_ID = 'sorrel_pro_lifetime';

/** The JavaScript interface of modules/store-billing. */
interface StoreBillingModule {
  getPrice(productId: string): Promise<string>;
  getOwnership(productId: string): Promise<Ownership>;
  purchase(productId: string): Promise<PurchaseResult>;
  restore(productId: string): Promise<RestoreResult>;
  addListener(eventName: 'onPurchasesChange', listener: () => void): { remove(): void };
}

export function createNativeBilling(): Billing {
  const storeBilling = requireNativeModule<StoreBillingModule>('StoreBilling');
  return {
    getProPrice: () => storeBilling.getPrice(PRO_PRODUCT_ID),
    getOwnership: () => storeBilling.getOwnership(PRO_PRODUCT_ID),
    purchasePro: () => storeBilling.purchase(PRO_PRODUCT_ID),
    restore: () => storeBilling.restore(PRO_PRODUCT_ID),
    addChangeListener(listener) {
      const subscription = storeBilling.addListener('onPurchasesChange', listener);
      return () => subscription.remove();
    },
  };
}
