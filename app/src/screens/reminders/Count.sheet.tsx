import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/layout/Sheet';
import { useSaveSupplyChange } from '@/components/reminders/useSaveSupplyChange';
import type { Supply } from '@/domain/reminders/supply';
import { formatSupplyQuantity } from '@/domain/reminders/supplyText';
import { useServices } from '@/stores/useServices';

import { CountFields } from './components/CountFields';
import { useCountForm } from './hooks/useCountForm';

interface CountSheetProps {
  reminderId: string;
  /** Undefined for the first count. */
  supply: Supply | undefined;
  onClose(): void;
}

export function CountSheet({ reminderId, supply, onClose }: CountSheetProps): ReactElement {
  const { supplies } = useServices().reminders;
  const saveChange = useSaveSupplyChange(onClose);
  const form = useCountForm(supply);

  const submitForm = form.handleSubmit((count) =>
    saveChange(`Saved. You have ${formatSupplyQuantity(count.quantity, count.unit)}.`, () =>
      supplies.recordCount(reminderId, count),
    ),
  );

  return (
    <Sheet title="Count your supply" hasUnsavedInput={form.formState.isDirty} onClose={onClose}>
      <CountFields form={form} />
      <Button label="Save count" onPress={submitForm} />
    </Sheet>
  );
}
