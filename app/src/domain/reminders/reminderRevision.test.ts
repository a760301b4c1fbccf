import fc from 'fast-check';

import { listDosesOnDate } from './doseQueries';
import { planNotifications } from './notificationPlan';
import type { ReminderDetails } from './reminder';
import { isChangeDeferred } from './reminderRevision';
import {
  createDailyDetails,
  createDetails,
  createTestRecords,
  timeArbitrary,
  type TestRecords,
} from './reminders.fixture';

const TODAY = '2027-06-08';

function createDailyRecords(...times: string[]): TestRecords {
  const records = createTestRecords();
  records.saveVersion('2027-06-01T00:00', createDailyDetails(...times));
  return records;
}

test.each([
  ['an upcoming dose moves to a later time', '16:00', '15:00', '17:50', '17:50 upcoming'],
  ['a due dose moves to a later time', '08:00', '08:30', '09:00', '09:00 upcoming'],
  [
    'a dose moved to a past time keeps its old time today',
    '16:00',
    '15:00',
    '14:00',
    '16:00 upcoming',
  ],
  ['a missed dose is not offered again', '08:00', '11:00', '12:00', '08:00 missed'],
])('%s', (_, oldTime, editTime, newTime, expectedDose) => {
  const records = createDailyRecords(oldTime);
  records.saveVersion(`${TODAY}T${editTime}`, createDailyDetails(newTime));
  expect(records.describeDoses(TODAY, `${TODAY}T${editTime}`)).toEqual([expectedDose]);
});

describe('after the 08:00 dose is taken', () => {
  const NOW = `${TODAY}T08:30`;

  function createTakenRecords(...times: string[]): TestRecords {
    const records = createDailyRecords(...times);
    records.saveEvent(`${TODAY}T08:01`, {});
    return records;
  }

  test.each([
    [['08:00'], ['09:00'], ['08:00 taken']],
    [['08:00'], ['08:00', '20:00'], ['08:00 taken', '20:00 upcoming']],
    [['08:00'], ['09:00', '21:00'], ['08:00 taken', '21:00 upcoming']],
    [
      ['08:00', '20:00'],
      ['08:00', '21:00'],
      ['08:00 taken', '21:00 upcoming'],
    ],
    [
      ['08:00', '20:00'],
      ['09:00', '21:00'],
      ['08:00 taken', '21:00 upcoming'],
    ],
    [['08:00', '20:00'], ['08:00'], ['08:00 taken', '20:00 upcoming']],
    [
      ['08:00', '14:00', '20:00'],
      ['08:00', '20:00'],
      ['08:00 taken', '20:00 upcoming'],
    ],
  ])('changing %j to %j leaves %j today', (oldTimes, newTimes, expectedDoses) => {
    const records = createTakenRecords(...oldTimes);
    records.saveVersion(NOW, createDailyDetails(...newTimes));
    expect(records.describeDoses(TODAY, NOW)).toEqual(expectedDoses);
  });

  test('a moved time applies from tomorrow', () => {
    const records = createTakenRecords('08:00');
    records.saveVersion(NOW, createDailyDetails('09:00'));
    expect(records.describeDoses('2027-06-09', NOW)).toEqual(['09:00 upcoming']);
  });

  test('a moved time is reported as deferred', () => {
    const records = createTakenRecords('08:00');
    const version = records.saveVersion(NOW, createDailyDetails('09:00'));
    expect(isChangeDeferred(records, version, new Date(NOW))).toBe(true);
  });

  test('pausing, moving the time and resuming adds no dose', () => {
    const records = createTakenRecords('08:00');
    records.saveVersion(NOW, createDailyDetails('09:00'), { state: 'paused' });
    records.saveVersion(NOW, createDailyDetails('09:00'));
    expect(records.describeDoses(TODAY, NOW)).toEqual(['08:00 taken']);
  });

  test('a new amount applies to the open dose only', () => {
    const records = createTakenRecords('08:00', '20:00');
    records.saveVersion(NOW, { ...createDailyDetails('08:00', '20:00'), dose: '123 mg' });
    const doses = listDosesOnDate(records, TODAY, new Date(NOW));
    expect(doses.map(({ version }) => version.details.dose)).toEqual(['245 mg', '123 mg']);
  });
});

