import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useSinglePress } from '@/components/feedback/useSinglePress';
import { ListGroup } from '@/components/ListGroup';
import type { LocalDate } from '@/domain/dates/localDate';
import {
  isDoseDue,
  isMedicationDose,
  listSimultaneousDoses,
  type Dose,
} from '@/domain/reminders/dose';
import { useSupplySummaries } from '@/stores/useSupplySummaries';

import { CorrectDoseSheet } from '../CorrectDose.sheet';
import { DoseRow } from './DoseRow';
import { DueDoseButtons } from './DueDoseButtons';
import { TakenDosesToggle } from './TakenDosesToggle';

const MIN_COLLAPSED_DOSE_COUNT = 4;

interface DoseListProps {
  doses: Dose[];
  date: LocalDate;
  /** Collapses many taken doses into one row, which keeps the open doses in the viewport. */
  isCollapsible?: boolean;
}

/** The doses of `date`. A press on one opens the sheet that corrects it. */
export function DoseList({ doses, date, isCollapsible = false }: DoseListProps): ReactElement {
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  // Shared by all rows, because the next row moves up when a recorded dose loses its buttons.
  const guardPress = useSinglePress();
  const supplies = useSupplySummaries();
  const selectedDose = doses.find(({ key }) => key === selectedKey);
  const takenDoses = doses.filter((dose) => dose.status === 'taken' && isMedicationDose(dose));
  const hasToggle = isCollapsible && takenDoses.length >= MIN_COLLAPSED_DOSE_COUNT;
  const hiddenDoses = hasToggle && !isExpanded ? takenDoses : [];

  function renderDose(dose: Dose): ReactElement {
    const simultaneousDoses = listSimultaneousDoses(doses, dose);
    return (
      <View key={dose.key}>
        <DoseRow
          dose={dose}
          supply={supplies.find(({ reminder }) => reminder.id === dose.reminderId)}
          listDate={date}
          onPress={() => guardPress(() => setSelectedKey(dose.key))}
        />
        {isDoseDue(dose) && dose === simultaneousDoses.at(-1) && (
          <DueDoseButtons
            dose={dose}
            simultaneousDoses={simultaneousDoses}
            guardPress={guardPress}
          />
        )}
      </View>
    );
  }

  return (
    <>
      <ListGroup>
        {hasToggle && (
          <TakenDosesToggle
            doseCount={takenDoses.length}
            isExpanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
        {doses.filter((dose) => !hiddenDoses.includes(dose)).map(renderDose)}
      </ListGroup>
      {selectedDose && (
        <CorrectDoseSheet
          dose={selectedDose}
          simultaneousDoses={listSimultaneousDoses(doses, selectedDose)}
          onClose={() => setSelectedKey(null)}
        />
      )}
    </>
  );
}
