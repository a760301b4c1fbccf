import PillBottle from 'lucide-react-native/icons/pill-bottle';
import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { formatSupplyQuantity } from '@/domain/reminders/supplyText';
import { useSupplySummaries } from '@/stores/useSupplySummaries';

/** The dose is free text, so an edit of it cannot update a tracked supply's `amountPerDose`. */
export function SupplyDoseNotice({ reminderId }: { reminderId: string }): ReactElement | null {
  const supply = useSupplySummaries().find(({ reminder }) => reminder.id === reminderId);
  if (!supply) return null;
  return (
    <Notice
      icon={PillBottle}
      title={`Your supply counts ${formatSupplyQuantity(supply.amountPerDose, supply.unit)} per dose`}
      body="If that changes too, update it under Supply after you save, so your refill warning comes on time."
    />
  );
}
