import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { ChoiceChips } from '@/components/fields/ChoiceChips';
import { Field } from '@/components/fields/Field';
import { TextField } from '@/components/fields/TextField';
import { SupplyUnitLabel } from '@/components/reminders/SupplyUnitLabel';
import { SUPPLY_UNITS } from '@/domain/reminders/supplyEntry';
import { SUPPLY_UNIT_NAMES } from '@/domain/reminders/supplyText';

import type { CountForm } from '../hooks/useCountForm';

const UNIT_OPTIONS = SUPPLY_UNITS.map((value) => ({
  value,
  label: SUPPLY_UNIT_NAMES[value].label,
}));

/** The unit, the quantity in stock and the amount per dose. */
export function CountFields({ form: { control } }: { form: CountForm }): ReactElement {
  const { value: unit, onChange } = useController({ control, name: 'unit' }).field;
  const quantityProps = {
    control,
    inputMode: 'decimal',
    selectTextOnFocus: true,
    trailing: <SupplyUnitLabel unit={unit} />,
  } as const;

  return (
    <>
      <Field label="Counted in">
        <ChoiceChips
          accessibleLabel="Counted in"
          options={UNIT_OPTIONS}
          value={unit}
          onChange={onChange}
        />
      </Field>
      <TextField {...quantityProps} name="quantity" label="Amount you have now" />
      <TextField
        {...quantityProps}
        name="amountPerDose"
        label="Amount per dose"
        hint="0.5 for a half"
      />
    </>
  );
}
