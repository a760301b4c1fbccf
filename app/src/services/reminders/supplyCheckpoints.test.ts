import { openTestStore } from '@dev/testing/openTestStore';

import { listSupplies } from '@/domain/reminders/supply';

import { interruptAfterEachWrite } from '../interruption.fixture';
import { addMedicine, countTablets, launchDevice, type SupplyDevice } from './supply.fixture';

const NOW = '2027-10-20T12:00';

function createSlot(reminderId: string, localDate: string) {
  return { reminderId, localDate, time: '08:00' };
}

/** Counts 30 tablets in June, takes three up to October, and starts the services again. */
async function addOldSupply(device: Pick<SupplyDevice, 'adapters' | 'reminders'>) {
  const { adapters, reminders } = device;
  adapters.clock.setNow(new Date('2027-06-07T07:00'));
  const id = addMedicine(device, countTablets(30));
  adapters.clock.setNow(new Date(NOW));
  for (const localDate of ['2027-06-08', '2027-09-30', '2027-10-01']) {
    reminders.doses.correctDose(createSlot(id, localDate), 'taken');
  }
  await reminders.start();
  return id;
}

async function launchWithOldSupply() {
  const device = await launchDevice();
  const id = await addOldSupply(device);
  return { ...device, id, getRemainder: () => device.getSupply()?.remainingQuantity };
}

test('the doses on both sides of a checkpoint are deducted once', async () => {
  const { getRemainder } = await launchWithOldSupply();

  expect(getRemainder()).toBe(27);
});

test('after a restart, an old count reads no dose of a past month', async () => {
  const { adapters } = await launchWithOldSupply();
  const { connection, database } = await openTestStore({ storage: adapters.storage });
  const getString = jest.spyOn(connection.getStore(), 'getString');

  listSupplies(database, new Date(NOW));

  const doseKeys = getString.mock.calls.flat().filter((key) => key.startsWith('records/adherence'));
  expect(doseKeys).toEqual(['records/adherenceEvents/2027-10']);
});

test('advancing a checkpoint keeps the remainder', async () => {
  const { reminders, setNow, getRemainder } = await launchWithOldSupply();
  setNow('2027-12-20T12:00');

  await reminders.start();

  expect(getRemainder()).toBe(27);
});

test.each([
  ['2027-07-01', 'taken', 26],
  ['2027-09-30', 'skipped', 28],
] as const)('correcting the dose of %s to %s leaves %d', async (localDate, outcome, expected) => {
  const { id, reminders, getRemainder } = await launchWithOldSupply();

  reminders.doses.correctDose(createSlot(id, localDate), outcome);

  expect(getRemainder()).toBe(expected);
});

test('a merged dose of a past month is deducted', async () => {
  const { id, database, mergeFrom, getRemainder } = await launchWithOldSupply();
  const otherDevice = await launchDevice();
  otherDevice.setNow(NOW);
  await otherDevice.mergeFrom({ database });
  otherDevice.reminders.doses.correctDose(createSlot(id, '2027-07-01'), 'taken');

  await mergeFrom(otherDevice);

  expect(getRemainder()).toBe(26);
});

test("a recount ignores the previous count's checkpoint", async () => {
  const { id, reminders, getRemainder } = await launchWithOldSupply();

  reminders.supplies.recordCount(id, countTablets(50));

  expect(getRemainder()).toBe(50);
});

test('a restart after any write of an old correction deducts exactly the stored doses', async () => {
  const { restartedDevices } = await interruptAfterEachWrite({
    async arrange(device) {
      const slot = createSlot(await addOldSupply(device), '2027-07-01');
      return ({ reminders }) => reminders.doses.correctDose(slot, 'taken');
    },
  });

  const totals = restartedDevices.map(
    ({ database }) =>
      listSupplies(database, new Date(NOW))[0]!.remainingQuantity +
      database.adherenceEvents.listAll().length,
  );

  expect(new Set(totals)).toEqual(new Set([30]));
});
