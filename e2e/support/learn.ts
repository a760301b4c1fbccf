import { expect, type Page } from '@playwright/test';

import { getButton, getVisibleText } from './preview';

export const SEARCH_LABEL = 'Search articles and questions';

/** Plays a free user's three voice answers. `page` must show Common questions. */
export async function exhaustVoiceAnswers(page: Page): Promise<void> {
  for (const question of [
    'Is walking enough?',
    'Can the liver heal itself?',
    'Can fatty liver be reversed?',
  ]) {
    await getButton(page, `Listen: ${question}`).click();
  }
  await getButton(page, 'Stop').click();
  await expect(getVisibleText(page, 'No voice answers left today')).toBeVisible();
}
