import type { Browser } from '@playwright/test';

export interface LabelledImage {
  label: string;
  png: Buffer;
}

const SHEET_WIDTH = 2240;

/** Writes `images` side by side to one PNG file. */
export async function writeContactSheet(
  browser: Browser,
  images: LabelledImage[],
  outputPath: string,
): Promise<void> {
  const figures = images.map(
    ({ label, png }) =>
      `<div><div>${label}</div><img src="data:image/png;base64,${png.toString('base64')}"></div>`,
  );
  const page = await browser.newPage({ viewport: { width: SHEET_WIDTH, height: 600 } });
  await page.setContent(
    `<body style="display: flex; flex-wrap: wrap; gap: 12px; background: gray; color: white; font: 16px/24px sans-serif">${figures.join('')}</body>`,
  );
  await page.screenshot({ path: outputPath, fullPage: true });
  await page.close();
}
