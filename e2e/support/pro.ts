import type { Locator, Page } from '@playwright/test';

import type { FakeBillingOutcome } from '../../app/dev/fakes/fakeBilling';
import { evaluateOnDevice, getButton } from './preview';

/** Buys Pro without opening the Pro screen. */
export async function unlockPro(page: Page): Promise<void> {
  await evaluateOnDevice(page, ({ services }) => services.pro.purchase());
}

export function getHouseAd(page: Page): Locator {
  return getButton(page, /^Sorrel Pro\s*Ad/);
}

/** Presses the purchase button of the open Pro screen. The store answers with `outcome`. */
export async function purchasePro(page: Page, outcome: FakeBillingOutcome): Promise<void> {
  await evaluateOnDevice(
    page,
    ({ adapters }, value) => adapters.billing.setNextOutcome(value),
    outcome,
  );
  await getButton(page, 'Unlock Pro for £14.99').click();
}
