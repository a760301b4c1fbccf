import { expect, test, type Page } from '@playwright/test';

import {
  evaluateOnDevice,
  fillField,
  getButton,
  getVisibleText,
  openApp,
  openTab,
  setDeviceTime,
} from './support/preview';

/** Saves Nadolol, half a tablet daily at 08:00, on 15 January at 07:00. */
async function saveMedicine(page: Page, quantity: string): Promise<void> {
  await openApp(page, '2027-01-15T07:00');
  await openTab(page, 'Reminders');
  await getButton(page, 'Add reminder').click();
  await fillField(page, 'Name', 'Nadolol');
  await page.getByRole('switch', { name: 'Track supply' }).click();
  await fillField(page, 'Amount you have now', quantity);
  await fillField(page, 'Amount per dose', '0.5');
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, `${quantity} tablets left`)).toBeVisible();
}

function listDeliveredTitles(page: Page): Promise<string[]> {
  return evaluateOnDevice(page, async ({ adapters }) =>
    (await adapters.notifications.listDelivered()).map(({ request }) => request.title),
  );
}

test('taken doses lead to a warning and a notification, and a refill ends the warning', async ({
  page,
}) => {
  await saveMedicine(page, '4');
  await setDeviceTime(page, '2027-01-15T08:00');
  await getButton(page, /^Taken: /).click();
  await expect(getButton(page, /3\.5 tablets left · Runs out Sat,? 23 Jan/)).toBeVisible();
  await expect(page.getByText('Nadolol is running low')).toHaveCount(0);

  await setDeviceTime(page, '2027-01-16T08:00');
  await getButton(page, /^Taken: /).click();
  await expect(getButton(page, 'Add a refill: Nadolol')).toBeVisible();
  await setDeviceTime(page, '2027-01-16T11:00');
  await expect.poll(() => listDeliveredTitles(page)).toContain('Something may be running low');

  await openTab(page, 'Today');
  await getButton(page, 'Add a refill: Nadolol').click();
  await fillField(page, 'Amount added', '28');
  await getButton(page, 'Save refill').click();

  await expect(getVisibleText(page, 'Saved. You have 31 tablets.')).toBeVisible();
  await expect(page.getByText('Nadolol is running low')).toHaveCount(0);
});

test('a recount replaces the remainder and survives a restart', async ({ page }) => {
  await saveMedicine(page, '30');
  await getButton(page, /30 tablets left · Runs out/).click();
  await getButton(page, /^Recount/).click();
  await fillField(page, 'Amount you have now', '12,5');
  await getButton(page, 'Save count').click();
  await expect(page.getByLabel('12.5 tablets left', { exact: true })).toBeVisible();

  await page.reload();
  await openTab(page, 'Reminders');

  await expect(getButton(page, /12\.5 tablets left · Runs out/)).toBeVisible();
});
