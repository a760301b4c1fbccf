import type { Page } from '@playwright/test';

import { fillField, getButton } from './preview';

export async function submitStep(page: Page): Promise<void> {
  await getButton(page, /^(Continue|See my result)$/).click();
}

export async function submitChoice(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click();
  await submitStep(page);
}

export async function submitNumber(page: Page, name: string, text: string): Promise<void> {
  await fillField(page, name, text);
  await submitStep(page);
}
