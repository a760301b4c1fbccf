import { expect, test, type FrameLocator, type Locator, type Page } from '@playwright/test';

import { API_URL } from './support/environment';

function getApp(page: Page): FrameLocator {
  return page.frameLocator('iframe[title="Sorrel"]');
}

function getControl(
  page: Page,
  name: string | RegExp,
  role: 'button' | 'radio' | 'tab' | 'textbox' = 'button',
): Locator {
  return getApp(page).getByRole(role, { name, exact: true });
}

function getNotification(page: Page): Locator {
  return page.getByRole('article', { name: 'A dose is scheduled' });
}

async function setClock(page: Page, time: string): Promise<void> {
  await page.getByLabel('Device time').fill(time);
}

async function openReminderForm(page: Page): Promise<void> {
  await page.goto(`/?apiUrl=${API_URL}`);
  await setClock(page, '2027-01-15T07:00');
  for (const name of ['Get started', 'I understand and accept', 'Continue', 'Start using Sorrel']) {
    await getControl(page, name).click();
  }
  await getControl(page, 'Reminders', 'tab').click();
  await getControl(page, 'Add reminder').click();
}

/** Saves Tenofovir, daily at 08:00. */
async function saveDailyMedicine(page: Page): Promise<void> {
  await getControl(page, 'Name', 'textbox').fill('Tenofovir');
  await getControl(page, 'Save').click();
  await expect(page.getByText('1 scheduled')).toBeVisible();
}

// A wide window shows the preview's control panel beside the app.
test.use({ viewport: { width: 1280, height: 900 } });
test.beforeEach(({ page }) => openReminderForm(page));

test('a dose without an action by 10:00 is missed and lowers the percentage', async ({ page }) => {
  await saveDailyMedicine(page);
  await setClock(page, '2027-01-15T08:00');
  await getNotification(page).getByRole('button', { name: 'Taken' }).click();
  await setClock(page, '2027-01-16T09:58');
  await expect(getControl(page, 'Tenofovir, 08:00, Due now')).toBeVisible();
  await expect(getControl(page, /Last 7 days: 100%/)).toBeVisible();

  await setClock(page, '2027-01-16T10:00');

  await getControl(page, /Last 7 days: 50%/).click();
  await expect(getApp(page).getByRole('heading', { name: 'Adherence log' })).toBeVisible();
  await expect(getControl(page, 'Tenofovir, 08:00, Missed')).toBeVisible();
});

test('weekly and interval schedules are locked without Pro', async ({ page }) => {
  await expect(getControl(page, 'Weekly, needs Pro', 'radio')).toBeVisible();

  await getControl(page, 'Interval, needs Pro', 'radio').click();

  await expect(getControl(page, 'Save')).toBeHidden();
  await getControl(page, 'Back').click();
  await expect(getControl(page, 'Daily', 'radio')).toBeChecked();
});

test('with Pro, a lab test every 3 days is next due 3 days later', async ({ page }) => {
  await getApp(page)
    .locator('body')
    .evaluate(() => window.previewDevice?.services.pro.purchase());
  await getControl(page, 'Lab test', 'radio').click();
  await getControl(page, 'Name', 'textbox').fill('Blood test');
  await getControl(page, 'Interval', 'radio').click();
  await getControl(page, 'Repeat every', 'textbox').fill('3');
  await getControl(page, 'Save').click();
  await expect(getControl(page, 'Blood test Today, 08:00 · Every 3 days')).toBeVisible();

  await setClock(page, '2027-01-15T08:00');
  await page.getByRole('article').getByRole('button', { name: 'Done' }).click();

  await expect(getControl(page, /^Blood test Mon,? 18 Jan, 08:00 · Every 3 days/)).toBeVisible();
});

test('a snoozed notification is delivered again after 10 minutes', async ({ page }) => {
  await saveDailyMedicine(page);
  await setClock(page, '2027-01-15T08:00');

  await getNotification(page).getByRole('button', { name: 'Snooze 10 min' }).click();
  await expect(getNotification(page)).toBeHidden();
  await page.getByRole('button', { name: '+10 min' }).click();

  await expect(getNotification(page)).toContainText('08:10');
});

test('opening a notification shows the Reminders tab', async ({ page }) => {
  await saveDailyMedicine(page);
  await getControl(page, 'Today', 'tab').click();
  await getControl(page, 'Settings').click();
  await setClock(page, '2027-01-15T08:00');

  await getNotification(page).getByRole('button', { name: 'Open' }).click();

  await expect(getControl(page, 'Taken: Tenofovir, 08:00')).toBeVisible();
});

test('a refused prompt shows a banner until permission is granted', async ({ page }) => {
  await page.getByLabel('Refuse the prompt').check();
  await saveDailyMedicine(page);
  await expect(getControl(page, 'Open settings')).toBeVisible();

  await page.getByLabel('Notification permission').selectOption('granted');

  await expect(getControl(page, 'Open settings')).toBeHidden();
});
