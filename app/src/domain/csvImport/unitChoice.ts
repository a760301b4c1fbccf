import { MEASUREMENT_QUANTITIES } from '../measurements/measurement';
import type { Column } from './columns';
import { parseUnitId } from './headers';
import type { ReadingCells } from './readingCells';

/** The kinds that have more than one unit. */
export const UNIT_CHOICE_KINDS = ['weight', 'glucose'] as const;
export type UnitChoiceKind = (typeof UNIT_CHOICE_KINDS)[number];

/** A unit is plausible if this share of the values is in range, which tolerates typing errors. */
const MINIMUM_IN_RANGE_SHARE = 0.5;

export interface UnitChoice {
  kind: UnitChoiceKind;
  /** The unit of the values that name none themselves. Undefined if the file does not determine it. */
  unitId: string | undefined;
  /** Set if every value names its own unit, so that there is nothing to choose. */
  rowUnitIds?: string[];
  exampleText: string;
}

/** openScale 2 exports kilograms, whichever unit it displays. */
function isOpenScale2Export(columns: Column[]): boolean {
  return ['caliper1', 'datetime'].every((name) =>
    columns.some(({ header }) => header.toLowerCase() === name),
  );
}

function inferUnitId(kind: UnitChoiceKind, readings: ReadingCells[]): string | undefined {
  const { units, minimum, maximum } = MEASUREMENT_QUANTITIES[kind];
  const values = readings.map(({ valueText }) => Number(valueText)).filter((value) => value > 0);
  const plausibleUnits = units.filter(({ factor }) => {
    const inRangeValues = values.filter(
      (value) => value * factor >= minimum && value * factor <= maximum,
    );
    return inRangeValues.length >= values.length * MINIMUM_IN_RANGE_SHARE;
  });
  return plausibleUnits.length === 1 ? plausibleUnits[0]?.id : undefined;
}

/** Returns null if the file has no reading of `kind`. */
export function detectUnit(
  kind: UnitChoiceKind,
  allReadings: ReadingCells[],
  columns: Column[],
): UnitChoice | null {
  const readings = allReadings.filter((reading) => reading.kind === kind);
  if (readings.length === 0) return null;

  const unitlessReadings = readings.filter(
    ({ unitText, valueText }) => unitText === '' && Number(valueText) > 0,
  );
  const [example] = unitlessReadings;
  if (!example) {
    const unitTexts = new Set(readings.map(({ unitText }) => unitText));
    const rowUnitIds = [...new Set([...unitTexts].flatMap((text) => parseUnitId(text) ?? []))];
    return { kind, unitId: undefined, rowUnitIds, exampleText: '' };
  }

  const sourceUnitId = kind === 'weight' && isOpenScale2Export(columns) ? 'kg' : undefined;
  const unitId = example.column.unitId ?? sourceUnitId ?? inferUnitId(kind, unitlessReadings);
  return { kind, unitId, exampleText: example.sourceText };
}
