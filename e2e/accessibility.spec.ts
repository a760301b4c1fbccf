import { expect, test } from '@playwright/test';

import { listSeriousViolations } from './support/accessibility';
import { openAppWithSampleData, openTab } from './support/preview';

// `npm run screenshots` checks every other screen and state.
for (const colorScheme of ['light', 'dark'] as const) {
  test(`no tab has a serious axe violation in the ${colorScheme} theme`, async ({ page }) => {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await openAppWithSampleData(page);

    for (const name of ['Today', 'Track', 'Tools', 'Reminders', 'Learn']) {
      await openTab(page, name);
      await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
      expect(await listSeriousViolations(page), name).toEqual([]);
    }
  });
}
