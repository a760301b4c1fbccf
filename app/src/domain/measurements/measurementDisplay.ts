import { roundToDecimals } from '../numbers/precision';
import type { UnitPreferences } from '../profile/profile';
import { WEIGHT } from '../units/bodyQuantities';
import {
  formatDisplayParts,
  getDisplayParts,
  getUnit,
  type DisplayPart,
  type Unit,
} from '../units/quantity';
import { MEASUREMENT_QUANTITIES, type Measurement, type MeasurementKind } from './measurement';

type MeasuredValues = Pick<Measurement, 'kind' | 'value1' | 'value2'>;

export function getMeasurementUnit(kind: MeasurementKind, units: UnitPreferences): Unit {
  return getUnit(
    MEASUREMENT_QUANTITIES[kind],
    kind === 'weight' || kind === 'glucose' ? units[kind] : undefined,
  );
}

export function getMeasurementParts(
  { kind, value1, value2 }: MeasuredValues,
  units: UnitPreferences,
): DisplayPart[] {
  const unit = getMeasurementUnit(kind, units);
  if (value2 !== null) return [{ text: `${value1}/${value2}`, symbol: unit.symbol }];
  if (kind === 'alcohol' && value1 === 1) return [{ text: '1', symbol: 'unit' }];
  return getDisplayParts(value1, unit);
}

export function formatMeasurement(measurement: MeasuredValues, units: UnitPreferences): string {
  return formatDisplayParts(getMeasurementParts(measurement, units));
}

/** Formats the size of a change, in pounds for a user of stones. Returns null if it rounds to zero. */
export function formatWeightChange(changeKg: number, units: UnitPreferences): string | null {
  const unit = getUnit(WEIGHT, units.weight === 'kg' ? 'kg' : 'lb');
  const size = roundToDecimals(Math.abs(changeKg) / unit.factor, 1);
  return size === 0 ? null : `${size} ${unit.symbol}`;
}

/** Returns the mean reading, rounded as its unit displays it, or undefined for no readings. */
export function calculateAverage(
  measurements: readonly MeasuredValues[],
  units: UnitPreferences,
): MeasuredValues | undefined {
  const [first] = measurements;
  if (!first) return undefined;
  const { factor, minor, decimalCount } = getMeasurementUnit(first.kind, units);
  const step = factor / (minor?.countPerMajor ?? 1);

  function calculateMean(key: 'value1' | 'value2'): number {
    const sum = measurements.reduce((total, measurement) => total + (measurement[key] ?? 0), 0);
    return roundToDecimals(sum / measurements.length / step, decimalCount) * step;
  }

  return {
    kind: first.kind,
    value1: calculateMean('value1'),
    value2: first.value2 === null ? null : calculateMean('value2'),
  };
}

/** Returns the first measurements with the lowest and the highest `value1`. Throws for an empty list. */
export function findExtremes(
  measurements: readonly Measurement[],
): Record<'lowest' | 'highest', Measurement> {
  return {
    lowest: measurements.reduce((lowest, other) => (other.value1 < lowest.value1 ? other : lowest)),
    highest: measurements.reduce((highest, other) =>
      other.value1 > highest.value1 ? other : highest,
    ),
  };
}

/** Returns the total of `value1`, to one decimal. */
export function sumValues(measurements: readonly MeasuredValues[]): number {
  return roundToDecimals(
    measurements.reduce((sum, { value1 }) => sum + value1, 0),
    1,
  );
}
