import { roundToDecimals } from '../numbers/precision';
import type { Quantity } from '../units/quantity';
import { ALCOHOL } from './quantities';

const ALCOHOL_ML_PER_UNIT = 10;
export const ALCOHOL_GRAMS_PER_UNIT = 8;
const ML_PER_US_FLUID_OUNCE = 29.5735295625;

export type VolumeUnitId = 'ml' | 'fl oz';

export const DRINK_VOLUME: Quantity<VolumeUnitId> = {
  label: 'Volume',
  minimum: 5,
  maximum: 5000,
  units: [
    { id: 'ml', symbol: 'ml', factor: 1, decimalCount: 0 },
    {
      id: 'fl oz',
      symbol: 'fl oz',
      optionLabel: 'US fl oz',
      factor: ML_PER_US_FLUID_OUNCE,
      decimalCount: 1,
    },
  ],
};

/** Alcohol by volume. */
export const DRINK_STRENGTH: Quantity<'%'> = {
  label: 'Strength (ABV)',
  minimum: 0.1,
  maximum: 100,
  units: [{ id: '%', symbol: '%', factor: 1, decimalCount: 1 }],
};

export interface Drink {
  volumeMl: number;
  strengthPercent: number;
}

export interface DrinkPreset extends Drink {
  /** Unique among the presets of one volume unit. */
  name: string;
  category: 'beer' | 'wine' | 'spirits';
}

/**
 * UK and European servings are listed under ml, and US servings under fl oz. Each list starts with
 * the usual serving of each category.
 */
export const DRINK_PRESETS: Record<VolumeUnitId, readonly DrinkPreset[]> = {
  ml: [
    { name: 'Pint of beer', category: 'beer', volumeMl: 568, strengthPercent: 4 },
    { name: 'Medium glass of wine', category: 'wine', volumeMl: 175, strengthPercent: 12 },
    { name: 'Single measure of spirits', category: 'spirits', volumeMl: 25, strengthPercent: 40 },
    { name: 'Pint of strong beer or cider', category: 'beer', volumeMl: 568, strengthPercent: 5.2 },
    { name: 'Half litre of beer', category: 'beer', volumeMl: 500, strengthPercent: 5 },
    { name: 'Small bottle of beer', category: 'beer', volumeMl: 330, strengthPercent: 5 },
    { name: 'Small glass of wine', category: 'wine', volumeMl: 125, strengthPercent: 12 },
    { name: 'Large glass of wine', category: 'wine', volumeMl: 250, strengthPercent: 12 },
    { name: 'Bottle of wine', category: 'wine', volumeMl: 750, strengthPercent: 12 },
    { name: 'Large shot of spirits', category: 'spirits', volumeMl: 40, strengthPercent: 40 },
  ],
  'fl oz': [
    {
      name: 'Can of beer or seltzer',
      category: 'beer',
      volumeMl: 12 * ML_PER_US_FLUID_OUNCE,
      strengthPercent: 5,
    },
    {
      name: 'Glass of wine',
      category: 'wine',
      volumeMl: 5 * ML_PER_US_FLUID_OUNCE,
      strengthPercent: 12,
    },
    {
      name: 'Shot of liquor',
      category: 'spirits',
      volumeMl: 1.5 * ML_PER_US_FLUID_OUNCE,
      strengthPercent: 40,
    },
    {
      name: 'Can of light beer',
      category: 'beer',
      volumeMl: 12 * ML_PER_US_FLUID_OUNCE,
      strengthPercent: 4.2,
    },
    {
      name: 'Pint of craft beer',
      category: 'beer',
      volumeMl: 16 * ML_PER_US_FLUID_OUNCE,
      strengthPercent: 6.5,
    },
    { name: 'Bottle of wine', category: 'wine', volumeMl: 750, strengthPercent: 12 },
  ],
};

/**
 * Rounds to the decimals that ALCOHOL displays, so that a weekly total and its flag agree with the
 * sum of the listed entries. The result can exceed ALCOHOL.maximum.
 */
export function calculateAlcoholUnits({ volumeMl, strengthPercent }: Drink): number {
  const alcoholMl = (volumeMl * strengthPercent) / 100;
  return roundToDecimals(alcoholMl / ALCOHOL_ML_PER_UNIT, ALCOHOL.units[0].decimalCount);
}

export function sumAlcoholUnits(drinks: readonly Drink[]): number {
  return roundToDecimals(
    drinks.reduce((sum, drink) => sum + calculateAlcoholUnits(drink), 0),
    1,
  );
}
