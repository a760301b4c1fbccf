import { z } from 'zod';

import {
  addDays,
  localDateSchema,
  localTimeSchema,
  toInstant,
  toLocalDate,
  type LocalDate,
  type LocalTime,
} from '../dates/localDate';

import {
  canAlertDayBefore,
  REMINDER_TYPES,
  type ReminderDetails,
  type ReminderType,
} from './reminder';
import { findNextDate, SCHEDULE_KINDS, type Schedule, type ScheduleKind } from './schedule';

const MAX_TITLE_LENGTH = 60;
const MAX_DOSE_LENGTH = 40;
const MAX_TIME_COUNT = 12;
const MIN_INTERVAL_DAYS = 2;
const MAX_INTERVAL_DAYS = 365;
const DEFAULT_COURSE_DAY_COUNT = 7;
/** `MAX_TIME_COUNT` hours, ordered so that any prefix is spread over the waking day. */
const SUGGESTED_HOURS = ['08', '20', '14', '22', '12', '18', '10', '16', '06', '07', '09', '21'];

const fieldsSchema = z.object({
  type: z.enum(REMINDER_TYPES),
  title: z
    .string()
    .trim()
    .min(1, 'Enter a name.')
    .max(MAX_TITLE_LENGTH, `Use ${MAX_TITLE_LENGTH} characters or fewer.`),
  dose: z.string().trim().max(MAX_DOSE_LENGTH, `Use ${MAX_DOSE_LENGTH} characters or fewer.`),
  kind: z.enum(SCHEDULE_KINDS),
  times: z
    .array(localTimeSchema)
    .min(1, 'Add a time.')
    .max(MAX_TIME_COUNT, `A reminder can have up to ${MAX_TIME_COUNT} times a day.`)
    .refine((times) => new Set(times).size === times.length, 'Each time can be added only once.'),
  days: z.array(z.int().min(0).max(6)),
  /** The text of the number field. */
  intervalDays: z.string().trim(),
  date: localDateSchema,
  endDate: localDateSchema.nullable(),
  alertsDayBefore: z.boolean(),
});

/** Fields that the chosen type or kind does not use are ignored. */
export type ReminderFormValues = z.infer<typeof fieldsSchema>;

export interface ReminderFormContext {
  now: Date;
  isPro: boolean;
  /** The reminder being edited. */
  savedDetails?: ReminderDetails;
}

type FormErrors = Partial<Record<keyof ReminderFormValues, string>>;

export function requiresPro(type: ReminderType, kind: ScheduleKind): boolean {
  return kind !== 'daily' && !(type === 'appointment' && kind === 'once');
}

/** A saved reminder keeps its kind of schedule, and stays editable, after Pro is lost. */
export function isScheduleLocked(
  type: ReminderType,
  kind: ScheduleKind,
  { isPro, savedDetails }: Omit<ReminderFormContext, 'now'>,
): boolean {
  const isSaved = savedDetails?.type === type && savedDetails.schedule.kind === kind;
  return requiresPro(type, kind) && !isPro && !isSaved;
}

/** A medicine starts as daily. Any other type starts as a single date, unless that is locked. */
export function getDefaultScheduleKind(
  type: ReminderType,
  context: Omit<ReminderFormContext, 'now'>,
): ScheduleKind {
  if (context.savedDetails?.type === type) return context.savedDetails.schedule.kind;
  return type === 'medication' || isScheduleLocked(type, 'once', context) ? 'daily' : 'once';
}

/** Returns a time that is not in `times`, or undefined if `times` is at its limit. */
export function suggestAdditionalTime(times: LocalTime[]): LocalTime | undefined {
  if (times.length >= MAX_TIME_COUNT) return undefined;
  return SUGGESTED_HOURS.map((hour) => `${hour}:00`).find((time) => !times.includes(time));
}

export function suggestEndDate(firstDate: LocalDate, today: LocalDate): LocalDate {
  return addDays(firstDate > today ? firstDate : today, DEFAULT_COURSE_DAY_COUNT - 1);
}

export function canHaveDose(type: ReminderType): boolean {
  return type === 'medication' || type === 'vaccine';
}

function toSchedule(values: ReminderFormValues): Schedule {
  const { kind, date } = values;
  const times = [...values.times].sort();
  switch (kind) {
    case 'daily':
      return { kind, times };
    case 'weekly':
      return { kind, times, days: [...new Set(values.days)].sort() };
    case 'interval':
      return { kind, times, date, intervalDays: Number(values.intervalDays) };
    case 'once':
      return { kind, times, date };
  }
}

