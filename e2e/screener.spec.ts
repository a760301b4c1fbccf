import { expect, test, type Locator, type Page } from '@playwright/test';

import { getButton, getVisibleText, openApp, openTab } from './support/preview';
import { submitChoice, submitNumber, submitStep } from './support/screener';

function getHistoryRow(page: Page): Locator {
  return getButton(page, /^Fatty liver risk/);
}

/** Scores 6: age 2, waist 1, BMI 2 and menopause 1. */
async function answerQuestions(page: Page): Promise<void> {
  await submitChoice(page, 'Female');
  await submitNumber(page, 'Age', '56');
  await submitNumber(page, 'Height', '165');
  await submitNumber(page, 'Weight', '65');
  await submitNumber(page, 'Waist', '80');
  for (const name of ['No', 'No', 'Yes', 'No', 'Yes']) await submitChoice(page, name);
}

async function openSavedResult(page: Page): Promise<void> {
  await answerQuestions(page);
  await getButton(page, 'Save to history').click();
  await getHistoryRow(page).click();
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Tools');
  await getButton(page, /^Risk screener/).click();
  await getButton(page, 'Start').click();
});

test('an unanswered question blocks the next step', async ({ page }) => {
  await submitStep(page);

  await expect(getVisibleText(page, 'Choose an answer to continue.')).toBeVisible();
});

test('a changed answer changes the result', async ({ page }) => {
  await answerQuestions(page);
  await expect(getVisibleText(page, '6/15')).toBeVisible();

  await getButton(page, 'Back').click();
  await submitChoice(page, 'No, or it does not apply to me');

  await expect(getVisibleText(page, '5/15')).toBeVisible();
});

test('a saved result is in the history after a restart', async ({ page }) => {
  await answerQuestions(page);
  await getButton(page, 'Save to history').click();

  await page.reload();
  await openTab(page, 'Tools');
  await getButton(page, /^Calculation history/).click();

  await expect(getHistoryRow(page)).toContainText(/6\/15\s*Moderate/);
});

test('a saved result shows its answers and questionnaire version', async ({ page }) => {
  await openSavedResult(page);

  await expect(getVisibleText(page, '80 cm')).toBeVisible();
  await expect(getVisibleText(page, 'Questionnaire: Lee 2014, version 1')).toBeVisible();
});

test('undo restores a deleted result', async ({ page }) => {
  await openSavedResult(page);
  await getButton(page, 'Delete result').click();
  await expect(getVisibleText(page, 'No saved results yet')).toBeVisible();

  await getButton(page, 'Undo').click();

  await expect(getHistoryRow(page)).toBeVisible();
});
