import { getButton, openApp, openTab } from '../support/preview';
import { test } from './support/test';

test('the warning signs', async ({ page, captureState }) => {
  await openApp(page);
  await openTab(page, 'Tools');
  await getButton(page, /^Warning signs/).click();
  await captureState('warning-signs');
});
