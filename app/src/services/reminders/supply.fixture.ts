import { createTestAdapters } from '@dev/testing/createTestAdapters';

import type { ReminderDetails } from '@/domain/reminders/reminder';
import { createDetails } from '@/domain/reminders/reminders.fixture';
import type { SupplyCount } from '@/domain/reminders/supplyEntry';
import { listSupplySummaries, type SupplySummary } from '@/domain/reminders/supplyForecast';

import { createServices, type Services } from '../createServices';

export interface SupplyDevice extends Services {
  adapters: ReturnType<typeof createTestAdapters>;
  /** `now` is a local date and time, such as "2027-06-07T09:00". */
  setNow(now: string): void;
  getSupply(): SupplySummary | undefined;
  mergeFrom(source: Pick<Services, 'database'>): Promise<void>;
}

export function countTablets(quantity: number, amountPerDose = 1): SupplyCount {
  return { quantity, amountPerDose, unit: 'tablet' };
}

/** Starts the services on Monday 7 June 2027 at 07:00. */
export async function launchDevice(): Promise<SupplyDevice> {
  const adapters = createTestAdapters({ now: '2027-06-07T07:00' });
  const services = createServices(adapters);
  const { connection, database, reminders } = services;
  await connection.open();
  await reminders.start();
  return {
    ...services,
    adapters,
    setNow: (now) => adapters.clock.setNow(new Date(now)),
    getSupply: () => listSupplySummaries(database, adapters.clock.getNow())[0],
    async mergeFrom(source) {
      const { recordSet } = await source.database.records.readSnapshot();
      await database.records.merge(await database.records.parse(recordSet));
    },
  };
}

/** Returns the reminder's id. The default is daily at 08:00. */
export function addMedicine(
  { reminders }: Pick<Services, 'reminders'>,
  count: SupplyCount,
  details: ReminderDetails = createDetails(),
): string {
  const { id } = reminders.schedules.createReminder(details);
  reminders.supplies.recordCount(id, count);
  return id;
}
