import { expect, test, type Browser, type Page } from '@playwright/test';

import { signIn } from './support/account';
import { PASSPHRASE, setUpBackup } from './support/backup';
import { setOffline } from './support/network';
import {
  evaluateOnDevice,
  fillField,
  getButton,
  getVisibleText,
  openFreshInstall,
} from './support/preview';
import { unlockPro } from './support/pro';
import { signInPatient } from './support/server';

// Playwright closes only the first device's context.
test.afterEach(async ({ browser, context }) => {
  const otherContexts = browser.contexts().filter((other) => other !== context);
  await Promise.all(otherContexts.map((other) => other.close()));
});

/** Restores on a fresh install. Ends on Today. */
async function restoreOnNewDevice(browser: Browser, email: string): Promise<Page> {
  const page = await (await browser.newContext()).newPage();
  await openFreshInstall(page);
  for (const name of ['Restore a backup', 'I understand and accept', 'Sign in']) {
    await getButton(page, name).click();
  }
  await signIn(page, email);
  await fillField(page, 'Passphrase', PASSPHRASE);
  await getButton(page, 'Restore').click();
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  return page;
}

function readRecords(page: Page): Promise<unknown> {
  return evaluateOnDevice(
    page,
    async ({ services }) => (await services.database.records.readSnapshot()).recordSet,
  );
}

async function backUpNow(page: Page): Promise<void> {
  await getButton(page, 'Backup now').click();
  await expect(getVisibleText(page, 'Backed up')).toBeVisible();
}

test('a second device restores the records of Backup now', async ({ page, browser }) => {
  const email = await setUpBackup(page, { hasSampleData: true });
  await evaluateOnDevice(page, ({ services }) => services.habits.logAction('walk'));
  await backUpNow(page);

  const secondPage = await restoreOnNewDevice(browser, email);

  expect(await readRecords(secondPage)).toEqual(await readRecords(page));
});

test('the server stores an archive without plaintext', async ({ page }) => {
  const email = await setUpBackup(page);

  const download = await (await signInPatient(email)).api.downloadBackup();

  const text = Buffer.from(download?.bytes ?? []).toString('latin1');
  expect(text).toMatch(/^SRRL/);
  expect(text).not.toMatch(/water|actionLogs|updatedAt/);
});

test('an offline entry reaches the other device after reconnection', async ({ page, browser }) => {
  const secondPage = await restoreOnNewDevice(browser, await setUpBackup(page));
  await unlockPro(secondPage);
  await setOffline(secondPage, true);
  await getButton(secondPage, /^Coffee, /).click();
  const upload = secondPage.waitForResponse((response) => response.request().method() === 'PUT');

  await setOffline(secondPage, false);
  await upload;
  await page.reload();

  await expect(getButton(page, 'Coffee, 1 today')).toBeVisible();
});

async function deleteAllData(page: Page): Promise<void> {
  for (const name of ['Back', 'Delete all data', 'Delete everything', 'Delete for good']) {
    await getButton(page, name).click();
  }
  await expect(getVisibleText(page, 'Welcome to Sorrel')).toBeVisible();
}

test('Delete all data returns to onboarding and leaves no record or key', async ({ page }) => {
  await setUpBackup(page);

  await deleteAllData(page);
  await page.reload();

  await expect(getVisibleText(page, 'Welcome to Sorrel')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    /water|backupKey|sessionToken/,
  );
});

test('another device does not upload the backup again after Delete all data', async ({
  page,
  browser,
}) => {
  const email = await setUpBackup(page);
  const secondPage = await restoreOnNewDevice(browser, email);
  await unlockPro(secondPage);
  await getButton(secondPage, /^Coffee, /).click();

  await deleteAllData(page);

  await getButton(secondPage, 'Open backup').click();
  await getButton(secondPage, 'Sign in to continue').click();
  await signIn(secondPage, email);
  await expect(getButton(secondPage, 'Set up backup')).toBeVisible();
  expect(await (await signInPatient(email)).api.getBackupStatus()).toEqual({ backup: null });
});
