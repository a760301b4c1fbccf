import type { Quantity } from './quantity';

const KILOGRAMS_PER_POUND = 0.45359237;
export const POUNDS_PER_STONE = 14;
const CENTIMETERS_PER_FOOT = 30.48;
const GLUCOSE_MG_DL_PER_MMOL_L = 18;

export const WEIGHT: Quantity<'kg' | 'lb' | 'st'> = {
  label: 'Weight',
  minimum: 20,
  maximum: 400,
  units: [
    { id: 'kg', symbol: 'kg', factor: 1, decimalCount: 1 },
    { id: 'lb', symbol: 'lb', factor: KILOGRAMS_PER_POUND, decimalCount: 1 },
    {
      id: 'st',
      symbol: 'st',
      optionLabel: 'st and lb',
      factor: KILOGRAMS_PER_POUND * POUNDS_PER_STONE,
      decimalCount: 1,
      minor: { symbol: 'lb', countPerMajor: POUNDS_PER_STONE },
    },
  ],
};

export const HEIGHT: Quantity<'cm' | 'ft'> = {
  label: 'Height',
  valueName: 'a height',
  minimum: 100,
  maximum: 250,
  units: [
    { id: 'cm', symbol: 'cm', factor: 1, decimalCount: 1 },
    {
      id: 'ft',
      symbol: 'ft',
      optionLabel: 'ft and in',
      factor: CENTIMETERS_PER_FOOT,
      decimalCount: 1,
      minor: { symbol: 'in', countPerMajor: 12 },
    },
  ],
};

export const AGE: Quantity<'years'> = {
  label: 'Age',
  minimum: 18,
  maximum: 100,
  isInteger: true,
  units: [{ id: 'years', symbol: 'years', factor: 1, decimalCount: 0 }],
};

export const GLUCOSE: Quantity<'mmol/L' | 'mg/dL'> = {
  label: 'Glucose',
  minimum: 1,
  maximum: 40,
  units: [
    { id: 'mmol/L', symbol: 'mmol/L', factor: 1, decimalCount: 1 },
    { id: 'mg/dL', symbol: 'mg/dL', factor: 1 / GLUCOSE_MG_DL_PER_MMOL_L, decimalCount: 0 },
  ],
};
