import { z } from 'zod';

import { parseDecimal, parseGroupedInteger } from '../numbers/parseDecimal';
import { removeFloatError } from '../numbers/precision';
import { formatValidRange, getDisplayParts, getUnit, type Quantity, type Unit } from './quantity';

const quantityInputSchema = z.object({
  text: z.string(),
  /** The second field of a compound unit. */
  minorText: z.string(),
  unitId: z.string(),
  /** The stored value that prefilled the text. It is used unrounded until the text is edited. */
  prefilledValue: z.number().nullable(),
});

/** The state of a number field. */
export type QuantityInput = z.infer<typeof quantityInputSchema>;

export type ParseResult = { value: number } | { errorMessage: string };

export function createQuantityInput(
  quantity: Quantity,
  { value, unitId }: { value?: number | null; unitId?: string } = {},
): QuantityInput {
  const unit = getUnit(quantity, unitId);
  if (value === undefined || value === null) {
    return { text: '', minorText: '', unitId: unit.id, prefilledValue: null };
  }
  const [major, minor] = getDisplayParts(value, unit);
  return { text: major.text, minorText: minor?.text ?? '', unitId: unit.id, prefilledValue: value };
}

/** Converts a prefilled value. Typed text is kept, because the user is correcting its unit. */
export function changeInputUnit(
  quantity: Quantity,
  input: QuantityInput,
  unitId: string,
): QuantityInput {
  return input.prefilledValue === null
    ? { ...input, minorText: '', unitId }
    : createQuantityInput(quantity, { value: input.prefilledValue, unitId });
}

function isInputEmpty(input: QuantityInput): boolean {
  return input.text.trim() === '' && input.minorText.trim() === '';
}

function parseText(text: string, unit: Unit): number | null {
  return (unit.hasDigitGrouping ? parseGroupedInteger(text) : null) ?? parseDecimal(text);
}

/** Returns the canonical value, or a message for the user that names the valid range. */
export function parseQuantityInput(quantity: Quantity, input: QuantityInput): ParseResult {
  const unit = getUnit(quantity, input.unitId);
  const valueName = quantity.valueName ?? (quantity.isInteger ? 'a whole number' : 'a number');
  const rangeMessage = `Enter ${valueName} from ${formatValidRange(quantity, unit)}.`;

  let value = input.prefilledValue;
  if (value === null) {
    const majorValue = parseText(input.text, unit);
    if (majorValue === null) {
      const isAmbiguous = parseGroupedInteger(input.text) !== null;
      const cause = isAmbiguous
        ? `The separator in ${input.text.trim()} could mean thousands or decimals. Check the unit. `
        : '';
      return { errorMessage: cause + rangeMessage };
    }
    if (unit.minor && !Number.isInteger(majorValue)) {
      return { errorMessage: 'Enter a whole number in the first box, and the rest in the second.' };
    }
    value = majorValue;

    if (unit.minor && input.minorText.trim() !== '') {
      const { countPerMajor, symbol } = unit.minor;
      const minorValue = parseDecimal(input.minorText);
      if (minorValue === null || minorValue < 0 || minorValue >= countPerMajor) {
        return {
          errorMessage: `Enter from 0 to under ${countPerMajor} ${symbol} in the second box.`,
        };
      }
      value += minorValue / countPerMajor;
    }
    value = removeFloatError(value * unit.factor);
  }

  const isInRange = value >= quantity.minimum && value <= quantity.maximum;
  const isValid = isInRange && (!quantity.isInteger || Number.isInteger(value));
  return isValid ? { value } : { errorMessage: rangeMessage };
}

function toCanonicalValue(
  quantity: Quantity,
  input: QuantityInput,
  context: z.RefinementCtx,
): number {
  const result = parseQuantityInput(quantity, input);
  if ('value' in result) return result.value;
  context.addIssue({ code: 'custom', message: result.errorMessage });
  return z.NEVER;
}

/** Returns the form schema of a required number field. Its output is the canonical value. */
export function createInputSchema(quantity: Quantity): z.ZodType<number, QuantityInput> {
  return quantityInputSchema.transform((input, context) =>
    toCanonicalValue(quantity, input, context),
  );
}

/** Returns the form schema of an optional number field. Its output is null for an empty field. */
export function createOptionalInputSchema(
  quantity: Quantity,
): z.ZodType<number | null, QuantityInput> {
  return quantityInputSchema.transform((input, context) =>
    isInputEmpty(input) ? null : toCanonicalValue(quantity, input, context),
  );
}
