import type { FakeServer } from '@dev/fakes/fakeServer';

import { isTombstone, type SyncedRecord } from '@/domain/records/record';

import { createServer, openDevice, type Device } from './backup/backup.fixture';

export interface Scenario {
  /** Prepares the device. Returns the operation, which must also run on a restarted device. */
  arrange(device: Device): Promise<(device: Device) => unknown>;
  server?: FakeServer;
}

export interface InterruptedRun {
  initialRecords: SyncedRecord[];
  /** The records after an uninterrupted run. */
  finalRecords: SyncedRecord[];
  /** One restarted device for each write of the operation, holding the writes up to that one. */
  restartedDevices: Device[];
  runOperation(device: Device): unknown;
}

/** Returns every record, sorted by id. Ids are prefixed, because a dose and its log share one. */
export async function listRecords({ database }: Device): Promise<SyncedRecord[]> {
  const { collections } = (await database.records.readSnapshot()).recordSet;
  return Object.entries(collections)
    .flatMap(([name, partitions]) =>
      Object.values(partitions)
        .flat()
        .map((entry) => ({ ...entry, id: `${name}/${entry.id}` })),
    )
    .filter((entry) => !isTombstone(entry))
    .sort((first, second) => first.id.localeCompare(second.id));
}

/** Runs the scenario's operation once, and restarts from a copy of the storage after each write. */
export async function interruptAfterEachWrite({
  arrange,
  server = createServer(),
}: Scenario): Promise<InterruptedRun> {
  const values = new Map<string, string>();
  let copies: Map<string, string>[] = [];
  const storage = {
    get: (key: string) => values.get(key),
    keys: () => values.keys(),
    set(key: string, value: string) {
      values.set(key, value);
      copies.push(new Map(values));
    },
    delete(key: string) {
      values.delete(key);
      copies.push(new Map(values));
    },
  };
  const device = await openDevice(server, { storage });
  const runOperation = await arrange(device);
  const initialRecords = await listRecords(device);

  copies = [];
  await runOperation(device);

  return {
    initialRecords,
    finalRecords: await listRecords(device),
    restartedDevices: await Promise.all(
      copies.map((copy) => openDevice(server, { storage: copy })),
    ),
    runOperation,
  };
}
