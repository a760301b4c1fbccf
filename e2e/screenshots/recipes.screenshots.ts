import { fillField, getButton, openApp, openTab } from '../support/preview';
import { unlockPro } from '../support/pro';
import { test } from './support/test';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Learn');
  await getButton(page, /^Recipes/).click();
});

test('without Pro', async ({ page, captureState }) => {
  await captureState('overview-locked');

  await getButton(page, /^Soups/).click();
  await captureState('chapter-locked');

  await getButton(page, 'Back').click();
  await getButton(page, /^Before you cook/).click();
  await captureState('before-you-cook');
});

test('with Pro', async ({ page, captureState }) => {
  await unlockPro(page);
  await captureState('overview');

  await getButton(page, /^A week of meals/).click();
  await captureState('meal-plan');

  await getButton(page, 'Back').click();
  await getButton(page, 'Search recipes').click();
  await fillField(page, 'Search recipes', 'bacon');
  await captureState('search-empty');
  await fillField(page, 'Search recipes', 'bean');
  await captureState('search-results');

  await fillField(page, 'Search recipes', 'gumbo');
  await getButton(page, /^Okra and kidney bean gumbo/).click();
  await captureState('recipe');
  await page.getByRole('heading', { name: 'In each serving' }).scrollIntoViewIfNeeded();
  await captureState('recipe-end');
});
