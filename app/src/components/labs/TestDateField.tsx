import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { getYear, type LocalDate } from '@/domain/dates/localDate';
import { AGE } from '@/domain/units/bodyQuantities';
import { createQuantityInput } from '@/domain/units/quantityInput';
import { useToday } from '@/stores/clock';

import { DateField } from '../fields/DateTimeField';
import type { ValuesForm } from './valuesForm';

/** The date of a calculator or a blood test. A prefilled age follows it, and a typed age stays. */
export function TestDateField({ form, label }: { form: ValuesForm; label: string }): ReactElement {
  const { field } = useController({ control: form.control, name: 'localDate' });

  function changeDate(date: LocalDate): void {
    const prefilledAge = form.getValues('values').ageYears?.prefilledValue;
    if (typeof prefilledAge === 'number') {
      const value = prefilledAge + getYear(date) - getYear(field.value);
      form.setValue('values.ageYears', createQuantityInput(AGE, { value }));
    }
    field.onChange(date);
  }

  return (
    <DateField label={label} value={field.value} maximumDate={useToday()} onChange={changeDate} />
  );
}
