import { openTestStore, type TestStore } from '@dev/testing/openTestStore';
import { z } from 'zod';

import { EMPTY_PROFILE, PROFILE_ID } from '@/domain/profile/profile';
import { recordSchema } from '@/domain/records/record';
import type { RecordSet } from '@/domain/records/recordSet';

import { createCollection } from './collection';
import { createAlcoholDraft, createLogDraft, createWeightDraft } from './records.fixture';
import type { MergeOptions } from './recordSetStore';

const LATER_TIME = new Date('2027-01-15T10:00');

async function transferRecords(source: TestStore, target: TestStore): Promise<RecordSet> {
  const { recordSet } = await source.database.records.readSnapshot();
  return target.database.records.parse(JSON.parse(JSON.stringify(recordSet)));
}

async function mergeInto(source: TestStore, target: TestStore, options?: MergeOptions) {
  return target.database.records.merge(await transferRecords(source, target), options);
}

/** Returns two devices that hold the same weight, of 15 January. */
async function createDevicePair() {
  const [first, second] = [await openTestStore(), await openTestStore()];
  const weight = first.database.measurements.weight.save(createWeightDraft(80));
  await mergeInto(first, second);
  return { first, second, weight };
}

const listWeights = ({ database }: TestStore) => database.measurements.weight.listAll();

test('merge reports added, updated and deleted records', async () => {
  const { first, second, weight } = await createDevicePair();
  const log = first.database.actionLogs.save(createLogDraft('water'));
  await mergeInto(first, second);
  first.database.actionLogs.remove(log);
  first.database.measurements.weight.replace(weight, createWeightDraft(81));
  first.database.measurements.weight.save(createWeightDraft(82));

  expect(await mergeInto(first, second)).toEqual({
    addedCount: 1,
    updatedCount: 1,
    deletedCount: 1,
  });
});

test('a repeated merge writes nothing', async () => {
  const { first, second } = await createDevicePair();
  const setSpy = jest.spyOn(second.connection.getStore(), 'set');

  await mergeInto(first, second);

  expect(setSpy).not.toHaveBeenCalled();
});

test('the later edit wins when two devices move a record to different months', async () => {
  const { first, second, weight } = await createDevicePair();
  first.database.measurements.weight.replace(weight, createWeightDraft(81, '2026-11-01'));
  second.adapters.clock.setNow(LATER_TIME);
  second.database.measurements.weight.replace(weight, createWeightDraft(82, '2026-12-01'));

  await mergeInto(first, second);
  await mergeInto(second, first);

  expect(listWeights(first)).toMatchObject([{ value1: 82, localDate: '2026-12-01' }]);
  expect(listWeights(second)).toEqual(listWeights(first));
});

test('edits with equal updatedAt resolve to the same record in either merge order', async () => {
  const { first, second, weight } = await createDevicePair();
  first.database.measurements.weight.replace(weight, createWeightDraft(81));
  second.database.measurements.weight.replace(weight, createWeightDraft(82));
  const [secondRecordSet, firstRecordSet] = [
    await transferRecords(second, first),
    await transferRecords(first, second),
  ];

  await first.database.records.merge(secondRecordSet);
  await second.database.records.merge(firstRecordSet);

  expect([...listWeights(first), ...listWeights(second)]).toMatchObject([
    { value1: 82 },
    { value1: 82 },
  ]);
});

test('an edit wins over a deletion with equal updatedAt', async () => {
  const { first, second, weight } = await createDevicePair();
  first.database.measurements.weight.remove(weight);
  second.database.measurements.weight.replace(weight, createWeightDraft(82));

  await mergeInto(second, first);

  expect(listWeights(first)).toMatchObject([{ value1: 82 }]);
});

test('an edit made during a merge is kept', async () => {
  const { first, second, weight } = await createDevicePair();
  first.database.measurements.weight.replace(weight, createWeightDraft(81));
  second.adapters.clock.setNow(LATER_TIME);
  const onProgress = jest.fn().mockImplementationOnce(() => {
    second.database.measurements.weight.replace(weight, createWeightDraft(90, '2026-10-01'));
  });

  await mergeInto(first, second, { onProgress });

  expect(listWeights(second)).toMatchObject([{ value1: 90 }]);
});

describe('a key from before a merge moved its record', () => {
  async function moveRemotely() {
    const { first, second, weight } = await createDevicePair();
    first.database.measurements.weight.replace(weight, createWeightDraft(81, '2026-12-01'));
    await mergeInto(first, second);
    return { weights: second.database.measurements.weight, staleKey: weight };
  }

  test('replaces the record without a duplicate', async () => {
    const { weights, staleKey } = await moveRemotely();

    weights.replace(staleKey, createWeightDraft(85));

    expect(weights.listAll()).toMatchObject([{ id: staleKey.id, value1: 85 }]);
  });

  test('removes the record', async () => {
    const { weights, staleKey } = await moveRemotely();

    weights.remove(staleKey);

    expect(weights.listAll()).toEqual([]);
  });
});

