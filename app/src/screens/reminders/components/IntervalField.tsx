import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { ChoiceChips } from '@/components/fields/ChoiceChips';
import { TextField } from '@/components/fields/TextField';
import { Text } from '@/components/Text';

import type { ReminderFormProps } from '../hooks/useReminderForm';

/** Whole weeks, so that a test or a visit stays on its weekday. */
const INTERVAL_PRESETS = [
  { value: '28', label: '4 weeks' },
  { value: '91', label: '3 months' },
  { value: '182', label: '6 months' },
  { value: '364', label: '1 year' },
];

/** A medicine has no presets, because its interval is prescribed in days. */
export function IntervalField({ form }: Pick<ReminderFormProps, 'form'>): ReactElement {
  const { control } = form;
  const [type, intervalDays] = useWatch({ control, name: ['type', 'intervalDays'] });

  return (
    <View className="gap-2">
      <TextField
        control={control}
        name="intervalDays"
        label="Repeat every"
        inputMode="numeric"
        selectTextOnFocus
        trailing={<Text className="text-muted">days</Text>}
      />
      {type !== 'medication' && (
        <ChoiceChips
          accessibleLabel="Common intervals"
          options={INTERVAL_PRESETS}
          value={intervalDays}
          onChange={(value) => form.setValue('intervalDays', value, { shouldDirty: true })}
        />
      )}
    </View>
  );
}
