import { daysInWeek } from 'date-fns/constants';

import type { Calculation } from '../calculators/calculation';
import { getBarDayCount, sumByPeriod } from '../charts/periodTotals';
import type { DateFormatter } from '../dates/dateFormatter';
import type { DateRange, LocalDate } from '../dates/localDate';
import type { ActionLog } from '../habits/actionLog';
import type { BloodTest } from '../labs/bloodTest';
import { getEntryFlags } from '../measurements/entryFlags';
import type { Flag } from '../measurements/flags';
import {
  MEASUREMENT_KINDS,
  type Measurement,
  type MeasurementKind,
} from '../measurements/measurement';
import type { ProfileFields } from '../profile/profile';
import { summarizeAdherence, type AdherenceSummary } from '../reminders/adherence';
import type { Dose } from '../reminders/dose';
import { listDoses } from '../reminders/doseQueries';
import { findFirstMedicationDate } from '../reminders/reminderQueries';
import type { ReminderRecords } from '../reminders/reminderRecords';
import type { ScreenerResult } from '../screener/screenerResult';
import type { ReportOptions } from './reportOptions';

interface DatedReader<T> {
  listRange(range: DateRange): T[];
  findEarliestDate(): LocalDate | undefined;
  findLatest(predicate?: (record: T) => boolean): T | undefined;
}

/** The collections that a report reads. The database satisfies it. */
export interface ReportRecords extends ReminderRecords {
  actionLogs: DatedReader<ActionLog>;
  bloodTests: DatedReader<BloodTest>;
  calculations: DatedReader<Calculation>;
  measurements: Record<MeasurementKind, DatedReader<Measurement>>;
  screenerResults: DatedReader<ScreenerResult>;
}

export interface FlaggedMeasurement extends Measurement {
  flags: Flag[];
}

/** The frequent records of one part of a report's range. A bar chart has one bar per interval. */
export interface ReportInterval {
  range: DateRange;
  measurements: FlaggedMeasurement[];
  actionLogs: ActionLog[];
  doses: Dose[];
  adherence: AdherenceSummary;
}

/** The input of every part of a report. */
export interface ReportContext extends ReportOptions {
  records: ReportRecords;
  intervals: ReportInterval[];
  profile: ProfileFields;
  now: Date;
  dateFormatter: DateFormatter;
  firstWeekday: number;
}

/** Splits `range` into at most 60 intervals of whole weeks, oldest first. The first can be shorter. */
export function listIntervalRanges(range: DateRange): DateRange[] {
  return sumByPeriod([], range, Math.max(getBarDayCount(range), daysInWeek));
}

/** The flags of weight and alcohol also read up to 30 days before `range`. */
export function readInterval(records: ReportRecords, range: DateRange, now: Date): ReportInterval {
  const doses = listDoses(records, range, now);
  return {
    range,
    measurements: MEASUREMENT_KINDS.flatMap((kind) => {
      const { listRange } = records.measurements[kind];
      return listRange(range).map((entry) => ({
        ...entry,
        flags: getEntryFlags(entry, listRange),
      }));
    }),
    actionLogs: records.actionLogs.listRange(range),
    doses,
    adherence: summarizeAdherence(doses).overall,
  };
}

/** Returns the period's measurements of `kind`, oldest first. */
export function listMeasurements(
  { intervals }: ReportContext,
  kind: MeasurementKind,
): FlaggedMeasurement[] {
  return intervals.flatMap(({ measurements }) =>
    measurements.filter((entry) => entry.kind === kind),
  );
}

/** Returns the date of the earliest record that a report can include. */
export function findFirstRecordDate(records: ReportRecords): LocalDate | undefined {
  const { actionLogs, bloodTests, calculations, measurements, screenerResults } = records;
  const readers = [
    actionLogs,
    bloodTests,
    calculations,
    screenerResults,
    ...Object.values(measurements),
  ];
  return [...readers.map((reader) => reader.findEarliestDate()), findFirstMedicationDate(records)]
    .filter((date) => date !== undefined)
    .sort()[0];
}
