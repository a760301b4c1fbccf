import type { MeasurementKind } from '../measurements/measurement';
import { getCell, MAX_PARSED_CELL_LENGTH, truncateCell, type Row } from './cells';
import { findColumn, type Column } from './columns';
import { parseHeader, parseUnitId, ROLE_KINDS, type Header } from './headers';
import { listReadingSources, type ReadingSource } from './readingSources';

const NUMBER_WITH_UNIT_PATTERN = /^([\d.,]+)\s*([a-z/][a-z/. ]*)$/i;
const SCIENTIFIC_NOTATION_PATTERN = /^\d(\.\d+)?e[+-]\d{1,2}$/i;
const STONES_AND_POUNDS_PATTERN = /^(\d+)\s*(?:st|stones?)\s*([\d.,]+)\s*(?:lbs?|pounds?)?$/i;
const PRESSURE_PAIR_PATTERN = /^(\d+)\s*(?:\/|over)\s*(\d+)\s*(?:mm ?hg)?$/i;

/** One reading of a row, before validation. */
export interface ReadingCells {
  kind: MeasurementKind;
  /** True if a kind cell such as "Sugar" has no unit to confirm its meaning. */
  isKindAmbiguous: boolean;
  /** As the file spells it. */
  sourceText: string;
  valueText: string;
  /** The pounds after stones, or the diastolic value. */
  secondText: string;
  /** The unit that the row itself gives, as the file spells it. */
  unitText: string;
  source: ReadingSource;
}

/** An overlong cell ends in an ellipsis, so that it is still invalid. */
function getValueCell(row: Row, column: Column | undefined): string {
  const text = getCell(row, column?.index);
  return text.length > MAX_PARSED_CELL_LENGTH ? truncateCell(text) : text;
}

/** No valid reading reaches 1000, so a comma is never a thousands separator. */
function normalizeNumber(text: string): string {
  const numberText = text.replace(',', '.').replace(/^['+]/, '');
  return SCIENTIFIC_NOTATION_PATTERN.test(numberText) ? String(Number(numberText)) : numberText;
}

function splitValue(kind: MeasurementKind, text: string): Partial<ReadingCells> {
  const pair = (kind === 'bp' ? PRESSURE_PAIR_PATTERN : STONES_AND_POUNDS_PATTERN).exec(text);
  if (pair)
    return { valueText: pair[1], secondText: pair[2], unitText: kind === 'bp' ? 'mmHg' : 'st' };
  const [, valueText, unitText] = NUMBER_WITH_UNIT_PATTERN.exec(text) ?? [];
  return unitText === undefined ? {} : { valueText, unitText };
}

function getUnitText(
  row: Row,
  { column, unitColumn, remainingPoundsColumn }: ReadingSource,
): string {
  if (remainingPoundsColumn) return 'st';
  const text = getCell(row, unitColumn?.index);
  if (column.role === 'value') return text;
  // Beside several readings, a unit column describes only those that have a choice of units.
  const unitId = parseUnitId(text) ?? '';
  // An unknown unit, such as "ml" or "g/L", rejects the reading before it.
  if (unitId === '' && (column.role === 'alcohol' || unitColumn?.index === column.index + 1))
    return text;
  if (column.role === 'weight' && ['kg', 'lb', 'st'].includes(unitId)) return text;
  return column.role === 'glucose' && ['mmol/L', 'mg/dL'].includes(unitId) ? text : '';
}

/** Returns a function that lists the readings of a row. It omits empty ones and unknown kinds. */
export function createReadingLister(columns: Column[]): (row: Row) => ReadingCells[] {
  const kindIndex = findColumn(columns, 'kind')?.index;
  const sources = listReadingSources(columns);
  const headersByName = new Map<string, Header>();

  /** The kind cell is spelled like a header, and can name a unit: "Weight (lb)". */
  function parseKindCell(row: Row): Header {
    const name = getCell(row, kindIndex);
    const header = headersByName.get(name) ?? parseHeader(name);
    headersByName.set(name, header);
    return header;
  }

  return (row) =>
    sources.flatMap((source) => {
      const { column, diastolicColumn, remainingPoundsColumn } = source;
      const kindCell = column.role === 'value' ? parseKindCell(row) : undefined;
      const kind = ROLE_KINDS[kindCell?.role ?? column.role];
      if (!kind) return [];
      const sourceText = getValueCell(row, column);
      const secondCell = getValueCell(row, kind === 'bp' ? diastolicColumn : remainingPoundsColumn);
      if (sourceText === '' && secondCell === '') return [];

      const {
        valueText = sourceText,
        secondText = secondCell,
        unitText = getUnitText(row, source) || (kindCell?.unitId ?? ''),
      } = splitValue(kind, sourceText);
      return {
        kind,
        isKindAmbiguous: kindCell?.isAmbiguous === true && unitText === '',
        source,
        sourceText,
        unitText,
        valueText: normalizeNumber(valueText),
        secondText: normalizeNumber(
          kind === 'bp' ? secondText.replace(/\s*mm ?hg$/i, '') : secondText,
        ),
      };
    });
}