test.each([0, 1, 2, 3, 4])(
  'a merge that stops after %i writes completes when repeated after a restart',
  async (writeCount) => {
    const { first, second, weight } = await createDevicePair();
    first.database.measurements.weight.replace(weight, createWeightDraft(81, '2026-12-01'));
    first.database.measurements.weight.save(createWeightDraft(82));
    second.adapters.keyValueStoreFactory.failWritesAfter(writeCount);
    await expect(mergeInto(first, second)).rejects.toThrow('write failure');
    const restarted = await openTestStore({ storage: second.adapters.storage });

    await mergeInto(first, restarted);

    expect(listWeights(restarted)).toEqual(listWeights(first));
  },
);

test('a merge writes nothing into a store that replaces an erased one', async () => {
  const source = await openTestStore();
  source.database.measurements.weight.save(createWeightDraft(80, '2026-12-01'));
  source.database.measurements.weight.save(createWeightDraft(81));
  const target = await openTestStore();
  const emptyStore = (await openTestStore()).connection.getStore();
  const replaceStore = () => jest.spyOn(target.connection, 'getStore').mockReturnValue(emptyStore);

  await expect(mergeInto(source, target, { onProgress: replaceStore })).rejects.toThrow('erased');
  expect(emptyStore.getAllKeys()).toEqual(['formatVersion']);
});

test('prefersIncomingProfile replaces a newer local profile', async () => {
  const { first, second } = await createDevicePair();
  first.database.profiles.save({ ...EMPTY_PROFILE, id: PROFILE_ID, birthYear: 1970 });
  second.adapters.clock.setNow(LATER_TIME);
  second.database.profiles.save({ ...EMPTY_PROFILE, id: PROFILE_ID });

  await mergeInto(first, second, { prefersIncomingProfile: true });

  expect(second.database.profiles.listAll()).toMatchObject([{ birthYear: 1970 }]);
});

test("merging another device's alcohol removes that day's alcohol-free log", async () => {
  const { first, second } = await createDevicePair();
  first.database.measurements.alcohol.save(createAlcoholDraft(2));
  second.database.actionLogs.save(createLogDraft('alcoholFree'));

  await mergeInto(first, second);

  expect(second.database.actionLogs.listAll()).toEqual([]);
});

test('a day that two devices logged as alcohol-free counts once', async () => {
  const { first, second } = await createDevicePair();
  first.database.actionLogs.save({ ...createLogDraft('alcoholFree'), id: 'a' });
  second.database.actionLogs.save({ ...createLogDraft('alcoholFree'), id: 'b' });

  await mergeInto(first, second);

  expect(second.database.actionLogs.listAll()).toMatchObject([{ id: 'a' }]);
});

test('a new collection is part of the record set', async () => {
  const { connection, database } = await openTestStore();
  const schema = recordSchema.extend({ text: z.string() });
  const note = createCollection(connection, { name: 'notes', schema }).save({ text: 'a' });

  const { recordSet } = await database.records.readSnapshot();

  expect(recordSet.collections.notes).toEqual({ all: [note] });
});

const ENTRY_FIELDS = { id: 'a', updatedAt: '2027-01-15T09:00:00.000Z' };
const wrapCollections = (collections: object) => ({ formatVersion: 1, collections });

test.each<[string, unknown, string]>([
  ['a newer formatVersion', { formatVersion: 2, tables: [] }, 'newerFormat'],
  ['an unknown collection', wrapCollections({ notes: {} }), 'newerFormat'],
  ['null', null, 'invalid'],
  [
    'a value out of range',
    wrapCollections({
      'measurements.weight': { '2027-01': [{ ...createWeightDraft(5), ...ENTRY_FIELDS }] },
    }),
    'invalid',
  ],
  [
    'a measurement of another kind',
    wrapCollections({
      'measurements.hr': { '2027-01': [{ ...createWeightDraft(80), ...ENTRY_FIELDS }] },
    }),
    'invalid',
  ],
  [
    'a tombstone in an invalid partition',
    wrapCollections({ actionLogs: { january: [{ ...ENTRY_FIELDS, isDeleted: true }] } }),
    'invalid',
  ],
])('parse refuses %s', async (_, value, code) => {
  const { database } = await openTestStore();

  await expect(database.records.parse(value)).rejects.toMatchObject({ code });
});