test.each(['appointment', 'medication'] as const)(
  'a missed one-off %s moves to later today',
  (type) => {
    const records = createTestRecords();
    const schedule = { kind: 'once' as const, date: TODAY };
    records.saveVersion(
      '2027-06-01T00:00',
      createDetails({ type, schedule: { ...schedule, times: ['09:00'] } }),
    );
    records.saveVersion(
      `${TODAY}T12:00`,
      createDetails({ type, schedule: { ...schedule, times: ['15:00'] } }),
    );
    expect(records.describeDoses(TODAY, `${TODAY}T12:00`)).toEqual(['15:00 upcoming']);
  },
);

test('on its first day, a time that preceded the reminder does not hide a move', () => {
  const records = createTestRecords();
  records.saveVersion(`${TODAY}T07:00`, createDailyDetails('06:00', '08:00'));
  records.saveEvent(`${TODAY}T08:01`, {});
  records.saveVersion(`${TODAY}T08:30`, createDailyDetails('06:00', '12:00'));
  expect(records.describeDoses(TODAY, `${TODAY}T08:30`)).toEqual(['08:00 taken']);
});

test('deleting a reminder keeps the dose missed earlier that day', () => {
  const records = createDailyRecords('08:00', '20:00');
  records.saveVersion(`${TODAY}T12:00`, createDetails(), { state: 'deleted' });
  expect(records.describeDoses(TODAY, '2027-06-10T12:00')).toEqual(['08:00 missed']);
});

test.each([
  ['2027-06-03', ['08:00 missed']],
  ['2027-06-04', []],
  ['2027-06-05', ['20:00 missed']],
])('with a pause from noon on 3 June to noon on 5 June, %s has %j', (date, expectedDoses) => {
  const records = createDailyRecords('08:00', '20:00');
  records.saveVersion('2027-06-03T12:00', createDailyDetails('08:00', '20:00'), {
    state: 'paused',
  });
  records.saveVersion('2027-06-05T12:00', createDailyDetails('08:00', '20:00'));
  expect(records.describeDoses(date, `${TODAY}T12:00`)).toEqual(expectedDoses);
});

describe('resuming on the day of the pause', () => {
  test.each([
    ['08:05', '08:05', ['08:00 due', '20:00 upcoming']],
    ['07:55', '09:59', ['08:00 due', '20:00 upcoming']],
    ['08:05', '10:00', ['20:00 upcoming']],
  ])('a pause from %s to %s leaves %j', (pauseTime, resumeTime, expectedDoses) => {
    const details = createDailyDetails('08:00', '20:00');
    const records = createDailyRecords('08:00', '20:00');
    records.saveVersion(`${TODAY}T${pauseTime}`, details, { state: 'paused' });
    records.saveVersion(`${TODAY}T${resumeTime}`, details);
    expect(records.describeDoses(TODAY, `${TODAY}T${resumeTime}`)).toEqual(expectedDoses);
  });

  test('a dose that was due is not missed while the reminder stays paused', () => {
    const records = createDailyRecords('08:00');
    records.saveVersion(`${TODAY}T08:05`, createDetails(), { state: 'paused' });
    expect(records.describeDoses(TODAY, `${TODAY}T12:00`)).toEqual([]);
  });
});

