import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import type { Supply } from '@/domain/reminders/supply';
import { getRefillFormValues, refillFormSchema } from '@/domain/reminders/supplyForm';
import { formatRemainder, formatSupplyQuantity } from '@/domain/reminders/supplyText';
import { useServices } from '@/stores/useServices';

import { Button } from '../Button';
import { TextField } from '../fields/TextField';
import { Sheet } from '../layout/Sheet';
import { Text } from '../Text';
import { formatDoseName } from './formatDoseName';
import { SupplyUnitLabel } from './SupplyUnitLabel';
import { useSaveSupplyChange } from './useSaveSupplyChange';

interface RefillSheetProps {
  supply: Supply;
  onClose(): void;
}

export function RefillSheet({ supply, onClose }: RefillSheetProps): ReactElement {
  const { supplies } = useServices().reminders;
  const saveChange = useSaveSupplyChange(onClose);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(refillFormSchema),
    defaultValues: getRefillFormValues(supply),
  });
  const { reminder, remainingQuantity, unit, isOverdrawn } = supply;

  const submitForm = handleSubmit(({ quantity }) =>
    saveChange(`Saved. You have ${formatSupplyQuantity(remainingQuantity + quantity, unit)}.`, () =>
      supplies.recordRefill(reminder.id, quantity),
    ),
  );

  return (
    <Sheet title="Add a refill" hasUnsavedInput={formState.isDirty} onClose={onClose}>
      <View>
        <Text variant="label">{formatDoseName(reminder.current.details)}</Text>
        <Text variant="caption">{formatRemainder(supply)}</Text>
      </View>
      {isOverdrawn && (
        <Text>You’ve taken doses since your count reached 0, so count what you have now.</Text>
      )}
      <TextField
        control={control}
        name="quantity"
        label={isOverdrawn ? 'Amount you have now' : 'Amount added'}
        inputMode="decimal"
        selectTextOnFocus
        trailing={<SupplyUnitLabel unit={unit} />}
        onSubmitEditing={() => void submitForm()}
      />
      <Button label="Save refill" onPress={submitForm} />
    </Sheet>
  );
}
