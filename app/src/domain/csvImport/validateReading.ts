import { getMeasurementLabel } from '../charts/measurementChart';
import {
  MAX_NOTE_LENGTH,
  MEASUREMENT_QUANTITIES,
  type Measurement,
  type MeasurementKind,
} from '../measurements/measurement';
import {
  createMeasurementFormInput,
  createMeasurementFormSchema,
  type MeasurementFormInput,
} from '../measurements/measurementForm';
import { DIASTOLIC } from '../measurements/quantities';
import { EMPTY_PROFILE } from '../profile/profile';
import type { Draft } from '../records/record';
import { formatValidRange, getUnit, type Quantity, type Unit } from '../units/quantity';
import { quoteCell } from './cells';
import { parseUnitId } from './headers';
import type { ReadingCells } from './readingCells';
import type { ReadingTime } from './readingTime';

export type CsvMeasurement = Draft<Measurement> & ReadingTime;

interface ReadingContext {
  time: ReadingTime;
  note: string;
  /** Applies if the row names no unit. */
  defaultUnitId: string | undefined;
}

export type Validation = { measurement: CsvMeasurement } | { reason: string };

interface Form {
  schema: ReturnType<typeof createMeasurementFormSchema>;
  emptyInput: MeasurementFormInput;
}

function createForm(kind: MeasurementKind, now: Date): Form {
  return {
    schema: createMeasurementFormSchema({ kind }, () => now),
    emptyInput: createMeasurementFormInput({ kind }, EMPTY_PROFILE.units, now),
  };
}

function describeInvalidValue(quantity: Quantity, unit: Unit, text: string): string {
  if (text === '') return `${quantity.label} is missing.`;
  if (unit.minor) {
    return `${quantity.label} ${quoteCell(text)} must be in stones and pounds, from ${formatValidRange(quantity, unit)}.`;
  }
  const numberName = quantity.isInteger ? 'a whole number' : 'a number';
  return `${quantity.label} ${quoteCell(text)} must be ${numberName} from ${formatValidRange(quantity, unit)}.`;
}

/** The form's messages refer to its boxes, so an issue is worded again for a file. */
function describeIssue(field: PropertyKey | undefined, reading: ReadingCells, unit: Unit): string {
  if (field === 'note') return `The note is longer than ${MAX_NOTE_LENGTH} characters.`;
  if (field === 'value1')
    return describeInvalidValue(MEASUREMENT_QUANTITIES[reading.kind], unit, reading.sourceText);
  return Number(reading.secondText) >= Number(reading.valueText)
    ? `The bottom number of ${reading.valueText}/${reading.secondText} must be lower than the top number.`
    : describeInvalidValue(DIASTOLIC, getUnit(DIASTOLIC), reading.secondText);
}

/** Returns a function that validates a reading with the measurement form's schema. */
export function createReadingValidator(
  now: Date,
): (reading: ReadingCells, context: ReadingContext) => Validation {
  const forms = new Map<string, Form>();

  return (reading, { time, note, defaultUnitId }) => {
    const { kind, valueText, secondText, unitText } = reading;
    if (reading.isKindAmbiguous)
      return { reason: 'It needs a unit, because this type of reading could mean something else.' };
    const { units } = MEASUREMENT_QUANTITIES[kind];
    const unitId = unitText === '' ? (defaultUnitId ?? units[0].id) : parseUnitId(unitText);
    const unit = units.find(({ id }) => id === unitId);
    if (!unit) {
      return {
        reason: `${quoteCell(unitText || String(unitId))} isn’t a unit that Sorrel uses for ${getMeasurementLabel(kind).toLowerCase()}.`,
      };
    }

    const form = forms.get(kind) ?? createForm(kind, now);
    forms.set(kind, form);
    // The form takes no time zone, so the caller checks the time and the form keeps its own.
    const result = form.schema.safeParse({
      ...form.emptyInput,
      entryMode: 'value',
      value1: { text: valueText, minorText: secondText, unitId: unit.id, prefilledValue: null },
      value2: { ...form.emptyInput.value2, text: secondText },
      note,
    });
    if (!result.success)
      return { reason: describeIssue(result.error.issues[0]?.path[0], reading, unit) };

    return { measurement: { ...result.data, ...time } };
  };
}
