import { expect, test, type Browser, type Page } from '@playwright/test';

import {
  evaluateOnDevice,
  fillField,
  getButton,
  getVisibleText,
  openApp,
  openFreshInstall,
} from './support/preview';
import { createEmailAddress, readSignInCode, signInPatient } from './support/server';

const PASSPHRASE = 'green river teapot';

async function signIn(page: Page, email: string): Promise<void> {
  await fillField(page, 'Email address', email);
  await getButton(page, 'Send code').click();
  await fillField(page, 'Sign-in code', await readSignInCode(email));
}

async function buyPro(page: Page): Promise<void> {
  await evaluateOnDevice(page, ({ services }) => services.pro.purchase());
}

/** Onboards with Pro, logs water and turns backup on. Ends on the backup screen. */
async function setUpBackup(page: Page, { hasSampleData = false } = {}): Promise<string> {
  const email = createEmailAddress();
  await openApp(page);
  if (hasSampleData) await page.evaluate('window.loadSampleData(1)');
  await buyPro(page);
  await getButton(page, /^Water, /).click();
  await getButton(page, 'Settings').click();
  await getButton(page, /^Backup and sync/).click();
  await getButton(page, 'Sign in to continue').click();
  await signIn(page, email);
  await getButton(page, 'Set up backup').click();
  await fillField(page, 'Passphrase', PASSPHRASE);
  await fillField(page, 'Passphrase again', PASSPHRASE);
  await getButton(page, 'Turn on backup').click();
  await expect(getVisibleText(page, 'All backed up')).toBeVisible();
  return email;
}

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

async function pressBack(page: Page): Promise<void> {
  await getButton(page, 'Back').filter({ visible: true }).click();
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
  await buyPro(secondPage);
  await evaluateOnDevice(secondPage, (device) => device.setOffline(true));
  await getButton(secondPage, /^Coffee, /).click();
  const upload = secondPage.waitForResponse((response) => response.request().method() === 'PUT');

  await evaluateOnDevice(secondPage, (device) => device.setOffline(false));
  await upload;
  await page.reload();

  await expect(getButton(page, 'Coffee, 1 today')).toBeVisible();
});

test('Delete all data returns to onboarding, and another device cannot bring the backup back', async ({
  page,
  browser,
}) => {
  const email = await setUpBackup(page);
  const secondPage = await restoreOnNewDevice(browser, email);
  await buyPro(secondPage);
  await getButton(secondPage, /^Coffee, /).click();
  await pressBack(page);

  await getButton(page, 'Delete all data').click();
  await getButton(page, 'Delete everything').click();
  await getButton(page, 'Delete for good').click();

  await expect(getVisibleText(page, 'Welcome to Sorrel')).toBeVisible();
  await page.reload();
  await expect(getVisibleText(page, 'Welcome to Sorrel')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    /water|backupKey|sessionToken/,
  );

  await getButton(secondPage, 'Open backup').click();
  await getButton(secondPage, 'Sign in to continue').click();
  await getButton(secondPage, 'Send code').click();
  await fillField(secondPage, 'Sign-in code', await readSignInCode(email));
  await expect(getButton(secondPage, 'Set up backup')).toBeVisible();
  expect(await (await signInPatient(email)).api.getBackupStatus()).toEqual({ backup: null });
});
