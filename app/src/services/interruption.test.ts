import { signInTestUser } from '@dev/testing/signInTestUser';

import { createDetails } from '@/domain/reminders/reminders.fixture';
import { createAlcoholDraft, createLogDraft, createWeightDraft } from '@/storage/records.fixture';

import {
  createServer,
  openSignedInDevice,
  TEST_PASSPHRASE,
  type Device,
} from './backup/backup.fixture';
import { interruptAfterEachWrite, listRecords, type InterruptedRun } from './interruption.fixture';
import { saveMeasurement } from './measurement.service';
import EXPORT_VERSION_1 from './reports/exportVersion1.fixture.json';

const CSV_TEXT = [
  'date,time,measurement,value,diastolic,unit,note',
  '2026-12-01,08:00,Weight,81,,kg,',
  '2027-01-02,08:00,Weight,82,,kg,',
  '2027-01-15,08:00,Alcohol,2,,units,',
].join('\n');

function interruptMeasurementEdit(localDate: string): Promise<InterruptedRun> {
  return interruptAfterEachWrite({
    async arrange({ connection, database }) {
      database.actionLogs.save({ ...createLogDraft('alcoholFree'), localDate });
      database.measurements.alcohol.save(createAlcoholDraft(1));
      const { id } = database.measurements.alcohol.save(createAlcoholDraft(2));
      connection.changeTracker.markSynced(connection.changeTracker.getRevision());
      return (device) => {
        const previous = device.database.measurements.alcohol.findLatest(
          (entry) => entry.id === id,
        );
        saveMeasurement(device, { ...createAlcoholDraft(3), localDate }, previous);
      };
    },
  });
}

function interruptReminderEdit(): Promise<InterruptedRun> {
  return interruptAfterEachWrite({
    async arrange({ connection, reminders }) {
      const { id } = reminders.schedules.createReminder(createDetails());
      connection.changeTracker.markSynced(connection.changeTracker.getRevision());
      return (device) =>
        device.reminders.schedules.editReminder(id, createDetails({ dose: '40 mg' }));
    },
  });
}

function interruptJsonImport(arrangeRecords: (device: Device) => unknown): Promise<InterruptedRun> {
  return interruptAfterEachWrite({
    async arrange(initialDevice) {
      arrangeRecords(initialDevice);
      return async ({ adapters, reports }) => {
        adapters.filePicker.setNextFile(JSON.stringify(EXPORT_VERSION_1));
        await reports.mergeExport((await reports.pickExport())!);
      };
    },
  });
}

function completeLaterOnboarding({ adapters, profile }: Device): void {
  adapters.clock.setNow(new Date('2028-01-01T09:00'));
  profile.updateProfile({ heightCm: 199, hiddenActionTypeIds: ['walk'] });
}

function interruptCsvImport(): Promise<InterruptedRun> {
  return interruptAfterEachWrite({
    async arrange({ addWeight, database }) {
      addWeight(80);
      database.actionLogs.save(createLogDraft('alcoholFree'));
      return async ({ csvImport }) =>
        csvImport.saveMeasurements((await csvImport.createPreview(CSV_TEXT)).newMeasurements);
    },
  });
}

function interruptHealthImport(): Promise<InterruptedRun> {
  return interruptAfterEachWrite({
    async arrange({ adapters, addWeight }) {
      addWeight(80);
      adapters.healthApp.addSamples([
        { kind: 'weight', takenAt: '2026-12-01T08:00', value1: 81 },
        { kind: 'weight', takenAt: '2027-01-02T08:00', value1: 82 },
        { kind: 'bp', takenAt: '2027-01-03T08:00', value1: 120, value2: 80 },
      ]);
      return ({ healthImport }) => healthImport.importAll();
    },
  });
}

/** The backup adds records, moves one to another month and deletes one. */
async function interruptRestore(): Promise<InterruptedRun> {
  const server = createServer();
  const source = await openSignedInDevice(server);
  const sharedDrafts = ['moved', 'deleted'].map((id) => ({ ...createWeightDraft(80), id }));
  const [moved, deleted] = sharedDrafts.map(source.weights.save);
  source.weights.replace(moved!, createWeightDraft(81, '2026-12-01'));
  source.weights.remove(deleted!);
  source.profile.updateProfile({ birthYear: 1970 });
  source.habits.logAction('water');
  source.reminders.schedules.createReminder(createDetails());
  await source.backup.create(TEST_PASSPHRASE);

  return interruptAfterEachWrite({
    server,
    async arrange(device) {
      await signInTestUser(device);
      device.weights.saveMany([...sharedDrafts, createWeightDraft(90)]);
      return ({ backup }) => backup.restore(TEST_PASSPHRASE);
    },
  });
}

const REPEATABLE_OPERATIONS: [string, () => Promise<InterruptedRun>][] = [
  ['an edit within a month', () => interruptMeasurementEdit('2027-01-14')],
  ['an edit that changes month', () => interruptMeasurementEdit('2026-12-31')],
  ['a JSON import before onboarding', () => interruptJsonImport(() => undefined)],
  ['a JSON import after onboarding', () => interruptJsonImport(completeLaterOnboarding)],
  ['a JSON import beside records', () => interruptJsonImport(({ addWeight }) => addWeight(80))],
  ['a CSV import', interruptCsvImport],
  ['a health import', interruptHealthImport],
  ['a restore', interruptRestore],
];

describe.each([...REPEATABLE_OPERATIONS, ['a reminder edit', interruptReminderEdit] as const])(
  'a restart after any write of %s',
  (_, interruptOperation) => {
    let run: InterruptedRun;
    beforeAll(async () => {
      run = await interruptOperation();
    });

    test('has each record once', async () => {
      for (const device of run.restartedDevices) {
        const ids = (await listRecords(device)).map(({ id }) => id);

        expect(ids).toEqual([...new Set(ids)]);
      }
    });

    test('has every record that the operation does not delete', async () => {
      const finalIds = run.finalRecords.map(({ id }) => id);
      const retainedIds = run.initialRecords
        .map(({ id }) => id)
        .filter((id) => finalIds.includes(id));

      for (const device of run.restartedDevices) {
        const ids = (await listRecords(device)).map(({ id }) => id);

        expect(ids).toEqual(expect.arrayContaining(retainedIds));
      }
    });

    test('has each record as it was before or after the operation', async () => {
      expect(run.finalRecords).not.toEqual(run.initialRecords);

      for (const device of run.restartedDevices) {
        expect([...run.initialRecords, ...run.finalRecords]).toEqual(
          expect.arrayContaining(await listRecords(device)),
        );
      }
    });
  },
);

test.each(REPEATABLE_OPERATIONS)(
  'repeating %s after any write yields the records of an uninterrupted run',
  async (_, interruptOperation) => {
    const { finalRecords, restartedDevices, runOperation } = await interruptOperation();
    const expectedRecords = finalRecords.map((record) => ({
      ...record,
      updatedAt: expect.any(String),
    }));

    for (const device of restartedDevices) {
      await runOperation(device);

      expect(await listRecords(device)).toEqual(expectedRecords);
    }
  },
);
