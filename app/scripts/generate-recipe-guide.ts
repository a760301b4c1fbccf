import { chromium, type Page } from '@playwright/test';
import { writeFileSync } from 'node:fs';
import which from 'which';

import { hashSha256, MANIFEST_PATH, PDF_PATH, type GuideManifest } from './recipe-guide/guideFiles';
import { renderGuideDocument } from './recipe-guide/guideHtml';

/** Pages have a fixed size, so content that overflows one would be cut off. */
async function assertPagesFit(page: Page): Promise<void> {
  const overflowingPageIds = await page
    .locator('.page > .content')
    .evaluateAll((boxes) =>
      boxes
        .filter((box) => box.scrollHeight > box.clientHeight || box.scrollWidth > box.clientWidth)
        .map((box) => box.parentElement?.id),
    );
  if (overflowingPageIds.length > 0) {
    throw new Error(`Content overflows these pages: ${overflowingPageIds.join(', ')}`);
  }
}

async function printPdf(html: string): Promise<Buffer> {
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    // Hinting fits glyphs to screen pixels, which spaces them unevenly in a PDF.
    args: [
      '--font-render-hinting=none',
      '--disable-background-networking',
      '--disable-component-update',
    ],
  });
  try {
    const page = await browser.newPage();
    await page.setContent(html, { timeout: 120_000 });
    await page.evaluate(() => document.fonts.ready);
    await assertPagesFit(page);
    // Without `tagged`, whose structure tree more than doubles the file's size.
    return await page.pdf({ preferCSSPageSize: true, printBackground: true });
  } finally {
    await browser.close();
  }
}

async function generateRecipeGuide(): Promise<void> {
  const html = renderGuideDocument();
  const pdf = await printPdf(html);
  const manifest: GuideManifest = { htmlSha256: hashSha256(html), pdfSha256: hashSha256(pdf) };
  writeFileSync(PDF_PATH, pdf);
  writeFileSync(MANIFEST_PATH, `${JSON.stringify(manifest, null, 2)}\n`);
  console.log(`Wrote ${PDF_PATH} (${(pdf.length / 1e6).toFixed(1)} MB)`);
}

void generateRecipeGuide();
