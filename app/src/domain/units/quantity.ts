import { z } from 'zod';

import { removeFloatError, roundToDecimals } from '../numbers/precision';

export interface Unit<Id extends string = string> {
  id: Id;
  /** The symbol shown after a value. */
  symbol: string;
  /** The name in a unit selector, where it differs from `symbol`. */
  optionLabel?: string;
  /** A value in this unit times `factor` is the canonical value. */
  factor: number;
  /** The decimals to which a converted value is rounded. For a compound unit it applies to the minor part. */
  decimalCount: number;
  /** The second part of a compound unit, such as the inches of feet and inches. */
  minor?: { symbol: string; countPerMajor: number };
  /** True if values are so large that a separator in them can only group thousands. */
  hasDigitGrouping?: boolean;
}

/** Something measurable. Forms, record schemas and displays all take their rules from it. */
export interface Quantity<UnitId extends string = string> {
  label: string;
  /** The inclusive valid range, in the canonical unit. */
  minimum: number;
  maximum: number;
  isInteger?: boolean;
  /** Replaces "a number" or "a whole number" in the message of an invalid value. */
  valueName?: string;
  /** The first unit is the canonical one. */
  units: readonly [Unit<UnitId>, ...Unit<UnitId>[]];
}

/** Returns the unit with `unitId`, or the canonical unit if `unitId` is undefined. */
export function getUnit(quantity: Quantity, unitId?: string): Unit {
  const unit =
    unitId === undefined ? quantity.units[0] : quantity.units.find(({ id }) => id === unitId);
  if (!unit) throw new RangeError(`unitId "${unitId}" is not a unit of "${quantity.label}"`);
  return unit;
}

export function createValueSchema(quantity: Quantity): z.ZodNumber {
  const schema = z.number().min(quantity.minimum).max(quantity.maximum);
  return quantity.isInteger ? schema.int() : schema;
}

export function createUnitIdSchema<UnitId extends string>(
  quantity: Quantity<UnitId>,
): z.ZodType<UnitId, UnitId> {
  return z.literal(quantity.units.map(({ id }) => id));
}

export interface DisplayPart {
  text: string;
  symbol: string;
}

/**
 * A value that is exact with one more decimal was typed that way, so it reads back the same.
 * A whole-number unit is exempt: 6.2 mmol/L is exactly 111.6 mg/dL, which nobody typed.
 */
function getDisplayDecimalCount(value: number, { decimalCount }: Unit): number {
  if (decimalCount === 0) return 0;
  const isExact = Math.abs(value - roundToDecimals(value, decimalCount + 1)) < 1e-6;
  return isExact ? decimalCount + 1 : decimalCount;
}

/** Returns one part, or the major and the minor part for a compound unit. */
export function getDisplayParts(
  canonicalValue: number,
  unit: Unit,
): [DisplayPart] | [DisplayPart, DisplayPart] {
  const value = canonicalValue / unit.factor;
  const decimalCount = getDisplayDecimalCount(value * (unit.minor?.countPerMajor ?? 1), unit);
  if (!unit.minor) {
    return [{ text: String(roundToDecimals(value, decimalCount)), symbol: unit.symbol }];
  }
  // Round before splitting, so that the minor part never displays as a whole major unit.
  const { countPerMajor, symbol } = unit.minor;
  const minorTotal = roundToDecimals(value * countPerMajor, decimalCount);
  return [
    { text: String(Math.floor(minorTotal / countPerMajor)), symbol: unit.symbol },
    { text: String(roundToDecimals(minorTotal % countPerMajor, decimalCount)), symbol },
  ];
}

export function formatDisplayParts(parts: readonly DisplayPart[]): string {
  return parts.map(({ text, symbol }) => `${text} ${symbol}`.trim()).join(' ');
}

/** Formats a value with its unit: "84.2 kg", "13 st 3.6 lb". */
export function formatQuantity(canonicalValue: number, unit: Unit): string {
  return formatDisplayParts(getDisplayParts(canonicalValue, unit));
}

/**
 * Formats the valid range in `unit`, rounded inward so that both displayed limits are accepted.
 * The limits of a compound unit are whole minor units.
 */
export function formatValidRange(quantity: Quantity, unit: Unit): string {
  const step = unit.factor / (unit.minor?.countPerMajor ?? 10 ** unit.decimalCount);
  const minimum = Math.ceil(removeFloatError(quantity.minimum / step)) * step;
  const maximum = Math.floor(removeFloatError(quantity.maximum / step)) * step;
  const minimumText = unit.minor
    ? formatQuantity(minimum, unit)
    : getDisplayParts(minimum, unit)[0].text;
  return `${minimumText} to ${formatQuantity(maximum, unit)}`;
}
