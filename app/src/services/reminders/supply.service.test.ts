import { createDetails } from '@/domain/reminders/reminders.fixture';

import { addMedicine, countTablets, launchDevice } from './supply.fixture';

/** Counts on Monday at 07:00, then moves the clock to 08:05. */
async function launchWithSupply(count = countTablets(30)) {
  const device = await launchDevice();
  const id = addMedicine(device, count);
  device.setNow('2027-06-07T08:05');
  const slot = { reminderId: id, localDate: '2027-06-07', time: '08:00' };
  const getRemainder = () => device.getSupply()?.remainingQuantity;
  return { ...device, ...device.reminders, id, slot, getRemainder };
}

describe('doses', () => {
  test.each([
    ['taken', 1, 29],
    ['taken', 0.5, 29.5],
    ['taken', 2, 28],
    ['skipped', 1, 30],
  ] as const)('a %s dose of %d leaves %d of 30', async (outcome, amountPerDose, expected) => {
    const { doses, slot, getRemainder } = await launchWithSupply(countTablets(30, amountPerDose));

    doses.recordDose(slot, outcome);

    expect(getRemainder()).toBe(expected);
  });

  test('undoing a taken dose restores the remainder', async () => {
    const { doses, slot, getRemainder } = await launchWithSupply();

    doses.recordDose(slot, 'taken')?.undo();

    expect(getRemainder()).toBe(30);
  });

  test('a missed dose that is corrected to taken is deducted', async () => {
    const { doses, slot, setNow, getRemainder } = await launchWithSupply();
    setNow('2027-06-10T12:00');

    doses.correctDose(slot, 'taken');

    expect(getRemainder()).toBe(29);
  });

  test('the remainder does not fall below 0', async () => {
    const { doses, slot, getRemainder } = await launchWithSupply(countTablets(1, 2));

    doses.recordDose(slot, 'taken');

    expect(getRemainder()).toBe(0);
  });
});

describe('recordCount', () => {
  test('does not deduct a dose taken before it, even if that dose is recorded again', async () => {
    const { doses, supplies, id, slot, setNow, getRemainder } = await launchWithSupply();
    doses.recordDose(slot, 'taken');
    supplies.recordCount(id, countTablets(20));
    setNow('2027-06-07T09:00');

    doses.correctDose(slot, 'skipped');
    doses.correctDose(slot, 'taken');

    expect(getRemainder()).toBe(20);
  });

  test('deducts a dose that was due at the count and taken after it', async () => {
    const { doses, supplies, id, slot, getRemainder } = await launchWithSupply();
    supplies.recordCount(id, countTablets(20));

    doses.recordDose(slot, 'taken');

    expect(getRemainder()).toBe(19);
  });

  test('does not deduct a dose of an earlier day that is corrected after it', async () => {
    const { doses, supplies, id, slot, setNow, getRemainder } = await launchWithSupply();
    setNow('2027-06-08T07:00');
    supplies.recordCount(id, countTablets(20));

    doses.correctDose(slot, 'taken');

    expect(getRemainder()).toBe(20);
  });

  test('replaces the previous count after the clock went back', async () => {
    const { supplies, id, setNow, getRemainder } = await launchWithSupply();
    setNow('2027-06-07T06:00');

    supplies.recordCount(id, countTablets(20));

    expect(getRemainder()).toBe(20);
  });

  test('throws for a reminder that is not a medication', async () => {
    const { schedules, supplies } = await launchWithSupply();
    const { id } = schedules.createReminder(createDetails({ type: 'lab' }));

    expect(() => supplies.recordCount(id, countTablets(5))).toThrow('medication reminder');
  });
});

describe('recordRefill', () => {
  test('adds to the remainder', async () => {
    const { doses, supplies, id, slot, getRemainder } = await launchWithSupply();
    doses.recordDose(slot, 'taken');

    supplies.recordRefill(id, 28);

    expect(getRemainder()).toBe(57);
  });

  test('sets an overdrawn supply to the quantity', async () => {
    const { doses, supplies, id, slot, getRemainder } = await launchWithSupply(countTablets(0));
    doses.recordDose(slot, 'taken');

    supplies.recordRefill(id, 28);

    expect(getRemainder()).toBe(28);
  });
});

test('editing the reminder keeps its supply', async () => {
  const { schedules, id, getRemainder } = await launchWithSupply();

  schedules.editReminder(id, createDetails({ title: 'Viread' }));

  expect(getRemainder()).toBe(30);
});

test('a deleted reminder has no supply', async () => {
  const { schedules, id, getSupply } = await launchWithSupply();

  schedules.deleteReminder(id);

  expect(getSupply()).toBeUndefined();
});

describe('after a merge', () => {
  async function launchSyncedDevices() {
    const first = await launchWithSupply();
    const second = await launchDevice();
    await second.mergeFrom(first);
    second.setNow('2027-06-07T08:05');
    return { first, second };
  }

  test('a dose taken on both devices is deducted once', async () => {
    const { first, second } = await launchSyncedDevices();
    first.doses.recordDose(first.slot, 'taken');
    second.reminders.doses.recordDose(first.slot, 'taken');

    await first.mergeFrom(second);

    expect(first.getRemainder()).toBe(29);
  });

  test('a dose from one device and a refill from the other both apply', async () => {
    const { first, second } = await launchSyncedDevices();
    first.doses.recordDose(first.slot, 'taken');
    second.reminders.supplies.recordRefill(first.id, 28);

    await first.mergeFrom(second);

    expect(first.getRemainder()).toBe(57);
  });

  test('a dose that the other device recorded before a count is not deducted', async () => {
    const { first, second } = await launchSyncedDevices();
    second.reminders.doses.recordDose(first.slot, 'taken');
    first.setNow('2027-06-07T09:00');
    first.supplies.recordCount(first.id, countTablets(20));

    await first.mergeFrom(second);

    expect(first.getRemainder()).toBe(20);
  });
});
