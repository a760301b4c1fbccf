import { POUNDS_PER_STONE } from '../units/bodyQuantities';
import { getCell } from './cells';
import { isDateCell } from './dateCells';
import { parseHeader, ROLE_KINDS, type ColumnRole, type Header } from './headers';
import type { Table } from './table';
import { parseDayPeriod, parseTime } from './timeCells';

/** A file can have several of each other role, such as a morning and an evening reading. */
const SINGLE_COLUMN_ROLES: ColumnRole[] = ['kind', 'value', 'person'];
/** Such a column can hold dates, weekdays or a counter. */
const DAY_HEADER_PATTERN = /^(day|d[ií]a|data)$/i;

export interface Column extends Header {
  index: number;
  header: string;
  /** The first value in the column, or an empty string. */
  exampleText: string;
  /** True if the user chose `role`. */
  isCorrected: boolean;
}

type Detection = Pick<Column, 'role' | 'isAmbiguous'>;

export function findColumn(columns: Column[], role: ColumnRole): Column | undefined {
  return columns.find((column) => column.role === role);
}

export function filterColumns(columns: Column[], role: ColumnRole): Column[] {
  return columns.filter((column) => column.role === role);
}

export function isReadingColumn({ role }: Column): boolean {
  return role === 'value' || ROLE_KINDS[role] !== undefined;
}

function hasHeaderRole(headers: string[], role: ColumnRole): boolean {
  return headers.some((header) => parseHeader(header).role === role);
}

function isRemainingPounds(column: Column, previousColumns: Column[], table: Table): boolean {
  return (
    column.unitId === 'lb' &&
    previousColumns.at(-1)?.unitId === 'st' &&
    table.rows.some((row) => parseFloat(getCell(row, column.index)) < POUNDS_PER_STONE)
  );
}

/** Returns an earlier column with the same date, time and role, if that role has a choice of units. */
function findSimilarColumn(
  { role, dayPeriod }: Column,
  previousColumns: Column[],
): Column | undefined {
  if (role !== 'weight' && role !== 'glucose') return undefined;
  const startIndex = previousColumns.findLastIndex((previous) =>
    ['date', 'time'].includes(previous.role),
  );
  return filterColumns(previousColumns.slice(startIndex + 1), role).find(
    (previous) => !previous.isAmbiguous && previous.dayPeriod === dayPeriod,
  );
}

/** Refines the role that the header names by the column's values and its neighbours. */
function detectRole(column: Column, previousColumns: Column[], table: Table): Detection {
  const { role, header, index, exampleText } = column;
  if (isRemainingPounds(column, previousColumns, table)) return { role: 'remainingPounds' };
  if (['ignored', 'time'].includes(role) && parseDayPeriod(exampleText))
    return { role: 'dayPeriod' };
  if ((role === 'time' || DAY_HEADER_PATTERN.test(header)) && isDateCell(exampleText))
    return { role: parseTime(exampleText) ? 'time' : 'date' };

  if (DAY_HEADER_PATTERN.test(header)) {
    // "Dia" is also Spanish and Portuguese for a day, which precedes the readings.
    const isDay =
      role === 'date' ||
      (!findColumn(previousColumns, 'systolic') &&
        hasHeaderRole(table.headers.slice(index + 1), 'diastolic'));
    if (isDay) return { role: 'ignored' };
  }

  // "Name" can also name the measurement.
  if (role === 'person' && ROLE_KINDS[parseHeader(exampleText).role]) return { role: 'kind' };
  // Numbers under "Units" can be alcohol or insulin.
  if (role === 'unit' && /^\d/.test(exampleText)) return { role: 'alcohol', isAmbiguous: true };
  // Under an unknown header, 7:30 can be a time of day or a duration.
  const isTime = exampleText.includes(':') && parseTime(exampleText) !== null;
  if (role === 'ignored' && isTime && !hasHeaderRole(table.headers, 'time'))
    return { role: 'time', isAmbiguous: true };

  if (SINGLE_COLUMN_ROLES.includes(role) && findColumn(previousColumns, role))
    return { role: 'ignored' };

  const similarColumn = findSimilarColumn(column, previousColumns);
  if (!similarColumn) return column;
  // In another unit, it is a conversion. Without a name of its own, it can be one, or a difference.
  if (similarColumn.unitId !== column.unitId) return { role: 'ignored' };
  return {
    role,
    isAmbiguous: column.isAmbiguous || column.isUnitOnly || similarColumn.header === header,
  };
}

/** If only one of two header rows is known, as in "Goal" above "Weight", its role is ambiguous. */
function parseColumnHeader({ headers, headerRows }: Table, index: number): Header {
  const header = parseHeader(headers[index] ?? '');
  if (header.role !== 'ignored' || headerRows.length < 2) return header;
  const partialHeader = headerRows
    .map((cells) => parseHeader(cells[index] ?? ''))
    .findLast(({ role, isUnitOnly }) => role !== 'ignored' && !isUnitOnly);
  return partialHeader
    ? { ...partialHeader, isAmbiguous: ROLE_KINDS[partialHeader.role] !== undefined }
    : header;
}

/** Returns true if the column's values, or the column after it, name the unit. */
function hasUnit({ index, exampleText }: Column, columns: Column[]): boolean {
  return /\d\s?[a-z]/i.test(exampleText) || columns[index + 1]?.role === 'unit';
}

/** `correctedRoles` holds the user's choices, by column index. */
export function detectColumns(
  table: Table,
  correctedRoles: Record<number, ColumnRole> = {},
): Column[] {
  const columns: Column[] = [];
  for (const [index, header] of table.headers.entries()) {
    const exampleText = table.exampleTexts[index] ?? '';
    const isCorrected = index in correctedRoles;
    const column = { ...parseColumnHeader(table, index), index, header, exampleText, isCorrected };
    const { role, isAmbiguous } = detectRole(column, columns, table);
    columns.push({ ...column, role, isAmbiguous });
  }

  return columns.map((column) => {
    const { index, isAmbiguous, isCorrected, exampleText, header } = column;
    const isResolvedByUnit = parseHeader(header).isAmbiguous && hasUnit(column, columns);
    return {
      ...column,
      role: correctedRoles[index] ?? column.role,
      isAmbiguous: isAmbiguous && !isCorrected && !isResolvedByUnit && exampleText !== '',
    };
  });
}

/** Returns what the user must still assign before any row can be read. */
export function findMissingColumn(columns: Column[]): 'date' | 'reading' | undefined {
  if (!findColumn(columns, 'date')) return 'date';
  const hasReading =
    columns.some(({ role }) => ROLE_KINDS[role]) ||
    (findColumn(columns, 'kind') && findColumn(columns, 'value'));
  return hasReading ? undefined : 'reading';
}

/** Returns the corrections that give `role` to one column, and take it from another if it is unique. */
export function createRoleCorrections(
  columns: Column[],
  columnIndex: number,
  role: ColumnRole,
): Record<number, ColumnRole> {
  const isUnique = role === 'date' || SINGLE_COLUMN_ROLES.includes(role);
  const previousColumns = isUnique ? filterColumns(columns, role) : [];
  // Tables side by side have a date column each.
  const [previousColumn] = previousColumns.length === 1 ? previousColumns : [];
  return { ...(previousColumn && { [previousColumn.index]: 'ignored' }), [columnIndex]: role };
}
