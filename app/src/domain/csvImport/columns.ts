import { POUNDS_PER_STONE } from '../units/bodyQuantities';
import { isDateCell } from './dateCells';
import { parseHeader, ROLE_KINDS, type ColumnRole, type Header } from './headers';
import { getCell, type Table } from './table';

/** A file can have several of each other role, such as a morning and an evening reading. */
const SINGLE_COLUMN_ROLES: ColumnRole[] = ['date', 'kind', 'value', 'unit'];
const DAY_PERIOD_PATTERN = /^[ap]\.?m\.?$/i;
const BIRTH_DATE_HEADER_PATTERN = /birth|born|\bd\.?o\.?b\b/i;

export interface Column extends Header {
  index: number;
  header: string;
  /** The first value in the column, or an empty string. */
  exampleText: string;
}

/** Returns true if `column` has a reading between it and the previous date, and one after it. */
function isBetweenReadings({ index }: Column, previousColumns: Column[], table: Table): boolean {
  const dateIndex = previousColumns.findLastIndex(({ role }) => role === 'date');
  return (
    previousColumns.slice(dateIndex + 1).some(({ role }) => ROLE_KINDS[role]) &&
    table.headers.slice(index + 1).some((header) => ROLE_KINDS[parseHeader(header).role])
  );
}

function detectRole(column: Column, previousColumns: Column[], table: Table): ColumnRole {
  const { role, unitId, index, exampleText } = column;
  const isRemainingPounds =
    unitId === 'lb' &&
    previousColumns.at(-1)?.unitId === 'st' &&
    table.rows.some((row) => parseFloat(getCell(row, index)) < POUNDS_PER_STONE);
  if (isRemainingPounds) return 'remainingPounds';

  if (previousColumns.at(-1)?.role === 'time' && DAY_PERIOD_PATTERN.test(exampleText))
    return 'dayPeriod';

  const hasDate = previousColumns.some((previous) => previous.role === 'date');
  if (role === 'time' && !hasDate && isDateCell(exampleText)) return 'date';
  // A "Day" column can hold weekdays or a counter.
  if (role === 'date' && /^day$/i.test(column.header) && !isDateCell(exampleText)) return 'ignored';
  // Tables side by side have a date column each.
  if (role === 'date' && isBetweenReadings(column, previousColumns, table)) return 'date';

  // A second column in another unit is a conversion of the first.
  const isRedundant = previousColumns.some(
    (previous) =>
      previous.role === role &&
      (SINGLE_COLUMN_ROLES.includes(role) ||
        ((role === 'weight' || role === 'glucose') && previous.unitId !== unitId)),
  );
  return isRedundant ? 'ignored' : role;
}

export function findColumn(columns: Column[], role: ColumnRole): Column | undefined {
  return columns.find((column) => column.role === role);
}

/** `correctedRoles` holds the user's choices, by column index. */
export function detectColumns(
  table: Table,
  correctedRoles: Record<number, ColumnRole> = {},
): Column[] {
  const columns: Column[] = [];
  for (const [index, header] of table.headers.entries()) {
    const exampleRow = table.rows.find((row) => getCell(row, index) !== '');
    const column = {
      ...parseHeader(header),
      index,
      header,
      exampleText: exampleRow ? getCell(exampleRow, index) : '',
    };
    columns.push({ ...column, role: detectRole(column, columns, table) });
  }

  // Of several columns of dates with unknown headers, the user chooses one.
  const [candidate, ...otherCandidates] = columns.filter(
    ({ role, header, exampleText }) =>
      role === 'ignored' &&
      !BIRTH_DATE_HEADER_PATTERN.test(header) &&
      /\D/.test(exampleText) &&
      isDateCell(exampleText),
  );
  if (!findColumn(columns, 'date') && candidate && otherCandidates.length === 0)
    candidate.role = 'date';

  return columns.map((column) => ({
    ...column,
    role: correctedRoles[column.index] ?? column.role,
  }));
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
  const previousColumns = SINGLE_COLUMN_ROLES.includes(role)
    ? columns.filter((column) => column.role === role)
    : [];
  // Tables side by side have a date column each.
  const [previousColumn] = previousColumns.length === 1 ? previousColumns : [];
  return { ...(previousColumn && { [previousColumn.index]: 'ignored' }), [columnIndex]: role };
}
