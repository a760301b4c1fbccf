import type { MeasurementKind } from '../measurements/measurement';
import { findColumn, type Column } from './columns';
import { parseHeader, parseUnitId, ROLE_KINDS, type Header } from './headers';
import { getCell, type Row } from './table';

const NUMBER_WITH_UNIT_PATTERN = /^([\d.,]+)\s*([a-z/][a-z/. ]*)$/i;
const STONES_AND_POUNDS_PATTERN = /^(\d+)\s*(?:st|stones?)\s*([\d.,]+)\s*(?:lbs?|pounds?)?$/i;
const PRESSURE_PAIR_PATTERN = /^(\d+)\s*(?:\/|over)\s*(\d+)\s*(?:mm ?hg)?$/i;

/** One reading of a row, before validation. */
export interface ReadingCells {
  kind: MeasurementKind;
  /** As the file spells it. */
  sourceText: string;
  valueText: string;
  /** The pounds after stones, or the diastolic value. */
  secondText: string;
  /** The unit that the row itself gives, as the file spells it. */
  unitText: string;
  column: Column;
}

/** No valid reading reaches 1000, so a comma is never a thousands separator. */
function normalizeNumber(text: string): string {
  return text.replace(',', '.').replace(/^['+]/, '');
}

function splitValue(kind: MeasurementKind, text: string): Partial<ReadingCells> {
  const pair = (kind === 'bp' ? PRESSURE_PAIR_PATTERN : STONES_AND_POUNDS_PATTERN).exec(text);
  if (pair)
    return { valueText: pair[1], secondText: pair[2], unitText: kind === 'bp' ? 'mmHg' : 'st' };
  const [, valueText, unitText] = NUMBER_WITH_UNIT_PATTERN.exec(text) ?? [];
  return unitText === undefined ? {} : { valueText, unitText };
}

/** Returns the column that completes `column`. The nth systolic column has the nth diastolic one. */
function findSecondColumn(
  columns: Column[],
  column: Column,
  kind: MeasurementKind,
): Column | undefined {
  if (kind === 'weight') {
    const nextColumn = columns[column.index + 1];
    return nextColumn?.role === 'remainingPounds' ? nextColumn : undefined;
  }
  if (kind !== 'bp') return undefined;
  const pairIndex = columns.filter(({ role }) => role === column.role).indexOf(column);
  return columns.filter(({ role }) => role === 'diastolic')[pairIndex];
}

function getUnitText(row: Row, columns: Column[], column: Column): string {
  const text = getCell(row, findColumn(columns, 'unit')?.index);
  if (column.role === 'value') return text;
  // Beside several readings, a unit column describes only those that have a choice of units.
  const unitId = parseUnitId(text) ?? '';
  // Without this, an amount in "ml" or "pints" would be read as alcohol units.
  if (column.role === 'alcohol' && unitId === '' && /^[a-z]/i.test(text)) return text;
  if (column.role === 'weight' && ['kg', 'lb', 'st'].includes(unitId)) return text;
  return column.role === 'glucose' && ['mmol/L', 'mg/dL'].includes(unitId) ? text : '';
}

/** Returns a function that lists the readings of a row. It omits empty ones and unknown kinds. */
export function createReadingLister(columns: Column[]): (row: Row) => ReadingCells[] {
  const kindIndex = findColumn(columns, 'kind')?.index;
  const valueColumns = columns.filter(({ role }) => role === 'value' || ROLE_KINDS[role]);
  const headersByName = new Map<string, Header>();

  /** The kind cell is spelled like a header, and can name a unit: "Weight (lb)". */
  function parseKindCell(row: Row): Header {
    const name = getCell(row, kindIndex);
    const header = headersByName.get(name) ?? parseHeader(name);
    headersByName.set(name, header);
    return header;
  }

  return (row) =>
    valueColumns.flatMap((column) => {
      const kindCell = column.role === 'value' ? parseKindCell(row) : undefined;
      const kind = ROLE_KINDS[kindCell?.role ?? column.role];
      if (!kind) return [];
      const secondColumn = findSecondColumn(columns, column, kind);
      const sourceText = getCell(row, column.index);
      const secondCell = getCell(row, secondColumn?.index);
      if (sourceText === '' && secondCell === '') return [];

      const {
        valueText = sourceText,
        secondText = secondCell,
        unitText = secondColumn?.role === 'remainingPounds'
          ? 'st'
          : getUnitText(row, columns, column) || (kindCell?.unitId ?? ''),
      } = splitValue(kind, sourceText);
      return {
        kind,
        column,
        sourceText,
        unitText,
        valueText: normalizeNumber(valueText),
        secondText: normalizeNumber(
          kind === 'bp' ? secondText.replace(/\s*mm ?hg$/i, '') : secondText,
        ),
      };
    });
}
