import { expect, test, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { extractText } from 'unpdf';

import { CHAPTERS } from '../app/content/recipes/chapters';
import { setOffline } from './support/network';
import { fillField, getButton, getVisibleText, openApp, openTab } from './support/preview';
import { unlockPro } from './support/pro';

async function extractPageTexts(pdf: Buffer): Promise<string[]> {
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map((pageText) => pageText.replace(/\s+/g, ' '));
}

async function downloadGuide(page: Page): Promise<string[]> {
  const downloadPromise = page.waitForEvent('download');
  await getButton(page, 'Save or share the PDF').click();
  return extractPageTexts(await readFile(await (await downloadPromise).path()));
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Learn');
  await getButton(page, /^Recipes/).click();
});

test('a free user reads the sample recipe', async ({ page }) => {
  await getButton(page, /^Free sample/).click();

  await expect(getVisibleText(page, 'Contains milk and fish.')).toBeVisible();
});

test('a locked recipe opens after a purchase', async ({ page }) => {
  await getButton(page, /^Soups/).click();
  await getButton(page, 'Minestrone, needs Pro').click();
  await getButton(page, /^Unlock Pro/).click();
  await getButton(page, 'Done').click();

  await getButton(page, /^Minestrone/).click();

  await expect(page.getByRole('heading', { name: 'Method' })).toBeVisible();
});

test('the guide is shared while the device is offline', async ({ page }) => {
  await unlockPro(page);
  await setOffline(page, true);

  const [coverText] = await downloadGuide(page);

  expect(coverText).toContain('100 recipes');
});

test('the guide’s contents give the page of every recipe', async ({ page }) => {
  await unlockPro(page);

  const pageTexts = await downloadGuide(page);

  const contentsText = pageTexts.slice(1, 3).join(' ');
  for (const { title, summary } of CHAPTERS.flatMap(({ recipes }) => recipes)) {
    const pageNumber = pageTexts.findIndex((text) => text.includes(summary.slice(0, 25))) + 1;
    expect(contentsText).toContain(`${title} ${pageNumber} `);
  }
});

test('a shared recipe prints on one page with its cautions', async ({ page, context }) => {
  await unlockPro(page);
  await getButton(page, 'Search recipes').click();
  await fillField(page, 'Search recipes', 'gumbo');
  await getButton(page, /^Okra and kidney bean gumbo/).click();

  await getButton(page, 'Share as a PDF').click();

  const html = await page.waitForFunction(
    () => window.previewDevice?.adapters.printing.sharedDocuments[0]?.html,
  );
  const printPage = await context.newPage();
  await printPage.setContent(String(await html.jsonValue()));
  expect(await extractPageTexts(await printPage.pdf({ preferCSSPageSize: true }))).toEqual([
    expect.stringMatching(/Okra and kidney bean gumbo.*not been reviewed by a dietitian/),
  ]);
});
