import Papa from 'papaparse';

import { getMeasurementLabel } from '../charts/measurementChart';
import { MEASURED_FIELD_IDS, type BloodTest } from '../labs/bloodTest';
import { LAB_FIELDS } from '../labs/labFields';
import type { Measurement } from '../measurements/measurement';
import { getMeasurementUnit } from '../measurements/measurementDisplay';
import { roundToDecimals } from '../numbers/precision';
import type { UnitPreferences } from '../profile/profile';
import { getUnit, type Unit } from '../units/quantity';

/** Excel reads a file as UTF-8 only if it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's default pattern does not match a cell that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;
/** A spreadsheet can also split an unquoted cell at these, and then evaluates the second part. */
const OTHER_DELIMITER_PATTERN = /[;\t]/;
const DECIMAL_COUNT = 3;

export type CsvRow = (string | number | null)[];

export const MEASUREMENT_COLUMNS = [
  'date',
  'time',
  'measurement',
  'value',
  'diastolic',
  'unit',
  'note',
];
export const BLOOD_TEST_COLUMNS = ['date', 'test', 'value', 'unit'];

function convertValue(canonicalValue: number, unit: Unit): number {
  return roundToDecimals(canonicalValue / unit.factor, DECIMAL_COUNT);
}

/** Uses the user's units, with pounds for stones, so that the value is one number. */
export function createMeasurementRow(
  { kind, localDate, localTime, value1, value2, note }: Measurement,
  units: UnitPreferences,
): CsvRow {
  const unit = getMeasurementUnit(kind, { ...units, weight: units.weight === 'kg' ? 'kg' : 'lb' });
  return [
    localDate,
    localTime,
    getMeasurementLabel(kind),
    convertValue(value1, unit),
    value2,
    unit.id,
    note,
  ];
}

/** Returns one row per value, in the unit of the lab report. */
export function createBloodTestRows({ localDate, values, unitIds }: BloodTest): CsvRow[] {
  return [...MEASURED_FIELD_IDS, 'astUpperLimit' as const].flatMap((id) => {
    const value = values[id];
    const unit = getUnit(LAB_FIELDS[id], unitIds[id]);
    return value === null
      ? []
      : [[localDate, LAB_FIELDS[id].label, convertValue(value, unit), unit.id]];
  });
}

/** Prefixes a cell that a spreadsheet would evaluate with an apostrophe. */
export function formatCsvRow(row: CsvRow): string {
  return Papa.unparse([row], {
    escapeFormulae: FORMULA_PATTERN,
    quotes: (cell: unknown) => OTHER_DELIMITER_PATTERN.test(String(cell)),
  });
}

/** `rowTexts` holds results of `formatCsvRow`. */
export function formatCsvFile(columns: string[], rowTexts: string[]): string {
  return BYTE_ORDER_MARK + [formatCsvRow(columns), ...rowTexts].join('\r\n');
}

export function formatCsv(columns: string[], rows: CsvRow[]): string {
  return formatCsvFile(columns, rows.map(formatCsvRow));
}
