import { ALCOHOL } from '../measurements/quantities';
import type { Quantity } from '../units/quantity';

const CENTIMETERS_PER_INCH = 2.54;

export const WAIST: Quantity<'cm' | 'in'> = {
  label: 'Waist',
  minimum: 50,
  maximum: 250,
  units: [
    { id: 'cm', symbol: 'cm', factor: 1, decimalCount: 1 },
    { id: 'in', symbol: 'in', factor: CENTIMETERS_PER_INCH, decimalCount: 1 },
  ],
};

export const WEEKLY_ALCOHOL: Quantity<'units'> = {
  label: 'Alcohol in a usual week',
  minimum: 0,
  maximum: 350,
  units: ALCOHOL.units,
};
