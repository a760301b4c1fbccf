import { expect, type Page } from '@playwright/test';

import { submitForm } from '../support/forms';
import {
  evaluateOnDevice,
  getButton,
  openApp,
  openAppWithSampleData,
  openTab,
  pickDateTime,
} from '../support/preview';
import { unlockPro } from '../support/pro';
import { test } from './support/test';

async function openMeasurement(page: Page, label: string): Promise<void> {
  await getButton(page, new RegExp(`^${label} `)).click();
}

test('no records', async ({ page, captureState }) => {
  await openApp(page);
  await openTab(page, 'Track');
  await captureState('empty');

  await openMeasurement(page, 'Alcohol');
  await captureState('alcohol-empty');
  await getButton(page, 'Back').click();

  await getButton(page, 'Blood tests').click();
  await captureState('blood-tests-empty');
  await getButton(page, 'Back').click();

  await getButton(page, 'Insights, needs Pro').click();
  await captureState('insights-locked');

  await unlockPro(page);
  await captureState('insights-empty');
});

test('the measurement sheets', async ({ page, captureState }) => {
  await openApp(page);
  await openTab(page, 'Track');
  await getButton(page, 'Add weight').click();
  await captureState('add-weight');
  await getButton(page, 'Close').click();

  await getButton(page, 'Add blood pressure').click();
  await submitForm(page, { Systolic: '300', Diastolic: '80' }, 'Save');
  await captureState('add-blood-pressure-error');

  await submitForm(page, { Systolic: '185' }, 'Save');
  await captureState('urgent-advice-dialog');
  await getButton(page, 'Got it').click();

  await getButton(page, 'Add alcohol').click();
  await getButton(page, 'Add Pint of beer').click();
  await captureState('add-alcohol-drinks');

  await page.getByRole('radio', { name: 'Size and strength' }).click();
  await captureState('add-alcohol-volume');
});

test('flagged readings', async ({ page, captureState }) => {
  await openApp(page);
  await openTab(page, 'Track');
  await getButton(page, 'Add weight').click();
  await pickDateTime(page, 'Date', '2027-01-11');
  await submitForm(page, { Weight: '80' }, 'Save');
  await getButton(page, 'Add weight').click();
  await submitForm(page, { Weight: '84.5' }, 'Save');
  await getButton(page, 'Got it').click();
  await getButton(page, 'Add alcohol').click();
  await page.getByRole('radio', { name: 'Units' }).click();
  await submitForm(page, { Alcohol: '16' }, 'Save');
  await getButton(page, 'Add glucose').click();
  await submitForm(
    page,
    { Glucose: '13.2', Note: 'Two hours after a birthday lunch, and I forgot my morning tablet' },
    'Save',
  );
  await captureState('high-glucose-dialog');

  await getButton(page, 'Got it').click();
  await captureState('flagged');

  await openMeasurement(page, 'Glucose');
  await captureState('glucose-flagged');
  await getButton(page, 'Back').click();

  await openMeasurement(page, 'Weight');
  await captureState('weight-flagged');
});

test('a year of measurements', async ({ page, captureState }) => {
  await openAppWithSampleData(page);
  await openTab(page, 'Track');
  await captureState('full');

  await openMeasurement(page, 'Alcohol');
  await captureState('alcohol');
  await getButton(page, 'Back').click();

  await openMeasurement(page, 'Weight');
  await page.getByRole('img', { name: /^Weight chart/ }).click();
  await captureState('weight');

  await getButton(page, /^\d.* kg/)
    .first()
    .click();
  await captureState('edit-weight');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();

  await unlockPro(page);
  await openMeasurement(page, 'Blood pressure');
  await page.getByRole('radio', { name: 'Year' }).click();
  await captureState('blood-pressure-year');

  await getButton(page, /^Dates: /).click();
  await captureState('date-range');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();

  await getButton(page, 'Insights').click();
  await captureState('insights');
});

test('blood tests', async ({ page, captureState }) => {
  await openAppWithSampleData(page);
  await openTab(page, 'Track');
  await getButton(page, 'Blood tests').click();
  await captureState('blood-tests');

  await getButton(page, /FIB-4/).first().click();
  await captureState('blood-test');
  await getButton(page, 'Back').click();

  await getButton(page, 'Add blood test').click();
  await getButton(page, 'Save').click();
  await captureState('blood-test-form-error');

  await submitForm(page, { ALT: '620' }, 'Save');
  await captureState('blood-test-very-high-enzyme');
});

test('a blood test that is deleted while it is open', async ({ page, captureState }) => {
  await openAppWithSampleData(page);
  await openTab(page, 'Track');
  await getButton(page, 'Blood tests').click();
  await getButton(page, /FIB-4/).first().click();
  await evaluateOnDevice(page, ({ services: { database } }) =>
    database.bloodTests.listAll().slice(-1).forEach(database.bloodTests.remove),
  );
  await captureState('blood-test-deleted');

  await getButton(page, 'See your blood tests').click();
  await expect(getButton(page, 'Add blood test')).toBeVisible();
});

test('a long range that is loading', async ({ page, captureState }) => {
  await openAppWithSampleData(page);
  await unlockPro(page);
  await openTab(page, 'Track');
  await openMeasurement(page, 'Weight');
  await evaluateOnDevice(page, ({ services }) => {
    // One read outlasts the progress delay, and the timer that would resume the load is dropped.
    services.database.measurements.weight.listMonth = (month) => {
      if (month !== '2026-07') return [];
      const endTime = performance.now() + 200;
      while (performance.now() < endTime);
      const { setTimeout } = window;
      Object.assign(window, { setTimeout: () => 0 });
      queueMicrotask(() => Object.assign(window, { setTimeout }));
      return [];
    };
  });
  await page.getByRole('radio', { name: 'Year' }).click();
  await expect(page.getByRole('progressbar', { name: 'Loading your entries' })).toBeVisible();
  await captureState('chart-loading');
});
