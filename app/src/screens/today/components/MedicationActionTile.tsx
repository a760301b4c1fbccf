import { useState, type ReactElement } from 'react';

import { useRunWrite } from '@/components/feedback/useRunWrite';
import { useDoseActions } from '@/components/reminders/useDoseActions';
import type { LocalDate } from '@/domain/dates/localDate';
import { useToday } from '@/stores/clock';
import { useServices } from '@/stores/useServices';

import { DoseChecklistSheet } from '../DoseChecklist.sheet';
import { useMedicationTile } from '../hooks/useMedicationTile';
import { ActionTile, type ActionTileProps } from './ActionTile';

interface MedicationActionTileProps {
  date: LocalDate;
  /** The tile as an ordinary habit, for a day without doses. */
  habitProps: ActionTileProps;
}

/** On a day with doses, the tile reads and writes the adherence log. */
export function MedicationActionTile({
  date,
  habitProps,
}: MedicationActionTileProps): ReactElement {
  const { reminders } = useServices();
  const isToday = date === useToday();
  const { doses, takenCount, scheduledCount } = useMedicationTile(date);
  const { showOutcome } = useDoseActions();
  const runWrite = useRunWrite();
  const [isChecklistOpen, setIsChecklistOpen] = useState(false);
  const hasDoses = scheduledCount > 0;

  function pressTile(): void {
    runWrite(() => {
      const result = reminders.doses.pressMedicationTile(isToday ? undefined : date);
      if (result.kind === 'recorded') showOutcome(result, 'taken');
      else if (result.kind === 'checklist') setIsChecklistOpen(true);
      else habitProps.onPress();
    });
  }

  return (
    <>
      <ActionTile
        {...habitProps}
        caption={hasDoses ? `${takenCount} of ${scheduledCount} taken` : habitProps.caption}
        isLogged={hasDoses ? takenCount > 0 : habitProps.isLogged}
        onPress={pressTile}
      />
      {isChecklistOpen && (
        <DoseChecklistSheet doses={doses} onClose={() => setIsChecklistOpen(false)} />
      )}
    </>
  );
}
