import type { Quantity } from '../units/quantity';

const PRESSURE_UNITS = [{ id: 'mmHg', symbol: 'mmHg', factor: 1, decimalCount: 0 }] as const;

export const SYSTOLIC: Quantity<'mmHg'> = {
  label: 'Systolic',
  minimum: 60,
  maximum: 260,
  isInteger: true,
  units: PRESSURE_UNITS,
};

export const DIASTOLIC: Quantity<'mmHg'> = {
  label: 'Diastolic',
  minimum: 30,
  maximum: 160,
  isInteger: true,
  units: PRESSURE_UNITS,
};

export const HEART_RATE: Quantity<'bpm'> = {
  label: 'Heart rate',
  minimum: 25,
  maximum: 250,
  isInteger: true,
  units: [{ id: 'bpm', symbol: 'bpm', factor: 1, decimalCount: 0 }],
};

/** One unit is 10 ml (8 g) of pure alcohol. */
export const ALCOHOL: Quantity<'units'> = {
  label: 'Alcohol',
  minimum: 0,
  maximum: 50,
  units: [{ id: 'units', symbol: 'units', factor: 1, decimalCount: 1 }],
};
