import { useState, type ReactElement } from 'react';

import { useSinglePress } from '@/components/feedback/useSinglePress';
import { ListGroup } from '@/components/ListGroup';
import type { LocalDate } from '@/domain/dates/localDate';
import type { Dose } from '@/domain/reminders/dose';
import { useSupplySummaries } from '@/stores/useSupplySummaries';

import { CorrectDoseSheet } from '../CorrectDose.sheet';
import { DoseRow } from './DoseRow';

/** The doses of `date`. A press on one opens the sheet that corrects it. */
export function DoseList({ doses, date }: { doses: Dose[]; date: LocalDate }): ReactElement {
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const selectedDose = doses.find(({ key }) => key === selectedKey);
  const guardPress = useSinglePress();
  const supplies = useSupplySummaries();

  return (
    <>
      <ListGroup>
        {doses.map((dose) => (
          <DoseRow
            key={dose.key}
            dose={dose}
            supply={supplies.find(({ reminder }) => reminder.id === dose.reminderId)}
            listDate={date}
            guardPress={guardPress}
            onPress={() => setSelectedKey(dose.key)}
          />
        ))}
      </ListGroup>
      {selectedDose && (
        <CorrectDoseSheet dose={selectedDose} onClose={() => setSelectedKey(null)} />
      )}
    </>
  );
}
