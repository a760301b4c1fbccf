import { WEIGHT } from '../units/bodyQuantities';
import { getUnit } from '../units/quantity';
import { quoteCell } from './cells';
import type { ReadingCells } from './readingCells';
import type { ReadingSource } from './readingSources';

const POUNDS_PER_KILOGRAM = 1 / getUnit(WEIGHT, 'lb').factor;
/** The weight itself can also change between the two rows. */
const RATIO_TOLERANCE = 0.1;
/** After a change of unit, a weight within this ratio of the last accepted one is in the first unit. */
const MAX_SAME_UNIT_RATIO = 1.5;

interface ColumnState {
  acceptedKilograms: number;
  hasUnitChanged: boolean;
}

function isInOtherUnit(
  kilograms: number,
  { acceptedKilograms, hasUnitChanged }: ColumnState,
): boolean {
  const ratio = Math.max(kilograms / acceptedKilograms, acceptedKilograms / kilograms);
  return hasUnitChanged
    ? ratio > MAX_SAME_UNIT_RATIO
    : Math.abs(ratio / POUNDS_PER_KILOGRAM - 1) <= RATIO_TOLERANCE;
}

/**
 * Returns a function to call with each valid reading in order. It returns the reason to reject a
 * weight after its column has jumped between kilograms and pounds, as from 84 to 185.
 */
export function createUnitChangeCheck(): (
  reading: ReadingCells,
  canonicalValue: number,
) => string | undefined {
  const statesBySource = new Map<ReadingSource, ColumnState>();

  return ({ kind, source, sourceText, unitText }, canonicalValue) => {
    if (kind !== 'weight') return undefined;
    const state = statesBySource.get(source);
    if (state && unitText === '' && isInOtherUnit(canonicalValue, state)) {
      state.hasUnitChanged = true;
      return `Weight ${quoteCell(sourceText)} seems to be in another unit than the weights above it. Add kg or lb to it.`;
    }
    statesBySource.set(source, { acceptedKilograms: canonicalValue, hasUnitChanged: false });
    return undefined;
  };
}
