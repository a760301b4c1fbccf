import { z } from 'zod';

import { formatQuantity, getUnit, type Quantity } from '../units/quantity';

const ENZYME_UNITS = [
  { id: 'U/L', symbol: 'U/L', optionLabel: 'U/L (IU/L)', factor: 1, decimalCount: 1 },
  { id: 'ukat/L', symbol: 'µkat/L', factor: 60, decimalCount: 2 },
] as const;

export interface LabField extends Quantity {
  /** Other names under which reports list the value. */
  hint: string;
  /** A canonical value below this is valid, but more likely typed in another unit. */
  confirmationThreshold?: number;
}

function createEnzymeField(label: string, hint: string): LabField {
  return { label, hint, minimum: 1, maximum: 5000, units: ENZYME_UNITS, confirmationThreshold: 5 };
}

/** The values of a lab report. The calculators and blood tests share these rules. */
export const LAB_FIELDS = {
  ast: createEnzymeField('AST', 'or SGOT, GOT, ASAT'),
  alt: createEnzymeField('ALT', 'or SGPT, GPT, ALAT'),
  astUpperLimit: createEnzymeField('AST upper limit', 'from your report'),
  plateletCount: {
    label: 'Platelets',
    hint: 'or PLT, thrombocytes',
    minimum: 1,
    maximum: 2000,
    confirmationThreshold: 20,
    units: [
      { id: '10^9/L', symbol: '×10⁹/L', factor: 1, decimalCount: 1 },
      { id: '10^3/uL', symbol: 'K/µL', optionLabel: 'K/µL or ×10³/µL', factor: 1, decimalCount: 1 },
      { id: '/uL', symbol: 'per µL', factor: 0.001, decimalCount: 0, hasDigitGrouping: true },
      { id: 'lakh/uL', symbol: 'lakh/µL', factor: 100, decimalCount: 2 },
      { id: '10^4/uL', symbol: '×10⁴/µL', factor: 10, decimalCount: 1 },
    ],
  },
  ggt: createEnzymeField('GGT', 'or gamma-GT'),
  bilirubin: {
    label: 'Bilirubin',
    hint: 'total',
    minimum: 1,
    maximum: 1000,
    confirmationThreshold: 3,
    units: [
      { id: 'umol/L', symbol: 'µmol/L', factor: 1, decimalCount: 1 },
      { id: 'mg/dL', symbol: 'mg/dL', factor: 17.1, decimalCount: 2 },
    ],
  },
  albumin: {
    label: 'Albumin',
    hint: 'in blood',
    minimum: 10,
    maximum: 70,
    units: [
      { id: 'g/L', symbol: 'g/L', factor: 1, decimalCount: 1 },
      { id: 'g/dL', symbol: 'g/dL', factor: 10, decimalCount: 2 },
    ],
  },
  liverStiffness: {
    label: 'Liver stiffness',
    hint: 'from a scan (FibroScan)',
    minimum: 1,
    maximum: 75,
    units: [{ id: 'kPa', symbol: 'kPa', factor: 1, decimalCount: 1 }],
  },
} as const satisfies Record<string, LabField>;

export type LabFieldId = keyof typeof LAB_FIELDS;

/** One report gives all of these in the same unit. */
export const ENZYME_FIELD_IDS: readonly string[] = ['ast', 'alt', 'astUpperLimit', 'ggt'];

export const DEFAULT_AST_UPPER_LIMIT = 40;

/** Labs that report glucose in mg/dL use conventional units for these values too. */
export function getDefaultLabUnitIds(glucoseUnitId: string): Record<string, string> {
  return glucoseUnitId === 'mg/dL'
    ? { plateletCount: '10^3/uL', bilirubin: 'mg/dL', albumin: 'g/dL' }
    : {};
}

export function isLabFieldId(fieldId: string): fieldId is LabFieldId {
  return Object.hasOwn(LAB_FIELDS, fieldId);
}

/** A unit id for each of some lab field ids. */
export const labUnitIdsSchema = z
  .record(z.string(), z.string())
  .refine(
    (unitIds) =>
      Object.entries(unitIds).every(
        ([fieldId, unitId]) =>
          isLabFieldId(fieldId) && LAB_FIELDS[fieldId].units.some(({ id }) => id === unitId),
      ),
    { error: 'A key is not a lab field id, or its value is not a unit id of that field' },
  );

/** Returns "Platelets 2.5 ×10⁹/L" for each canonical value that suggests the wrong unit. */
export function listImplausibleValues(values: Record<string, number | null>): string[] {
  return Object.entries(values).flatMap(([fieldId, value]) => {
    if (value === null || !isLabFieldId(fieldId)) return [];
    const field: LabField = LAB_FIELDS[fieldId];
    const isImplausible = value < (field.confirmationThreshold ?? 0);
    return isImplausible ? [`${field.label} ${formatQuantity(value, getUnit(field))}`] : [];
  });
}
