import { SNOOZE_MINUTES, type Dose, type DoseOutcome } from '@/domain/reminders/dose';
import type { DoseChange } from '@/services/reminders/dose.service';
import { useServices } from '@/stores/useServices';

import { useRunWrite } from '../feedback/useRunWrite';
import { useShowToast } from '../feedback/useShowToast';
import { getStatusAppearance } from './DoseStatusChip';

interface DoseActions {
  recordDose(dose: Dose, outcome: DoseOutcome): void;
  correctDose(dose: Dose, outcome: DoseOutcome | null): void;
  snoozeDose(dose: Dose): void;
  /** Announces a change that the caller wrote. Does nothing for a null `change`. */
  showOutcome(change: DoseChange | null, outcome: DoseOutcome | null): void;
}

/** Each action names the dose in a toast with Undo, or reports a failed write. */
export function useDoseActions(): DoseActions {
  const { dateFormatter, haptics, reminders } = useServices();
  const runWrite = useRunWrite();
  const showToast = useShowToast();

  function showChange({ dose, undo }: DoseChange, description: string): void {
    const { title } = dose.version.details;
    showToast(`${title} (${dateFormatter.formatTime(dose.time)}) ${description}`, { undo });
  }

  function showOutcome(change: DoseChange | null, outcome: DoseOutcome | null): void {
    if (!change) return;
    if (outcome === 'taken') haptics.playSuccess();
    const { label } = getStatusAppearance(change.dose, outcome ?? change.dose.status);
    showChange(
      change,
      `${outcome === null ? 'no longer marked' : 'marked'} ${label.toLowerCase()}`,
    );
  }

  return {
    showOutcome,
    recordDose: (dose, outcome) =>
      runWrite(() => showOutcome(reminders.doses.recordDose(dose, outcome), outcome)),
    correctDose: (dose, outcome) =>
      runWrite(() => showOutcome(reminders.doses.correctDose(dose, outcome), outcome)),
    snoozeDose: (dose) =>
      runWrite(() => {
        const change = reminders.doses.snoozeDose(dose);
        if (change) showChange(change, `snoozed for ${SNOOZE_MINUTES} minutes`);
      }),
  };
}
