import type { ReactElement } from 'react';

import { ENZYME_FIELD_IDS, isLabFieldId, LAB_FIELDS } from '@/domain/labs/labFields';
import type { Quantity } from '@/domain/units/quantity';
import { changeInputUnit } from '@/domain/units/quantityInput';

import { QuantityField } from '../fields/QuantityField';
import type { ValuesForm } from './valuesForm';

const AGE_HINT = 'at the test';

interface ValueFieldProps {
  form: ValuesForm;
  fieldId: string;
  quantity: Quantity;
}

/** One number of a calculator or a blood test. */
export function ValueField({ form, fieldId, quantity }: ValueFieldProps): ReactElement {
  // A report uses one unit for all enzymes, and a mismatch would distort a score 60-fold.
  function setEnzymeUnits(unitId: string): void {
    for (const [id, input] of Object.entries(form.getValues('values'))) {
      if (id !== fieldId && ENZYME_FIELD_IDS.includes(id)) {
        form.setValue(`values.${id}`, changeInputUnit(quantity, input, unitId), {
          shouldValidate: form.formState.isSubmitted,
        });
      }
    }
  }

  const labHint = isLabFieldId(fieldId) ? LAB_FIELDS[fieldId].hint : undefined;
  return (
    <QuantityField
      control={form.control}
      name={`values.${fieldId}`}
      quantity={quantity}
      hint={fieldId === 'ageYears' ? AGE_HINT : labHint}
      onUnitChange={ENZYME_FIELD_IDS.includes(fieldId) ? setEnzymeUnits : undefined}
    />
  );
}
