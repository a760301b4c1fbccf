import { launchReminderApp } from './reminderServices.fixture';

test('the notice stays visible across restarts until it is dismissed', async () => {
  const app = await launchReminderApp();
  await app.addReminder();
  setTimeZone('Asia/Singapore');
  await app.emitForeground();

  const { timeZoneNotice } = await launchReminderApp({ storage: app.adapters.storage });
  expect(timeZoneNotice.isVisible.getSnapshot()).toBe(true);
  timeZoneNotice.dismiss();

  expect(
    (
      await launchReminderApp({ storage: app.adapters.storage })
    ).timeZoneNotice.isVisible.getSnapshot(),
  ).toBe(false);
});

test('the notice does not appear for a daylight-saving transition', async () => {
  const app = await launchReminderApp();
  await app.addReminder();
  await app.advanceClockTo('2027-12-01T07:00');
  await app.emitForeground();
  expect(app.timeZoneNotice.isVisible.getSnapshot()).toBe(false);
});
