import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';

import { FieldError } from '@/components/fields/Field';
import { FieldRow } from '@/components/fields/FieldRow';
import { QuantityField } from '@/components/fields/QuantityField';
import { SegmentedControl } from '@/components/fields/SegmentedControl';
import { Text } from '@/components/Text';
import { DRINK_STRENGTH, DRINK_VOLUME, sumAlcoholUnits } from '@/domain/measurements/drinks';
import type { Measurement } from '@/domain/measurements/measurement';
import {
  listEnteredDrinks,
  type MeasurementFormInput,
} from '@/domain/measurements/measurementForm';
import { ALCOHOL } from '@/domain/measurements/quantities';
import type { Draft } from '@/domain/records/record';
import { formatCount } from '@/domain/text/formatCount';

import { DrinkPicker } from './DrinkPicker';

const ENTRY_MODE_OPTIONS = [
  { value: 'drinks', label: 'Drinks' },
  { value: 'volume', label: 'Size and strength' },
  { value: 'value', label: 'Units' },
] as const;

export function AlcoholFields({
  control,
}: {
  control: Control<MeasurementFormInput, unknown, Draft<Measurement>>;
}): ReactElement {
  const { field: modeField } = useController({ control, name: 'entryMode' });
  const { field: drinksField, fieldState: drinksState } = useController({
    control,
    name: 'drinks',
  });
  const [volume, strength] = useWatch({ control, name: ['volume', 'strength'] });
  const entryMode = modeField.value;
  const unitCount = sumAlcoholUnits(
    listEnteredDrinks({ entryMode, drinks: drinksField.value, volume, strength }),
  );

  return (
    <>
      <SegmentedControl
        accessibleLabel="How to enter it"
        options={ENTRY_MODE_OPTIONS}
        value={entryMode}
        onChange={modeField.onChange}
      />
      {entryMode === 'drinks' && (
        <>
          <DrinkPicker
            volumeUnitId={volume.unitId === 'ml' ? 'ml' : 'fl oz'}
            drinks={drinksField.value}
            onChange={drinksField.onChange}
          />
          {drinksState.error?.message && <FieldError message={drinksState.error.message} />}
        </>
      )}
      {entryMode === 'volume' && (
        <FieldRow>
          <QuantityField control={control} name="volume" quantity={DRINK_VOLUME} />
          <QuantityField control={control} name="strength" quantity={DRINK_STRENGTH} />
        </FieldRow>
      )}
      {entryMode === 'value' ? (
        <QuantityField
          control={control}
          name="value1"
          quantity={ALCOHOL}
          hint="1 unit is 10 ml of pure alcohol"
        />
      ) : (
        <Text variant="label" aria-live="polite">
          Total: {formatCount(unitCount, 'unit')}
        </Text>
      )}
    </>
  );
}
