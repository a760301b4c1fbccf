import { useNavigation } from '@react-navigation/native';
import PillBottle from 'lucide-react-native/icons/pill-bottle';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { formatDoseName } from '@/components/reminders/formatDoseName';
import { useFormatForecast } from '@/components/reminders/useFormatForecast';
import { SectionHeading } from '@/components/SectionHeading';
import { formatRemainder } from '@/domain/reminders/supplyText';
import { useSupplySummaries } from '@/stores/useSupplySummaries';

/** Renders nothing if no supply is tracked. */
export function SupplyList(): ReactElement | null {
  const navigation = useNavigation();
  const supplies = useSupplySummaries();
  const formatForecast = useFormatForecast();
  if (supplies.length === 0) return null;

  return (
    <>
      <SectionHeading>Supply</SectionHeading>
      <ListGroup>
        {supplies.map((supply) => (
          <ListRow
            key={supply.reminder.id}
            icon={PillBottle}
            tone={supply.isLow ? 'warning' : 'pink'}
            title={formatDoseName(supply.reminder.current.details)}
            description={`${formatRemainder(supply)} · ${formatForecast(supply)}`}
            onPress={() => navigation.navigate('Supply', { reminderId: supply.reminder.id })}
          />
        ))}
      </ListGroup>
    </>
  );
}
