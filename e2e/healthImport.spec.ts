import { expect, test, type Page } from '@playwright/test';

import { openHealthImport, setHealthAppState } from './support/healthImport';
import { getButton, getVisibleText, openApp, openTab } from './support/preview';

async function pressBackTwice(page: Page): Promise<void> {
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await setHealthAppState(page, {
    samples: [
      { kind: 'weight', takenAt: '2027-01-13T08:00', value1: 83.1 },
      { kind: 'weight', takenAt: '2027-01-14T08:00', value1: 82.4 },
    ],
  });
});

test('an imported reading appears in Track, and stays deleted', async ({ page }) => {
  await openHealthImport(page);
  await getButton(page, 'Start importing').click();
  await expect(page.getByRole('heading', { name: 'Up to date' })).toBeVisible();
  await pressBackTwice(page);

  await openTab(page, 'Track');
  await getButton(page, /^Weight/).click();
  await getButton(page, /^82\.4 kg.*From Health Connect/).click();
  await getButton(page, /^Delete/).click();
  await expect(getButton(page, /^82\.4 kg/)).toBeHidden();

  await page.reload();
  await openHealthImport(page);
  await getButton(page, 'Import now').click();
  await expect(getVisibleText(page, 'Nothing new')).toBeVisible();
  await pressBackTwice(page);
  await openTab(page, 'Track');
  await getButton(page, /^Weight/).click();
  await expect(getButton(page, /^83\.1 kg/)).toBeVisible();
  await expect(getButton(page, /^82\.4 kg/)).toBeHidden();
});

test('a denied import succeeds after permission is granted', async ({ page }) => {
  await setHealthAppState(page, { deniedKinds: ['weight', 'bp', 'hr', 'glucose'] });
  await openHealthImport(page);
  await getButton(page, 'Start importing').click();
  await expect(getVisibleText(page, 'Sorrel needs your permission')).toBeVisible();

  await setHealthAppState(page, { deniedKinds: [] });
  await getButton(page, 'Start importing').click();

  await expect(page.getByRole('switch', { name: 'Weight' })).toContainText('2 readings added');
});
