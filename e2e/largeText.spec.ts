import { expect, test, type Locator, type Page } from '@playwright/test';

import {
  evaluateOnDevice,
  fillField,
  getButton,
  openApp,
  openFreshInstall,
  openTab,
  setDeviceTime,
} from './support/preview';
import { createReminder, LONG_MEDICINE_NAME } from './support/reminders';

const VIEWPORT = { width: 320, height: 640 };
const KEYBOARD_HEIGHT = 260;
const LONG_DOSE = '500 mg (two 250 mg tablets)';

test.use({ viewport: VIEWPORT });

async function doubleTextSize(page: Page): Promise<void> {
  await evaluateOnDevice(page, (device) => device.setFontScale(2));
}

/** A browser has no on-screen keyboard, so the viewport loses its height instead. */
async function openKeyboard(page: Page): Promise<void> {
  await page.setViewportSize({ ...VIEWPORT, height: VIEWPORT.height - KEYBOARD_HEIGHT });
}

async function expectReachable(locator: Locator): Promise<void> {
  await locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await expect(locator).toBeInViewport({ ratio: 1 });
}

function isTextTruncated(locator: Locator): Promise<boolean> {
  return locator.evaluate(
    (element) =>
      element.scrollWidth > element.clientWidth || element.scrollHeight > element.clientHeight,
  );
}

async function openRemindersTab(page: Page): Promise<void> {
  await openApp(page, '2027-01-15T07:00');
  await doubleTextSize(page);
  await openTab(page, 'Reminders');
}

test('the disclaimer can be accepted', async ({ page }) => {
  await openFreshInstall(page);
  await doubleTextSize(page);
  await getButton(page, 'Get started').click();

  await expectReachable(getButton(page, 'I understand and accept'));
  await getButton(page, 'I understand and accept').click();

  await expect(getButton(page, 'Continue')).toBeVisible();
});

test('Save stays above the keyboard in the reminder form', async ({ page }) => {
  await openRemindersTab(page);
  await getButton(page, 'Add reminder').click();
  await openKeyboard(page);
  await fillField(page, 'Name', LONG_MEDICINE_NAME);

  await expect(getButton(page, 'Save')).toBeInViewport({ ratio: 1 });
  await getButton(page, 'Save').click();

  await expect(getButton(page, `${LONG_MEDICINE_NAME}, 08:00, Later`)).toBeVisible();
});

test('a due dose with a 40-character name shows its whole amount and can be taken', async ({
  page,
}) => {
  await openRemindersTab(page);
  await createReminder(page, { title: LONG_MEDICINE_NAME, dose: LONG_DOSE });
  await setDeviceTime(page, '2027-01-15T08:00');
  const doseText = getButton(page, /08:00, Due now$/).getByText(LONG_DOSE);
  await expectReachable(doseText);
  expect(await isTextTruncated(doseText)).toBe(false);

  await expectReachable(getButton(page, /^Taken: /));
  await getButton(page, /^Taken: /).click();

  await expect(getButton(page, /08:00, Taken 08:0\d$/)).toBeVisible();
});

test('a sheet that the keyboard shortens keeps its focused field in view', async ({ page }) => {
  await openRemindersTab(page);
  await createReminder(page, { title: LONG_MEDICINE_NAME });
  await getButton(page, /Every day$/).click();
  await getButton(page, /^Track supply/).click();
  await getButton(page, 'Count your supply').click();
  const field = page.getByRole('textbox', { name: 'Amount you have now' });
  await field.click();

  await openKeyboard(page);

  await expect(field).toBeInViewport({ ratio: 1 });
});