describe('changing both the amount and the number of doses', () => {
  const NOW = `${TODAY}T08:30`;
  const ONCE_IN_MORNING = { ...createDailyDetails('08:00'), dose: '60 mg' };
  const ONCE_IN_EVENING = { ...createDailyDetails('20:00'), dose: '60 mg' };
  const TWICE_DAILY = { ...createDailyDetails('08:00', '20:00'), dose: '30 mg' };
  const TWICE_DAILY_FROM_14 = { ...createDailyDetails('14:00', '20:00'), dose: '30 mg' };
  const THREE_TIMES = { ...createDailyDetails('08:00', '14:00', '20:00'), dose: '20 mg' };

  function createRecords(details: ReminderDetails): TestRecords {
    const records = createTestRecords();
    records.saveVersion('2027-06-01T00:00', details);
    return records;
  }

  function createTakenRecords(details: ReminderDetails): TestRecords {
    const records = createRecords(details);
    records.saveEvent(`${TODAY}T08:01`, {});
    return records;
  }

  function listAmounts(records: TestRecords, date = TODAY): (string | null)[] {
    return listDosesOnDate(records, date, new Date(NOW)).map(({ version }) => version.details.dose);
  }

  describe.each([
    ['from 2 to 1', TWICE_DAILY, ONCE_IN_EVENING, ['30 mg', '30 mg'], ['60 mg']],
    ['from 1 to 2', ONCE_IN_MORNING, TWICE_DAILY, ['60 mg'], ['30 mg', '30 mg']],
    [
      'from 3 to 2',
      THREE_TIMES,
      TWICE_DAILY_FROM_14,
      ['20 mg', '20 mg', '20 mg'],
      ['30 mg', '30 mg'],
    ],
  ])('%s after a taken dose', (_, oldDetails, newDetails, oldAmounts, newAmounts) => {
    test('keeps the old regimen today', () => {
      const records = createTakenRecords(oldDetails);
      records.saveVersion(NOW, newDetails);
      expect(listAmounts(records)).toEqual(oldAmounts);
    });

    test('starts the new regimen tomorrow', () => {
      const records = createTakenRecords(oldDetails);
      records.saveVersion(NOW, newDetails);
      expect(listAmounts(records, '2027-06-09')).toEqual(newAmounts);
    });

    test('is reported as deferred', () => {
      const records = createTakenRecords(oldDetails);
      const version = records.saveVersion(NOW, newDetails);
      expect(isChangeDeferred(records, version, new Date(NOW))).toBe(true);
    });

    test('keeps the old regimen today if the edit is made during a pause', () => {
      const records = createTakenRecords(oldDetails);
      records.saveVersion(NOW, oldDetails, { state: 'paused' });
      records.saveVersion(NOW, newDetails, { state: 'paused' });
      records.saveVersion(NOW, newDetails);
      expect(listAmounts(records)).toEqual(oldAmounts);
    });
  });

  test('applies today if no dose is recorded or missed', () => {
    const records = createRecords(ONCE_IN_MORNING);
    records.saveVersion(NOW, TWICE_DAILY);
    expect(listAmounts(records)).toEqual(['30 mg', '30 mg']);
  });

  test('adds no dose to a due dose that keeps its old time and amount', () => {
    const records = createRecords(ONCE_IN_MORNING);
    records.saveVersion(NOW, { ...createDailyDetails('07:00', '20:00'), dose: '30 mg' });
    expect(listAmounts(records)).toEqual(['60 mg']);
  });

  test('today’s notification names the old amount', () => {
    const records = createTakenRecords(TWICE_DAILY);
    records.saveVersion(NOW, ONCE_IN_EVENING);
    const { requests } = planNotifications(records, { now: new Date(NOW), showsNames: true });
    expect(requests[0]).toMatchObject({
      body: expect.stringContaining('30 mg'),
      slots: [{ localDate: TODAY, time: '20:00' }],
    });
  });
});

test('the later edit wins after the clock went back', () => {
  const records = createDailyRecords('08:00');
  records.saveVersion('2027-06-09T01:00', createDailyDetails('10:00'));
  records.saveVersion('2027-06-08T23:00', createDailyDetails('11:00'));
  expect(records.describeDoses('2027-06-09', '2027-06-08T23:00')).toEqual(['11:00 upcoming']);
});

describe('moving times, however often,', () => {
  const scenarioArbitrary = fc.integer({ min: 1, max: 3 }).chain((timeCount) => {
    const times = fc.uniqueArray(timeArbitrary, { minLength: timeCount, maxLength: timeCount });
    const edit = fc.record({ times, takesFirstDose: fc.boolean(), time: timeArbitrary });
    const edits = fc
      .array(edit, { minLength: 1, maxLength: 5 })
      .map((list) => list.sort((first, second) => first.time.localeCompare(second.time)));
    return fc.tuple(times, edits);
  });
  const parameters = { seed: 2027, numRuns: 3000 };

  /** Returns the number of today's doses after the edit. */
  function applyEdit(
    records: TestRecords,
    edit: { times: string[]; takesFirstDose: boolean; time: string },
  ): number {
    const now = `${TODAY}T${edit.time}`;
    const doses = listDosesOnDate(records, TODAY, new Date(now));
    const openDose = doses.find(({ status }) => status !== 'taken');
    if (openDose && edit.takesFirstDose) records.saveEvent(now, openDose);
    records.saveVersion(now, createDailyDetails(...edit.times));
    return records.describeDoses(TODAY, now).length;
  }

  test("never changes the number of today's doses", () => {
    fc.assert(
      fc.property(scenarioArbitrary, ([initialTimes, edits]) => {
        const records = createDailyRecords(...initialTimes);
        for (const edit of edits) expect(applyEdit(records, edit)).toBe(initialTimes.length);
      }),
      parameters,
    );
  });

  test("never exceeds the daily number of doses on the reminder's first day", () => {
    fc.assert(
      fc.property(scenarioArbitrary, ([, edits]) => {
        const records = createTestRecords();
        for (const edit of edits) {
          expect(applyEdit(records, edit)).toBeLessThanOrEqual(edit.times.length);
        }
      }),
      parameters,
    );
  });
});
