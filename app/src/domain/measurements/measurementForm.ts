import { z } from 'zod';

import {
  toInstant,
  toLocalDate,
  toLocalTime,
  type LocalDate,
  type LocalTime,
} from '../dates/localDate';
import type { UnitPreferences } from '../profile/profile';
import type { Draft } from '../records/record';
import { getUnit, type Quantity } from '../units/quantity';
import {
  createQuantityInput,
  parseQuantityInput,
  type QuantityInput,
} from '../units/quantityInput';
import { DRINK_STRENGTH, DRINK_VOLUME, sumAlcoholUnits, type Drink } from './drinks';
import {
  MAX_NOTE_LENGTH,
  MEASUREMENT_QUANTITIES,
  type Measurement,
  type MeasurementKind,
} from './measurement';
import { getMeasurementUnit } from './measurementDisplay';
import { ALCOHOL, DIASTOLIC } from './quantities';

export interface MeasurementFormInput {
  /** Where the value comes from. Only alcohol uses `drinks` and `volume`. */
  entryMode: 'value' | 'drinks' | 'volume';
  value1: QuantityInput;
  value2: QuantityInput;
  /** One item for each drink, so a drink can repeat. */
  drinks: Drink[];
  volume: QuantityInput;
  strength: QuantityInput;
  localDate: LocalDate;
  localTime: LocalTime;
  note: string;
}

interface MeasurementFormContext {
  kind: MeasurementKind;
  /** The measurement that is being edited. */
  saved?: Measurement;
}

export function createMeasurementFormInput(
  { kind, saved }: MeasurementFormContext,
  units: UnitPreferences,
  now: Date,
): MeasurementFormInput {
  return {
    entryMode: kind === 'alcohol' && !saved ? 'drinks' : 'value',
    value1: createQuantityInput(MEASUREMENT_QUANTITIES[kind], {
      value: saved?.value1,
      unitId: getMeasurementUnit(kind, units).id,
    }),
    value2: createQuantityInput(DIASTOLIC, { value: saved?.value2 }),
    drinks: [],
    // Pounds without stones are the US convention, as fluid ounces are.
    volume: createQuantityInput(DRINK_VOLUME, { unitId: units.weight === 'lb' ? 'fl oz' : 'ml' }),
    strength: createQuantityInput(DRINK_STRENGTH),
    localDate: saved?.localDate ?? toLocalDate(now),
    localTime: saved?.localTime ?? toLocalTime(now),
    note: saved?.note ?? '',
  };
}

/** Returns the drinks that the alcohol form describes so far. */
export function listEnteredDrinks({
  entryMode,
  drinks,
  volume,
  strength,
}: Pick<MeasurementFormInput, 'entryMode' | 'drinks' | 'volume' | 'strength'>): Drink[] {
  if (entryMode === 'drinks') return drinks;
  const volumeResult = parseQuantityInput(DRINK_VOLUME, volume);
  const strengthResult = parseQuantityInput(DRINK_STRENGTH, strength);
  return 'value' in volumeResult && 'value' in strengthResult
    ? [{ volumeMl: volumeResult.value, strengthPercent: strengthResult.value }]
    : [];
}

/** `getNow` is called on each validation, because the form can stay open for minutes. */
export function createMeasurementFormSchema(
  { kind, saved }: MeasurementFormContext,
  getNow: () => Date,
): z.ZodType<Draft<Measurement>, MeasurementFormInput> {
  return z.custom<MeasurementFormInput>().transform((input, context) => {
    function addError(field: keyof MeasurementFormInput, message: string): void {
      context.addIssue({ code: 'custom', path: [field], message });
    }

    /** Returns NaN after adding an error, so that no comparison with the value adds a second one. */
    function parseField(
      field: 'value1' | 'value2' | 'volume' | 'strength',
      quantity: Quantity,
    ): number {
      const result = parseQuantityInput(quantity, input[field]);
      if ('value' in result) return result.value;
      addError(field, result.errorMessage);
      return NaN;
    }

    function parseDrinks(): number {
      if (input.entryMode === 'volume') {
        parseField('volume', DRINK_VOLUME);
        parseField('strength', DRINK_STRENGTH);
      } else if (input.drinks.length === 0) {
        addError('drinks', 'Add at least one drink.');
      }
      const unitCount = sumAlcoholUnits(listEnteredDrinks(input));
      if (unitCount > ALCOHOL.maximum) {
        addError(
          input.entryMode === 'volume' ? 'volume' : 'drinks',
          `That is ${unitCount} units. One entry can hold from 0 to ${ALCOHOL.maximum}.`,
        );
      }
      return unitCount;
    }

    const quantity = MEASUREMENT_QUANTITIES[kind];
    const value1 = input.entryMode === 'value' ? parseField('value1', quantity) : parseDrinks();
    const value2 = kind === 'bp' ? parseField('value2', DIASTOLIC) : null;
    if (value2 !== null && value2 >= value1) {
      addError('value2', 'The bottom number must be lower than the top number.');
    }

    // An unchanged date and time keep their instant, which may be from another time zone.
    const { localDate, localTime } = input;
    const isTimeUnchanged = saved?.localDate === localDate && saved.localTime === localTime;
    const takenAt = isTimeUnchanged ? new Date(saved.takenAt) : toInstant(localDate, localTime);
    if (!isTimeUnchanged && takenAt > getNow()) {
      addError('localTime', 'Choose a time that has passed.');
    }

    const note = input.note.trim();
    if (note.length > MAX_NOTE_LENGTH) {
      addError('note', `Keep the note to ${MAX_NOTE_LENGTH} characters.`);
    }

    return {
      kind,
      value1,
      value2,
      unit: getUnit(quantity).id,
      takenAt: takenAt.toISOString(),
      localDate,
      localTime,
      note: note || null,
    };
  });
}
