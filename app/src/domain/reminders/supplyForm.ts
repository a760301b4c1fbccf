import { z } from 'zod';

import { parseDecimal } from '../numbers/parseDecimal';

import type { Supply } from './supply';
import { SUPPLY_UNITS } from './supplyEntry';

/** Multiples of a quarter are exact in binary floating point, so sums of them need no rounding. */
const QUANTITY_STEP = 0.25;
const MAX_QUANTITY = 9999;
const MAX_AMOUNT_PER_DOSE = 500;

function createQuantitySchema(minimum: number, maximum: number): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const quantity = parseDecimal(text);
    if (quantity === null || quantity < minimum || quantity > maximum) {
      context.addIssue(`Enter a number from ${minimum} to ${maximum}.`);
      return z.NEVER;
    }
    if (quantity % QUANTITY_STEP !== 0) {
      context.addIssue('Use a whole number, a half (0.5) or a quarter (0.25).');
      return z.NEVER;
    }
    return quantity;
  });
}

export const countFormSchema = z.object({
  unit: z.enum(SUPPLY_UNITS),
  quantity: createQuantitySchema(0, MAX_QUANTITY),
  amountPerDose: createQuantitySchema(QUANTITY_STEP, MAX_AMOUNT_PER_DOSE),
});
export type CountFormValues = z.input<typeof countFormSchema>;

export const refillFormSchema = z.object({
  quantity: createQuantitySchema(QUANTITY_STEP, MAX_QUANTITY),
});

export function getCountFormValues(supply?: Supply): CountFormValues {
  return {
    unit: supply?.unit ?? 'tablet',
    quantity: supply ? String(supply.remainingQuantity) : '',
    amountPerDose: String(supply?.amountPerDose ?? 1),
  };
}

/** Suggests the quantity of the latest refill, because a repeat prescription rarely changes. */
export function getRefillFormValues(supply: Supply): z.input<typeof refillFormSchema> {
  const refill = supply.entries.findLast((entry) => entry.kind === 'refill');
  return { quantity: refill && !supply.isOverdrawn ? String(refill.quantity) : '' };
}
