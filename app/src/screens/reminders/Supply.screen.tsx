import type { StaticScreenProps } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import PillBottle from 'lucide-react-native/icons/pill-bottle';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useRunWrite } from '@/components/feedback/useRunWrite';
import { useShowToast } from '@/components/feedback/useShowToast';
import { Footnote } from '@/components/Footnote';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { RefillSheet } from '@/components/reminders/Refill.sheet';
import { findReminder } from '@/domain/reminders/reminderQueries';
import { formatSupplyQuantity } from '@/domain/reminders/supplyText';
import { useReminderRecords } from '@/stores/useReminderRecords';
import { useServices } from '@/stores/useServices';
import { useSupplySummaries } from '@/stores/useSupplySummaries';

import { SupplyCard } from './components/SupplyCard';
import { SupplyHistory } from './components/SupplyHistory';
import { CountSheet } from './Count.sheet';

export function SupplyScreen({ route }: StaticScreenProps<{ reminderId: string }>): ReactElement {
  const { reminderId } = route.params;
  const { supplies } = useServices().reminders;
  const runWrite = useRunWrite();
  const showToast = useShowToast();
  const details = findReminder(useReminderRecords(), reminderId)?.current.details;
  const supply = useSupplySummaries().find(({ reminder }) => reminder.id === reminderId);
  const [openSheet, setOpenSheet] = useState<'count' | 'refill' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function stopTracking(): void {
    runWrite(() => showToast('Supply no longer tracked', supplies.stopTracking(reminderId)));
  }

  // A sync can delete the reminder, or change its type, while this screen is open.
  if (details?.type !== 'medication') {
    return (
      <Screen header={<Header title="Supply" />}>
        <EmptyState
          icon={PillBottle}
          title="This medicine was removed"
          body="Go back to see your reminders."
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={<Header title="Supply" />}
      footer={
        supply && <Button label="Add a refill" icon={Plus} onPress={() => setOpenSheet('refill')} />
      }
    >
      {supply ? (
        <>
          <SupplyCard supply={supply} />
          <ListGroup>
            <ListRow
              icon={ListChecks}
              tone="blue"
              title="Recount your supply"
              description={`${formatSupplyQuantity(supply.amountPerDose, supply.unit)} per dose`}
              onPress={() => setOpenSheet('count')}
            />
          </ListGroup>
          <SupplyHistory supply={supply} />
          <Footnote>
            The count goes down only when you mark a dose as taken. Recount if it doesn’t match what
            you have.
          </Footnote>
          <Button label="Stop tracking supply" variant="dangerText" onPress={stopTracking} />
        </>
      ) : (
        <EmptyState
          icon={PillBottle}
          title="Know when to reorder"
          body={`Enter how much ${details.title} you have. Sorrel counts down as you take it, and warns you a week before it runs out.`}
        >
          <Button label="Count your supply" onPress={() => setOpenSheet('count')} />
        </EmptyState>
      )}
      {openSheet === 'count' && (
        <CountSheet reminderId={reminderId} supply={supply} onClose={closeSheet} />
      )}
      {openSheet === 'refill' && supply && <RefillSheet supply={supply} onClose={closeSheet} />}
    </Screen>
  );
}
