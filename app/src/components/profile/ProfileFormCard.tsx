import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { getYear } from '@/domain/dates/localDate';
import { sexSchema, type Sex } from '@/domain/profile/profile';
import { createBirthYearQuantity } from '@/domain/profile/profileForm';
import { HEIGHT } from '@/domain/units/bodyQuantities';
import { useToday } from '@/stores/clock';

import { Card } from '../Card';
import { ChoiceChips } from '../fields/ChoiceChips';
import { Field } from '../fields/Field';
import { QuantityField } from '../fields/QuantityField';
import type { ProfileForm } from './useProfileForm';

export const SEX_LABELS: Record<Sex, string> = { female: 'Female', male: 'Male', other: 'Other' };

const SEX_OPTIONS = [
  ...sexSchema.options.map((value) => ({ value, label: SEX_LABELS[value] })),
  { value: null, label: 'Prefer not to say' },
];

export function ProfileFormCard({ control }: Pick<ProfileForm, 'control'>): ReactElement {
  const birthYearQuantity = createBirthYearQuantity(getYear(useToday()));
  const { field: sexField } = useController({ control, name: 'sex' });

  return (
    <Card className="gap-5">
      <QuantityField
        control={control}
        name="birthYear"
        quantity={birthYearQuantity}
        placeholder="YYYY"
        hint="Used for liver scores"
      />
      <Field label="Sex" hint="Used by the risk screener">
        <ChoiceChips
          accessibleLabel="Sex"
          options={SEX_OPTIONS}
          value={sexField.value}
          onChange={sexField.onChange}
        />
      </Field>
      <QuantityField control={control} name="heightCm" quantity={HEIGHT} hint="Used for BMI" />
    </Card>
  );
}
