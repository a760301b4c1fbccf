import {
  createReminderFormSchema,
  getDefaultScheduleKind,
  getReminderFormValues,
  requiresPro,
  suggestAdditionalTime,
  type ReminderFormContext,
  type ReminderFormValues,
} from './reminderForm';
import { createDetails } from './reminders.fixture';

const NOW = new Date('2027-06-08T12:00');

function parseForm(
  changes: Partial<ReminderFormValues>,
  context: Partial<ReminderFormContext> = {},
) {
  const values = { ...getReminderFormValues(NOW), title: 'Tenofovir', ...changes };
  return createReminderFormSchema({ now: NOW, isPro: true, ...context }).safeParse(values);
}

test.each([
  ['medication', 'daily', false],
  ['appointment', 'once', false],
  ['appointment', 'weekly', true],
  ['medication', 'once', true],
  ['lab', 'interval', true],
  ['vaccine', 'once', true],
] as const)('requiresPro(%s, %s) is %s', (type, kind, expected) => {
  expect(requiresPro(type, kind)).toBe(expected);
});

test('the form yields trimmed text, sorted times and only the fields in use', () => {
  const result = parseForm({
    title: ' Tenofovir ',
    dose: ' 245 mg',
    times: ['20:00', '08:00'],
    days: [1],
  });
  expect(result.data).toEqual(
    createDetails({ schedule: { kind: 'daily', times: ['08:00', '20:00'] } }),
  );
});

test.each<[Partial<ReminderFormValues>, string, string]>([
  [{ title: '  ' }, 'title', 'Enter a name.'],
  [{ title: 'a'.repeat(61) }, 'title', 'Use 60 characters or fewer.'],
  [{ times: [] }, 'times', 'Add a time.'],
  [{ times: ['08:00', '08:00'] }, 'times', 'Each time can be added only once.'],
  [{ kind: 'weekly' }, 'days', 'Choose at least one day.'],
  [
    { kind: 'interval', intervalDays: '2.5' },
    'intervalDays',
    'Enter a whole number from 2 to 365.',
  ],
  [
    { kind: 'interval', intervalDays: '366' },
    'intervalDays',
    'Enter a whole number from 2 to 365.',
  ],
  [{ kind: 'once', date: '2027-06-07' }, 'date', 'Choose today or a later date.'],
  [{ kind: 'once' }, 'times', 'That time has already passed. Choose a later one.'],
  [{ endDate: '2027-06-07' }, 'endDate', 'Choose today or a later date.'],
  [
    { endDate: '2027-06-08' },
    'endDate',
    'This ends before the first reminder. Choose a later date.',
  ],
])('the form refuses %j', (changes, field, message) => {
  expect(parseForm(changes).error?.issues).toMatchObject([{ path: [field], message }]);
});

test('an error in the title does not hide an error in the schedule', () => {
  expect(parseForm({ title: '', kind: 'weekly' }).error?.issues).toMatchObject([
    { path: ['title'] },
    { path: ['days'] },
  ]);
});

test('a malformed date is an issue, not an exception', () => {
  expect(parseForm({ kind: 'interval', date: '', endDate: '2027-07-01' }).success).toBe(false);
});

test('a free user cannot save a weekly schedule', () => {
  expect(parseForm({ kind: 'weekly', days: [1] }, { isPro: false }).error?.issues).toMatchObject([
    { path: ['kind'], message: 'This schedule needs Sorrel Pro.' },
  ]);
});

test.each([
  createDetails({ schedule: { kind: 'weekly', times: ['08:00'], days: [1] } }),
  createDetails({ schedule: { kind: 'once', times: ['08:00'], date: '2027-06-01' } }),
  createDetails({
    schedule: { kind: 'interval', times: ['08:00'], date: '2027-01-01', intervalDays: 3 },
  }),
  createDetails({ endDate: '2027-06-01' }),
])('a saved $schedule.kind reminder can be saved again unchanged without Pro', (savedDetails) => {
  const result = parseForm(getReminderFormValues(NOW, savedDetails), {
    isPro: false,
    savedDetails,
  });
  expect(result.data).toEqual(savedDetails);
});

test.each([
  ['medication', true, 'daily'],
  ['appointment', false, 'once'],
  ['lab', false, 'daily'],
  ['lab', true, 'once'],
] as const)('getDefaultScheduleKind(%s) with isPro %s returns %s', (type, isPro, expected) => {
  expect(getDefaultScheduleKind(type, { isPro })).toBe(expected);
});

test('suggestAdditionalTime skips the times in use', () => {
  expect(suggestAdditionalTime(['08:00', '20:00'])).toBe('14:00');
});

test('suggestAdditionalTime returns undefined for 12 times', () => {
  const times = Array.from({ length: 12 }, (_, index) => `08:${index + 10}`);

  expect(suggestAdditionalTime(times)).toBeUndefined();
});

test.each([
  ['daily', false],
  ['interval', true],
] as const)('a lab test with a %s schedule has alertsDayBefore %s', (kind, expected) => {
  expect(parseForm({ type: 'lab', kind }).data?.alertsDayBefore).toBe(expected);
});
