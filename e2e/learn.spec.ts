import { expect, test, type Page } from '@playwright/test';

import { exhaustVoiceAnswers, SEARCH_LABEL } from './support/learn';
import {
  evaluateOnDevice,
  fillField,
  getButton,
  getVisibleText,
  openApp,
  openTab,
  setDeviceTime,
} from './support/preview';

const QUESTION = 'Is fatty liver serious?';

function getSpokenText(page: Page): Promise<string | null> {
  return evaluateOnDevice(page, ({ adapters }) => adapters.speech.getCurrentText());
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Learn');
});

test('the fourth voice answer opens Pro, and plays after the purchase', async ({ page }) => {
  await getButton(page, /^Common questions/).click();
  await exhaustVoiceAnswers(page);

  await getButton(page, `Listen with Pro: ${QUESTION}`).click();
  await expect(getButton(page, /^Unlock Pro for/)).toBeVisible();
  expect(await getSpokenText(page)).toBeNull();

  await getButton(page, /^Unlock Pro for/).click();
  await getButton(page, 'Done').click();
  await getButton(page, `Listen: ${QUESTION}`).click();

  await expect.poll(() => getSpokenText(page)).toContain(QUESTION);
});

test('voice answers return at local midnight', async ({ page }) => {
  await getButton(page, /^Common questions/).click();
  await exhaustVoiceAnswers(page);

  await setDeviceTime(page, '2027-01-16T00:00');

  await expect(getVisibleText(page, '3 voice answers left today')).toBeVisible();
});

test('opening an article from an answer stops the speech', async ({ page }) => {
  await getButton(page, /^Common questions/).click();
  await getButton(page, `Listen: ${QUESTION}`).click();
  await expect.poll(() => getSpokenText(page)).toContain(QUESTION);

  await getButton(page, `Read more: ${QUESTION}`).click();

  await expect.poll(() => getSpokenText(page), { timeout: 3000 }).toBeNull();
});

test('an article renders its Markdown', async ({ page }) => {
  await getButton(page, 'Start here').click();

  await expect(
    page.getByRole('heading', { name: 'What each result means', exact: true }),
  ).toBeVisible();
  await expect(page.getByRole('listitem').first()).toContainText('ALT is an enzyme');
});

test('an article leads to a topic page from the server', async ({ page }) => {
  await getButton(page, 'Start here').click();
  await getButton(page, /^Your appointment after an abnormal blood test/).click();

  await expect(page.getByRole('heading', { name: 'What to bring' })).toBeVisible();
});

test('a FIB-4 result leads to its article', async ({ page }) => {
  await openTab(page, 'Tools');
  await getButton(page, /^FIB-4/).click();
  await fillField(page, 'Age', '50');
  await fillField(page, 'AST', '40');
  await fillField(page, 'ALT', '36');
  await fillField(page, 'Platelets', '200');
  await getButton(page, /^Calculate/).click();

  await getButton(page, /^Your FIB-4 score/).click();

  await expect(page.getByRole('heading', { name: 'Indeterminate: 1.30 to 2.67' })).toBeVisible();
});

test('a blood pressure flag leads to its article', async ({ page }) => {
  await openTab(page, 'Track');
  await getButton(page, 'Add blood pressure').click();
  await fillField(page, 'Systolic', '150');
  await fillField(page, 'Diastolic', '95');
  await getButton(page, 'Save').click();
  await getButton(page, 'Got it').click();
  await getButton(page, /^Blood pressure/).click();

  await getButton(page, /^Learn more/).click();

  await expect(
    page.getByRole('heading', { name: 'Blood pressure, glucose and your liver' }),
  ).toBeVisible();
});

test.describe('offline', () => {
  test.beforeEach(({ context }) => context.setOffline(true));

  test('a searched article opens without the topic section', async ({ page }) => {
    await fillField(page, SEARCH_LABEL, 'tylenol');
    await getButton(page, /^Painkillers and your liver/).click();

    await expect(page.getByRole('heading', { name: 'Watch for hidden paracetamol' })).toBeVisible();
    await expect(getVisibleText(page, 'More on this topic')).toBeHidden();
  });

  test('a searched question is spoken', async ({ page }) => {
    await fillField(page, SEARCH_LABEL, 'coffee');
    await getButton(page, 'Is coffee good for my liver?').click();
    await getButton(page, 'Listen: Is coffee good for my liver?').click();

    await expect.poll(() => getSpokenText(page)).toContain('three or more cups a day');
  });
});
