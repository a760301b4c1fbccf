import type { MeasurementKind } from '../measurements/measurement';
import { getCell, type Row } from './cells';
import type { ReadingCells } from './readingCells';
import type { ReadingSource } from './readingSources';
import { parseReadingTime } from './readingTime';
import { createRowClassifier, type RowClassifierOptions } from './rowClassifier';
import type { TwelveHourCheck } from './twelveHourTimes';
import { createUnitChangeCheck } from './unitChanges';
import { createReadingValidator, type CsvMeasurement, type Validation } from './validateReading';

/** Sorrel's export puts an apostrophe before a note that a spreadsheet would evaluate. */
const FORMULA_ESCAPE_PATTERN = /^'(?=[=+\-@])/;

interface RowParserOptions extends RowClassifierOptions {
  detectedUnitIds: Partial<Record<MeasurementKind, string>>;
  correctedUnitIds: Partial<Record<MeasurementKind, string>>;
  checkTwelveHourTime: TwelveHourCheck;
  now: Date;
}

export interface ParsedRow {
  measurements: CsvMeasurement[];
  /** Why the row, or one of its readings, is rejected. */
  reasons: string[];
}

function listNotes(row: Row, { noteColumns }: ReadingSource): string[] {
  return noteColumns.map(({ index }) => getCell(row, index).replace(FORMULA_ESCAPE_PATTERN, ''));
}

/** One time cannot be that of a morning and an evening reading, so it belongs to the first. */
function omitSharedTime(source: ReadingSource, readings: ReadingCells[]): ReadingSource {
  const { dayPeriod } = source.column;
  if (!dayPeriod) return source;
  const firstSource = readings.find(
    (reading) => reading.source.timeColumn === source.timeColumn && reading.source.column.dayPeriod,
  )?.source;
  return firstSource?.column.dayPeriod === dayPeriod
    ? source
    : { ...source, timeColumn: undefined };
}

/** Returns a function to call with each row in order, and the readings listed from it. */
export function createRowParser(
  options: RowParserOptions,
): (row: Row, readings: ReadingCells[]) => ParsedRow {
  const { dateOrder, detectedUnitIds, correctedUnitIds, checkTwelveHourTime, now } = options;
  const checkUnitChange = createUnitChangeCheck();
  const validateReading = createReadingValidator(now);
  const classifyRow = createRowClassifier(options);
  const nowText = now.toISOString();

  function parseReading(row: Row, reading: ReadingCells, readings: ReadingCells[]): Validation {
    const { kind, source } = reading;
    const timeResult = parseReadingTime(row, omitSharedTime(source, readings), dateOrder);
    if ('reason' in timeResult) return timeResult;
    const { time, timeLabel } = timeResult;
    if (time.takenAt > nowText) return { reason: 'The date or time is in the future.' };
    const note = [timeLabel, ...listNotes(row, source)].filter(Boolean).join('; ');
    const defaultUnitId = correctedUnitIds[kind] ?? source.column.unitId ?? detectedUnitIds[kind];
    const validation = validateReading(reading, { time, note, defaultUnitId });
    if ('reason' in validation) return validation;
    const reason =
      checkTwelveHourTime(row, source, time) ??
      checkUnitChange(reading, validation.measurement.value1);
    return reason === undefined ? validation : { reason };
  }

  function parseReadings(row: Row, readings: ReadingCells[]): ParsedRow {
    const results = readings.map((reading) => parseReading(row, reading, readings));
    return {
      measurements: results.flatMap((result) =>
        'measurement' in result ? result.measurement : [],
      ),
      reasons: [...new Set(results.flatMap((result) => ('reason' in result ? result.reason : [])))],
    };
  }

  return (row, readings) => {
    const classification = classifyRow(row, readings.length > 0);
    if (classification.type === 'readings') return parseReadings(row, readings);
    return {
      measurements: [],
      reasons: classification.type === 'rejected' ? [classification.reason] : [],
    };
  };
}
