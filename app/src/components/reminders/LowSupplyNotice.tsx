import PillBottle from 'lucide-react-native/icons/pill-bottle';
import { useState, type ReactElement } from 'react';

import { formatReminderName } from '@/domain/reminders/reminder';
import type { SupplySummary } from '@/domain/reminders/supplyForecast';
import { formatRemainder } from '@/domain/reminders/supplyText';
import { useSupplySummaries } from '@/stores/useSupplySummaries';

import { Button } from '../Button';
import { Notice } from '../Notice';
import { RefillSheet } from './Refill.sheet';
import { useFormatForecast } from './useFormatForecast';

function formatTitle({ reminder, remainingQuantity }: SupplySummary): string {
  const { title } = reminder.current.details;
  return remainingQuantity === 0 ? `${title} has run out` : `${title} is running low`;
}

/** One notice for all low supplies, because the medicines of one prescription run out together. */
export function LowSupplyNotice(): ReactElement {
  const supplies = useSupplySummaries();
  const formatForecast = useFormatForecast();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedSupply = supplies.find(({ reminder }) => reminder.id === selectedId);
  const lowSupplies = supplies.filter(({ isLow }) => isLow);
  const [firstSupply] = lowSupplies;
  const isSingle = lowSupplies.length === 1;

  function formatLine(supply: SupplySummary): string {
    const status = `${formatRemainder(supply)}. ${formatForecast(supply)}.`;
    return isSingle ? status : `${supply.reminder.current.details.title}: ${status}`;
  }

  return (
    <>
      {firstSupply && (
        <Notice
          icon={PillBottle}
          title={
            isSingle ? formatTitle(firstSupply) : `${lowSupplies.length} medicines are running low`
          }
          body={lowSupplies.map(formatLine).join('\n')}
        >
          {lowSupplies.map(({ reminder: { id, current } }) => {
            const name = formatReminderName(current.details);
            return (
              <Button
                key={id}
                label={isSingle ? 'Add a refill' : `Refill ${name}`}
                accessibleLabel={isSingle ? `Add a refill: ${name}` : undefined}
                isCompact
                onPress={() => setSelectedId(id)}
              />
            );
          })}
        </Notice>
      )}
      {selectedSupply && (
        <RefillSheet supply={selectedSupply} onClose={() => setSelectedId(null)} />
      )}
    </>
  );
}
