import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionHeading } from '@/components/SectionHeading';
import { Text } from '@/components/Text';
import type { Supply } from '@/domain/reminders/supply';
import { listSupplyHistory } from '@/domain/reminders/supplyHistory';
import { formatSupplyQuantity } from '@/domain/reminders/supplyText';
import { useToday } from '@/stores/clock';
import { useServices } from '@/stores/useServices';

const MAX_ROW_COUNT = 6;

export function SupplyHistory({ supply }: { supply: Supply }): ReactElement {
  const { dateFormatter } = useServices();
  const today = useToday();
  const items = listSupplyHistory(supply.entries).slice(0, MAX_ROW_COUNT);

  return (
    <>
      <SectionHeading>Recent changes</SectionHeading>
      <ListGroup>
        {items.map(({ id, kind, localDate, quantity, unit }) => (
          <ListRow
            key={id}
            title={kind === 'refill' ? 'Refill' : 'Count'}
            description={dateFormatter.formatRelativeDay(localDate, today)}
            trailing={
              <Text variant="label">
                {`${kind === 'refill' ? '+' : ''}${formatSupplyQuantity(quantity, unit)}`}
              </Text>
            }
          />
        ))}
      </ListGroup>
    </>
  );
}
