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

function formatTitle(lowSupplies: SupplySummary[]): string {
  const hasRunOut = lowSupplies.every(({ remainingQuantity }) => remainingQuantity === 0);
  if (lowSupplies.length > 1) {
    return `${lowSupplies.length} medicines ${hasRunOut ? 'have run out' : 'are running low'}`;
  }
  const title = lowSupplies[0]?.reminder.current.details.title;
  return `${title} ${hasRunOut ? 'has run out' : 'is running low'}`;
}

/** One notice for all low supplies, because the medicines of one prescription run out together. */
export function LowSupplyNotice(): ReactElement {
  const supplies = useSupplySummaries();
  const formatForecast = useFormatForecast();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedSupply = supplies.find(({ reminder }) => reminder.id === selectedId);
  const lowSupplies = supplies.filter(({ isLow }) => isLow);
  const titles = lowSupplies.map(({ reminder }) => reminder.current.details.title);
  const isSingle = lowSupplies.length === 1;

  function formatLine(supply: SupplySummary): string {
    const status = `${formatRemainder(supply)}. ${formatForecast(supply)}.`;
    return isSingle ? status : `${supply.reminder.current.details.title}: ${status}`;
  }

  return (
    <>
      {lowSupplies.length > 0 && (
        <Notice
          icon={PillBottle}
          title={formatTitle(lowSupplies)}
          body={lowSupplies.map(formatLine)}
        >
          {lowSupplies.map(({ reminder: { id, current } }) => {
            const name = formatReminderName(current.details);
            const { title } = current.details;
            // "Refill Lactulose 20 ml" reads as a quantity, so the dose is shown only for equal titles.
            const isTitleUnique = titles.indexOf(title) === titles.lastIndexOf(title);
            return (
              <Button
                key={id}
                label={isSingle ? 'Add a refill' : `Refill ${isTitleUnique ? title : name}`}
                accessibleLabel={isSingle ? `Add a refill: ${name}` : `Refill ${name}`}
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
