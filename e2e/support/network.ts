import type { Page } from '@playwright/test';

import { evaluateOnDevice } from './preview';

export async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  await evaluateOnDevice(page, (device, value) => device.setOffline(value), isOffline);
}
