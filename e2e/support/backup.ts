import { expect, type Page } from '@playwright/test';

import { signIn } from './account';
import { fillField, getButton, getVisibleText, openApp } from './preview';
import { unlockPro } from './pro';
import { createEmailAddress } from './server';

export const PASSPHRASE = 'green river teapot';

export async function openBackup(page: Page): Promise<void> {
  await getButton(page, 'Settings').click();
  await getButton(page, /^Backup and sync/).click();
}

export async function fillNewPassphrase(page: Page): Promise<void> {
  await fillField(page, 'Passphrase', PASSPHRASE);
  await fillField(page, 'Passphrase again', PASSPHRASE);
}

/** Onboards with Pro, logs water and turns backup on. Returns the account's address. */
export async function setUpBackup(page: Page, { hasSampleData = false } = {}): Promise<string> {
  const email = createEmailAddress();
  await openApp(page);
  if (hasSampleData) await page.evaluate(() => window.loadSampleData(1));
  await unlockPro(page);
  await getButton(page, /^Water, /).click();
  await openBackup(page);
  await getButton(page, 'Sign in to continue').click();
  await signIn(page, email);
  await getButton(page, 'Set up backup').click();
  await fillNewPassphrase(page);
  await getButton(page, 'Turn on backup').click();
  await expect(getVisibleText(page, 'All backed up')).toBeVisible();
  return email;
}
