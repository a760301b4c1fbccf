import { createDailyDetails, createDetails } from '@/domain/reminders/reminders.fixture';

import { addMedicine, countTablets, launchDevice, type SupplyDevice } from './supply.fixture';

const WEEKLY = createDetails({ schedule: { kind: 'weekly', times: ['08:00'], days: [3] } });
const ALTERNATE_DAYS = createDetails({
  schedule: { kind: 'interval', times: ['08:00'], intervalDays: 2, date: '2027-06-07' },
});

async function listRequests({ adapters, reminders }: SupplyDevice, idPrefix = 'refill') {
  await reminders.notifications.reconcileRequests();
  const requests = await adapters.notifications.listScheduled();
  return requests.filter(({ id }) => id.startsWith(idPrefix));
}

describe('forecast', () => {
  test.each([
    ['7 daily doses', countTablets(7), createDetails(), '2027-06-14', true],
    ['8 daily doses', countTablets(8), createDetails(), '2027-06-15', false],
    ['8 daily halves', countTablets(4, 0.5), createDetails(), '2027-06-15', false],
    ['less than a dose', countTablets(1, 2), createDetails(), '2027-06-07', true],
    ['9 doses, 2 a day', countTablets(9), createDailyDetails('08:00', '20:00'), '2027-06-11', true],
    ['2 weekly doses', countTablets(2), WEEKLY, '2027-06-23', false],
  ])('a supply of %s has the expected run-out date', async (_, count, details, date, isLow) => {
    const device = await launchDevice();

    addMedicine(device, count, details);

    expect(device.getSupply()).toMatchObject({ forecast: { kind: 'runsOut', date }, isLow });
  });

  test.each([
    [5, 'coversCourse', false],
    [4, 'runsOut', true],
  ])('%d tablets for a 5-day course give %s', async (quantity, kind, isLow) => {
    const device = await launchDevice();

    addMedicine(device, countTablets(quantity), createDetails({ endDate: '2027-06-11' }));

    expect(device.getSupply()).toMatchObject({ forecast: { kind }, isLow });
  });

  test('a paused reminder is not low', async () => {
    const device = await launchDevice();

    device.reminders.schedules.pauseReminder(addMedicine(device, countTablets(2)));

    expect(device.getSupply()).toMatchObject({ forecast: { kind: 'paused' }, isLow: false });
  });

  test('a supply for more than a year has no run-out date', async () => {
    const device = await launchDevice();

    addMedicine(device, countTablets(9999));

    expect(device.getSupply()?.forecast).toEqual({ kind: 'exceedsYear' });
  });
});

describe('notification', () => {
  test('is scheduled at 11:00, 7 days before the run-out date, and names no medicine', async () => {
    const device = await launchDevice();

    addMedicine(device, countTablets(10));

    expect(await listRequests(device)).toMatchObject([
      {
        title: 'Something may be running low',
        body: 'Open Sorrel to check what’s left.',
        trigger: { kind: 'date', at: new Date('2027-06-10T11:00').toISOString() },
      },
    ]);
  });

  test('covers the medicines of one date, and names them if showsNames is true', async () => {
    const device = await launchDevice();
    addMedicine(device, countTablets(10));
    device.setNow('2027-06-07T07:01');
    addMedicine(device, countTablets(10), createDetails({ title: 'Zinc', dose: null }));

    device.reminders.notifications.setShowsNames(true);

    expect(await listRequests(device)).toMatchObject([
      { body: 'Tenofovir 245 mg, Zinc. Open Sorrel to check what’s left.' },
    ]);
  });

  test('moves after a refill', async () => {
    const device = await launchDevice();
    const id = addMedicine(device, countTablets(10));
    await listRequests(device);

    device.reminders.supplies.recordRefill(id, 10);

    expect(await listRequests(device)).toMatchObject([
      { trigger: { at: new Date('2027-06-20T11:00').toISOString() } },
    ]);
  });

  test('is not scheduled if the course ends first', async () => {
    const device = await launchDevice();

    addMedicine(device, countTablets(10), createDetails({ endDate: '2027-06-16' }));

    expect(await listRequests(device)).toEqual([]);
  });

  test('takes at most 4 of the 60 requests when the budget is full', async () => {
    const device = await launchDevice();

    for (const quantity of [10, 20, 30, 40, 50, 60]) {
      addMedicine(device, countTablets(quantity), ALTERNATE_DAYS);
    }

    expect(await listRequests(device)).toHaveLength(4);
    expect(await listRequests(device, '')).toHaveLength(60);
  });
});
