import type { Page } from '@playwright/test';

import { fillField, getButton } from './preview';

/** Fills the text fields that `textsByLabel` names, then presses the button `buttonName`. */
export async function submitForm(
  page: Page,
  textsByLabel: Record<string, string>,
  buttonName: string,
): Promise<void> {
  for (const [label, text] of Object.entries(textsByLabel)) await fillField(page, label, text);
  await getButton(page, buttonName).click();
}
