import { expect, type Locator, type Page } from '@playwright/test';

import {
  evaluateOnDevice,
  fillField,
  getButton,
  getVisibleText,
  openApp,
  openAppWithSampleData,
  openTab,
  setDeviceTime,
} from '../support/preview';
import { unlockPro } from '../support/pro';
import { createCirrhosisMedicines, createReminder, changeTimeZone } from '../support/reminders';
import { test } from './support/test';

function getRadio(page: Page, name: string): Locator {
  return page.getByRole('radio', { name, exact: true });
}

async function openWithTenofovir(page: Page): Promise<void> {
  await openApp(page, '2027-01-15T07:00');
  await createReminder(page, { title: 'Tenofovir', dose: '245 mg' });
  await openTab(page, 'Reminders');
}

test('the form without Pro', async ({ page, captureState }) => {
  await openApp(page);
  await openTab(page, 'Reminders');
  await captureState('empty');

  await getButton(page, 'Add reminder').click();
  await captureState('form-medication');

  await getRadio(page, 'Lab test').click();
  await captureState('form-locked');

  await getRadio(page, 'Appointment').click();
  await captureState('form-appointment');

  await getButton(page, 'Back').click();
  await captureState('form-discard');
});

test('the form with Pro', async ({ page, captureState }) => {
  await openApp(page);
  await unlockPro(page);
  await openTab(page, 'Reminders');
  await getButton(page, 'Add reminder').click();
  await getRadio(page, 'Weekly').click();
  await getButton(page, 'Add a time').click();
  await page.getByRole('switch', { name: 'Set an end date' }).click();
  await page.getByRole('switch', { name: 'Track supply' }).click();
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, /^Not saved/)).toBeHidden();
  await captureState('form-errors');

  await getRadio(page, 'Lab test').click();
  await fillField(page, 'Name', 'Liver blood test');
  await getRadio(page, 'Interval').click();
  await captureState('form-interval');
});

test('a year of doses', async ({ page, captureState }) => {
  await openAppWithSampleData(page, { time: '2027-01-15T18:05' });
  await openTab(page, 'Reminders');
  await captureState('permission-not-asked');

  await getButton(page, 'Allow notifications').click();
  await getButton(page, /^Atorvastatin 20 mg Today/).click();
  await captureState('details');

  await getButton(page, 'Delete reminder').click();
  await captureState('delete');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Close').click();
  await getButton(page, /^Adherence log/).click();
  await captureState('adherence-log');

  await getButton(page, /^Metformin 500 mg, 08:00/).click();
  await captureState('correct-dose');
});

test('five medicines', async ({ page, captureState }) => {
  await openApp(page, '2027-01-15T07:00');
  await createCirrhosisMedicines(page);
  await setDeviceTime(page, '2027-01-15T08:05');
  await openTab(page, 'Reminders');
  await captureState('five-due');

  await setDeviceTime(page, '2027-01-15T14:05');
  await getButton(page, /^Ursodeoxycholic.*08:00, Missed/).click();
  await captureState('missed-dose');

  await getButton(page, 'Mark all 5 at 08:00 as taken').click();
  await captureState('five-taken');
});

test('a supply', async ({ page, captureState }) => {
  await openWithTenofovir(page);
  await getButton(page, /^Tenofovir 245 mg Today/).click();
  await getButton(page, /^Track supply/).click();
  await captureState('supply-untracked');

  await getButton(page, 'Count your supply').click();
  await fillField(page, 'Amount you have now', '5');
  await captureState('supply-count');

  await getButton(page, 'Save count').click();
  await expect(getVisibleText(page, /^Saved/)).toBeHidden();
  await captureState('supply-low');

  await getButton(page, 'Add a refill').click();
  await getButton(page, 'Save refill').click();
  await captureState('supply-refill-error');

  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await getButton(page, /Every day$/).click();
  await getButton(page, 'Edit').click();
  await fillField(page, 'Dose', '123 mg');
  await captureState('form-edit');
});

test('snoozed, paused and finished reminders', async ({ page, captureState }) => {
  await openWithTenofovir(page);
  await createReminder(page, { title: 'Vitamin D' });
  await createReminder(page, {
    type: 'appointment',
    title: 'Ultrasound scan',
    schedule: { kind: 'once', date: '2027-01-15', times: ['09:30'] },
  });
  await getButton(page, /^Vitamin D Today/).click();
  await getButton(page, 'Pause').click();
  await setDeviceTime(page, '2027-01-16T08:05');
  await getButton(page, /^Snooze: /).click();
  await expect(getVisibleText(page, /snoozed for/)).toBeHidden();
  await captureState('snoozed-paused-finished');
});

test('an appointment without a medicine', async ({ page, captureState }) => {
  await openApp(page);
  await createReminder(page, {
    type: 'appointment',
    title: 'Liver clinic',
    schedule: { kind: 'once', date: '2027-01-21', times: ['10:30'] },
    alertsDayBefore: true,
  });
  await openTab(page, 'Reminders');
  await getButton(page, /^Liver clinic/).click();
  await captureState('details-appointment');

  await getButton(page, 'Close').click();
  await getButton(page, /^Adherence log/).click();
  await captureState('adherence-log-empty');
});

test('delivery problems', async ({ page, captureState }) => {
  await openWithTenofovir(page);
  await evaluateOnDevice(page, ({ adapters }) => {
    adapters.notifications.setSchedulingAvailable(false);
    adapters.appLifecycle.emitForeground();
  });
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureState('scheduling-failed');

  await evaluateOnDevice(page, ({ adapters }) => {
    adapters.notifications.setPermission('denied');
    adapters.appLifecycle.emitForeground();
  });
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await captureState('permission-denied');
});

test('exact alarms on Android', async ({ page, captureState }) => {
  await openWithTenofovir(page);
  await evaluateOnDevice(page, ({ adapters }) => adapters.notifications.addExactAlarmSetting());
  await page.reload();
  await openTab(page, 'Reminders');
  await expect(getButton(page, 'Open alarm settings')).toBeVisible();
  await captureState('exact-alarms');

  await getButton(page, /^Notifications/).click();
  await captureState('notification-settings');
});

test.describe('in a time zone that the test can change', () => {
  // Chromium refuses a second override while Playwright's is active.
  test.use({ timezoneId: '' });

  test('travel', async ({ page, captureState }) => {
    await openWithTenofovir(page);
    await changeTimeZone(page, 'Asia/Singapore');
    await openTab(page, 'Reminders');
    await expect(getButton(page, 'Got it').last()).toBeVisible();
    await captureState('time-zone-changed');
  });
});
