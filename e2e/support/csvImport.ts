import type { Page } from '@playwright/test';

import { getButton, openApp } from './preview';

export async function openCsvImport(page: Page): Promise<void> {
  await openApp(page);
  await getButton(page, 'Settings').click();
  await getButton(page, /CSV/).click();
}

export async function chooseFile(page: Page, content: string | Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^(Choose a|Choose another|Import another) file$/).click();
  const file = { name: 'readings.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}
