import {
  evaluateOnDevice,
  getButton,
  openApp,
  openAppWithSampleData,
  setDeviceTime,
} from '../support/preview';
import { createCirrhosisMedicines } from '../support/reminders';
import { test } from './support/test';

test('a fresh install', async ({ page, captureState }) => {
  await openApp(page);
  await captureState('empty');

  await getButton(page, /^Your week starts/).click();
  await captureState('week-empty');
  await getButton(page, 'Back').click();

  await getButton(page, /^Your entries/).click();
  await captureState('day-entries-empty');
  await getButton(page, 'Back').click();

  await getButton(page, /^Alcohol-free,/).click();
  await captureState('withdrawal-warning');
});

test('a year of records', async ({ page, captureState }) => {
  await openAppWithSampleData(page);
  await captureState('full');

  await getButton(page, /^Take /).click();
  await captureState('early-dose-dialog');
  await getButton(page, 'Not yet').click();

  await getButton(page, /^Medication,/).click();
  await captureState('dose-checklist');
  await getButton(page, 'Done').click();

  await getButton(page, /this week/).click();
  await captureState('week');
  await getButton(page, 'Back').click();

  await getButton(page, /^Your entries/).click();
  await getButton(page, 'Previous day').click();
  await captureState('day-entries');
  await getButton(page, 'Back').click();

  await getButton(page, /^Choose your habits/).click();
  await captureState('choose-habits');
});

test('a hidden habit and five medicines', async ({ page, captureState }) => {
  await openApp(page, '2027-01-15T07:00');
  await evaluateOnDevice(page, ({ services }) =>
    services.profile.updateProfile({ hiddenActionTypeIds: ['water'] }),
  );
  await createCirrhosisMedicines(page);
  await setDeviceTime(page, '2027-01-15T08:05');
  await captureState('several-doses-due');

  await getButton(page, /^Medication,/).click();
  await captureState('dose-checklist-long');
});
