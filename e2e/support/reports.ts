import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { getButton, openTab } from './preview';

export async function openReports(page: Page): Promise<void> {
  await openTab(page, 'Track');
  await getButton(page, /^Reports/).click();
}

export async function openExport(page: Page): Promise<void> {
  await openReports(page);
  await getButton(page, /^Export and import/).click();
}

export async function downloadExport(page: Page): Promise<string> {
  const download = page.waitForEvent('download');
  await getButton(page, /^Everything/).click();
  return readFile(await (await download).path(), 'utf8');
}

export async function chooseImportFile(page: Page, text: string): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, /^Choose a file/).click();
  const file = { name: 'export.json', mimeType: 'application/json', buffer: Buffer.from(text) };
  await (await chooser).setFiles(file);
}