function toDetails(values: ReminderFormValues): ReminderDetails {
  const { type, title, dose, kind, endDate, alertsDayBefore } = values;
  return {
    type,
    title,
    dose: canHaveDose(type) && dose !== '' ? dose : null,
    schedule: toSchedule(values),
    endDate: kind === 'once' ? null : endDate,
    alertsDayBefore: canAlertDayBefore(type, kind) && alertsDayBefore,
  };
}

function isValidInterval(text: string): boolean {
  return (
    /^\d+$/.test(text) && Number(text) >= MIN_INTERVAL_DAYS && Number(text) <= MAX_INTERVAL_DAYS
  );
}

function validateOneOffDate(
  { date, times }: ReminderFormValues,
  { now, savedDetails }: ReminderFormContext,
): FormErrors {
  const savedTimes = savedDetails?.schedule.date === date ? savedDetails.schedule.times : [];
  if (times.every((time) => savedTimes.includes(time) || toInstant(date, time) > now)) return {};
  return date < toLocalDate(now)
    ? { date: 'Choose today or a later date.' }
    : { times: 'That time has already passed. Choose a later one.' };
}

function validateEndDate(
  values: ReminderFormValues,
  { now, savedDetails }: ReminderFormContext,
): FormErrors {
  const { endDate, times } = values;
  const today = toLocalDate(now);
  if (endDate === null) return {};
  if (endDate < today) {
    return endDate === savedDetails?.endDate ? {} : { endDate: 'Choose today or a later date.' };
  }
  // An existing course can be ended today, even after its last dose.
  if (savedDetails && endDate === today) return {};

  const hasTimeLeftToday = times.some((time) => toInstant(today, time) > now);
  const fromDate = hasTimeLeftToday || savedDetails ? today : addDays(today, 1);
  const firstDate = findNextDate(toSchedule(values), fromDate);
  return firstDate !== undefined && firstDate <= endDate
    ? {}
    : { endDate: 'This ends before the first reminder. Choose a later date.' };
}

function validateSchedule(values: ReminderFormValues, context: ReminderFormContext): FormErrors {
  const { type, kind, days, intervalDays } = values;
  if (isScheduleLocked(type, kind, context)) return { kind: 'This schedule needs Sorrel Pro.' };
  if (kind === 'once') return validateOneOffDate(values, context);
  if (kind === 'weekly' && days.length === 0) return { days: 'Choose at least one day.' };
  if (kind === 'interval' && !isValidInterval(intervalDays)) {
    return {
      intervalDays: `Enter a whole number from ${MIN_INTERVAL_DAYS} to ${MAX_INTERVAL_DAYS}.`,
    };
  }
  return validateEndDate(values, context);
}

/** Returns the schema that validates the form and converts it to ReminderDetails. */
export function createReminderFormSchema(
  context: ReminderFormContext,
): z.ZodType<ReminderDetails, ReminderFormValues> {
  return fieldsSchema
    .superRefine(
      (values, refinement) => {
        for (const [field, message] of Object.entries(validateSchedule(values, context))) {
          refinement.addIssue({ code: 'custom', path: [field], message });
        }
      },
      // The date arithmetic throws on a malformed date. Errors in the text fields do not affect it.
      {
        when: ({ issues }) => issues.every(({ path }) => /^(title|dose)$/.test(String(path?.[0]))),
      },
    )
    .transform(toDetails);
}

/** Returns the form's initial values: those of `savedDetails`, or a daily medication at 08:00. */
export function getReminderFormValues(
  now: Date,
  savedDetails?: ReminderDetails,
): ReminderFormValues {
  const schedule = savedDetails?.schedule;
  return {
    type: savedDetails?.type ?? 'medication',
    title: savedDetails?.title ?? '',
    dose: savedDetails?.dose ?? '',
    kind: schedule?.kind ?? 'daily',
    times: schedule?.times ?? ['08:00'],
    days: schedule?.days ?? [],
    intervalDays: String(schedule?.intervalDays ?? MIN_INTERVAL_DAYS),
    date: schedule?.date ?? toLocalDate(now),
    endDate: savedDetails?.endDate ?? null,
    alertsDayBefore: savedDetails?.alertsDayBefore ?? true,
  };
}
