import { MEASUREMENT_QUANTITIES } from '../measurements/measurement';
import type { Column } from './columns';
import { parseUnitId } from './headers';
import type { ReadingCells } from './readingCells';
import { forEachInSteps, type Steps } from './steps';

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
  /** The units in which the values are in range. */
  plausibleUnitIds: string[];
  exampleText: string;
}

/** openScale 2 exports kilograms, whichever unit it displays. */
function isOpenScale2Export(columns: Column[]): boolean {
  return ['caliper1', 'datetime'].every((name) =>
    columns.some(({ header }) => header.toLowerCase() === name),
  );
}

function* listPlausibleUnitIds(kind: UnitChoiceKind, values: number[]): Steps<string[]> {
  const { units, minimum, maximum } = MEASUREMENT_QUANTITIES[kind];
  const plausibleUnitIds: string[] = [];
  for (const { id, factor } of units) {
    let inRangeCount = 0;
    yield* forEachInSteps(values, (value) => {
      if (value * factor >= minimum && value * factor <= maximum) inRangeCount += 1;
    });
    if (inRangeCount >= values.length * MINIMUM_IN_RANGE_SHARE) plausibleUnitIds.push(id);
  }
  return plausibleUnitIds;
}

/** Returns null if the file has no reading of `kind`. */
export function* detectUnit(
  kind: UnitChoiceKind,
  readings: ReadingCells[],
  columns: Column[],
): Steps<UnitChoice | null> {
  const unitTexts = new Set<string>();
  const unitlessValues: number[] = [];
  let example: ReadingCells | undefined;
  yield* forEachInSteps(readings, (reading) => {
    if (reading.kind !== kind) return;
    unitTexts.add(reading.unitText);
    const value = Number(reading.valueText);
    if (reading.unitText !== '' || reading.isKindAmbiguous || !(value > 0)) return;
    unitlessValues.push(value);
    example ??= reading;
  });
  if (unitTexts.size === 0) return null;

  if (!example) {
    const rowUnitIds = [...new Set([...unitTexts].flatMap((text) => parseUnitId(text) ?? []))];
    return { kind, unitId: undefined, rowUnitIds, plausibleUnitIds: [], exampleText: '' };
  }

  const sourceUnitId = kind === 'weight' && isOpenScale2Export(columns) ? 'kg' : undefined;
  const plausibleUnitIds = yield* listPlausibleUnitIds(kind, unitlessValues);
  const inferredUnitId = plausibleUnitIds.length === 1 ? plausibleUnitIds[0] : undefined;
  const unitId = example.source.column.unitId ?? sourceUnitId ?? inferredUnitId;
  return { kind, unitId, plausibleUnitIds, exampleText: example.sourceText };
}
