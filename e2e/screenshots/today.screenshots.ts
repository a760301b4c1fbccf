import { getButton, openApp, openAppWithSampleData } from '../support/preview';
import { test } from './support/test';

test('a fresh install', async ({ page, captureState }) => {
  await openApp(page);
  await captureState('empty');
});

test('a year of records', async ({ page, captureState }) => {
  await openAppWithSampleData(page);
  await captureState('full');

  await getButton(page, /^Your entries/).click();
  await captureState('day-entries');
});
