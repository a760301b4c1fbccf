import { expect, type Locator, type Page } from '@playwright/test';

import type { PreviewDevice } from '../../app/dev/preview/previewDevice';
import { API_URL } from './environment';

/** A Friday. */
const DEFAULT_TIME = '2027-01-15T09:00';

/** Runs `callback` in the page. It cannot use variables of the test, except through `argument`. */
export async function evaluateOnDevice<Result, Argument = undefined>(
  page: Page,
  callback: (device: PreviewDevice, argument: Argument) => Result | Promise<Result>,
  argument?: Argument,
): Promise<Result> {
  const deviceHandle = await page.waitForFunction(() => window.previewDevice);
  return deviceHandle.evaluate(
    callback as (device: unknown, argument: unknown) => Result,
    argument,
  );
}

/** `time` is a local date and time, such as "2027-01-15T09:00". */
export async function setDeviceTime(page: Page, time: string): Promise<void> {
  await evaluateOnDevice(page, (device, value) => device.setTime(new Date(value)), time);
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function fillField(page: Page, name: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Screens below the current one stay in the page, hidden. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Opens the date or time field with `label`, and picks a YYYY-MM-DD or HH:mm value. */
export async function pickDateTime(page: Page, label: string, value: string): Promise<void> {
  await getButton(page, new RegExp(`^${label}: `)).click();
  await page.getByTestId('date-time-picker').fill(value);
  await getButton(page, 'Done').click();
}

export async function openFreshInstall(page: Page, time = DEFAULT_TIME): Promise<void> {
  await page.goto(`/?apiUrl=${API_URL}`);
  await setDeviceTime(page, time);
}

/** Opens the app on Today, with `yearCount` years of sample records that end at `time`. */
export async function openAppWithSampleData(
  page: Page,
  { yearCount = 1, time = DEFAULT_TIME } = {},
): Promise<void> {
  await openFreshInstall(page, time);
  await page.evaluate((count) => window.loadSampleData(count), yearCount);
  await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
}

/** Goes through onboarding from the welcome screen, with the default units and an empty profile. */
export async function completeOnboarding(page: Page): Promise<void> {
  for (const name of ['Get started', 'I understand and accept', 'Continue', 'Start using Sorrel']) {
    await getButton(page, name).click();
  }
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
}

/** Opens the app on Today, with metric units and an empty profile. It skips onboarding's screens. */
export async function openApp(page: Page, time = DEFAULT_TIME): Promise<void> {
  await openFreshInstall(page, time);
  await evaluateOnDevice(page, async ({ services }) => {
    await services.connection.open();
    services.profile.acceptDisclaimer();
    services.profile.updateProfile({});
  });
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
}
