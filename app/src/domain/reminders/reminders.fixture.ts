import fc from 'fast-check';

import { addDays, isInRange, toInstant, type LocalDate } from '../dates/localDate';

import type { AdherenceEvent, DoseSlot } from './adherenceEvent';
import { findDose, listDosesOnDate } from './doseQueries';
import type { ReminderDetails, ReminderState, ReminderVersion } from './reminder';
import type { SupplyRecords } from './reminderRecords';
import { createReminderVersion } from './reminderRevision';
import { SCHEDULE_KINDS, type Schedule } from './schedule';

export const TEST_TIME_ZONES = [
  'Europe/London',
  'America/New_York',
  'America/Santiago',
  'America/Nuuk',
  'Asia/Kolkata',
  'Australia/Lord_Howe',
];

export function createDetails(changes: Partial<ReminderDetails> = {}): ReminderDetails {
  return {
    type: 'medication',
    title: 'Tenofovir',
    dose: '245 mg',
    schedule: { kind: 'daily', times: ['08:00'] },
    endDate: null,
    alertsDayBefore: false,
    ...changes,
  };
}

export function createDailyDetails(...times: string[]): ReminderDetails {
  return createDetails({ schedule: { kind: 'daily', times } });
}

/** In-memory records. Each `now` is a local date and time, such as "2027-06-01T07:00". */
export interface TestRecords extends SupplyRecords {
  versions: ReminderVersion[];
  events: AdherenceEvent[];
  saveVersion(
    now: string,
    details: ReminderDetails,
    options?: { id?: string; state?: ReminderState },
  ): ReminderVersion;
  saveEvent(now: string, slot: Partial<DoseSlot>, status?: AdherenceEvent['status']): void;
  /** Returns each dose of `date` as "08:00 taken". */
  describeDoses(date: LocalDate, now: string): string[];
}

export function createTestRecords(): TestRecords {
  const versions: ReminderVersion[] = [];
  const events: AdherenceEvent[] = [];
  const records: TestRecords = {
    versions,
    events,
    reminderVersions: { listAll: () => versions },
    supplyCheckpoints: { getSnapshot: () => [] },
    supplyEntries: { listAll: () => [] },
    adherenceEvents: {
      listRange: (range) => events.filter(({ localDate }) => isInRange(localDate, range)),
    },

    saveVersion(now, details, { id = 'first', state = 'active' } = {}) {
      const change = { reminderId: id, state, details };
      const draft = createReminderVersion(records, change, new Date(now));
      const version = { ...draft, id: `${id}-${draft.createdAt}`, updatedAt: draft.createdAt };
      versions.push(version);
      return version;
    },

    saveEvent(now, slot, status = 'taken') {
      const { reminderId = 'first', localDate = now.slice(0, 10), time = '08:00' } = slot;
      const at = new Date(now).toISOString();
      const dose = findDose(records, { reminderId, localDate, time }, new Date(now));
      events.push({
        id: `event-${events.length}`,
        updatedAt: at,
        versionId: dose?.version.id ?? 'unknown',
        dueAt: toInstant(localDate, time).toISOString(),
        reminderId,
        localDate,
        time,
        status,
        at,
      });
    },

    describeDoses: (date, now) =>
      listDosesOnDate(records, date, new Date(now)).map(({ time, status }) => `${time} ${status}`),
  };
  return records;
}

/** Half-hour steps, so that times often coincide and fall in daylight-saving transitions. */
export const timeArbitrary = fc
  .integer({ min: 0, max: 47 })
  .map((step) => `${String(Math.floor(step / 2)).padStart(2, '0')}:${step % 2 ? '30' : '00'}`);

export const dateArbitrary = fc
  .integer({ min: 0, max: 364 })
  .map((dayCount) => addDays('2027-01-01', dayCount));

export const scheduleArbitrary: fc.Arbitrary<Schedule> = fc
  .record({
    kind: fc.constantFrom(...SCHEDULE_KINDS),
    times: fc.uniqueArray(timeArbitrary, { minLength: 1, maxLength: 4 }),
    days: fc.uniqueArray(fc.integer({ min: 0, max: 6 }), { minLength: 1 }),
    intervalDays: fc.integer({ min: 2, max: 40 }),
    date: dateArbitrary,
  })
  .map(({ date, ...schedule }) =>
    schedule.kind === 'daily' || schedule.kind === 'weekly' ? schedule : { ...schedule, date },
  );
