import {
  isMedicationDose,
  SNOOZE_MINUTES,
  type Dose,
  type DoseOutcome,
} from '@/domain/reminders/dose';
import type { DoseChange } from '@/services/reminders/dose.service';
import { useServices } from '@/stores/useServices';

import { useRunWrite } from '../feedback/useRunWrite';
import { useShowToast } from '../feedback/useShowToast';
import { getStatusAppearance } from './DoseStatusChip';

interface DoseActions {
  /** `doses` share one time. Undo reverts all of them. */
  recordDoses(doses: Dose[], outcome: DoseOutcome): void;
  correctDose(dose: Dose, outcome: DoseOutcome | null): void;
  snoozeDoses(doses: Dose[]): void;
  /** Announces a change that the caller wrote. Does nothing for a null `change`. */
  showOutcome(change: DoseChange | null, outcome: DoseOutcome | null): void;
}

function describeOutcome(dose: Dose, outcome: DoseOutcome | null): string {
  const label = getStatusAppearance(dose, outcome ?? dose.status).label.toLowerCase();
  return outcome === null ? `no longer marked ${label}` : `marked ${label}`;
}

/** Each action names the doses in a toast with Undo, or reports a failed write. */
export function useDoseActions(): DoseActions {
  const { dateFormatter, haptics, reminders } = useServices();
  const runWrite = useRunWrite();
  const showToast = useShowToast();

  /** A null result is a dose that was not changed. */
  function showChanges(results: (DoseChange | null)[], describe: (dose: Dose) => string): void {
    const changes = results.filter((change) => change !== null);
    const dose = changes[0]?.dose;
    if (!dose) return;
    const subject =
      changes.length === 1
        ? dose.version.details.title
        : `${changes.length} ${isMedicationDose(dose) ? 'doses' : 'reminders'}`;
    showToast(`${subject} (${dateFormatter.formatTime(dose.time)}) ${describe(dose)}`, {
      undo: () => changes.forEach(({ undo }) => undo()),
    });
  }

  function showOutcomes(results: (DoseChange | null)[], outcome: DoseOutcome | null): void {
    if (outcome === 'taken' && results.some(Boolean)) haptics.playSuccess();
    showChanges(results, (dose) => describeOutcome(dose, outcome));
  }

  function recordDoses(doses: Dose[], outcome: DoseOutcome): void {
    runWrite(() => {
      const results = doses.map((dose) => reminders.doses.recordDose(dose, outcome));
      showOutcomes(results, outcome);
    });
  }

  return {
    recordDoses,
    showOutcome: (change, outcome) => showOutcomes([change], outcome),
    correctDose: (dose, outcome) =>
      runWrite(() => showOutcomes([reminders.doses.correctDose(dose, outcome)], outcome)),
    snoozeDoses: (doses) =>
      runWrite(() => {
        const results = doses.map((dose) => reminders.doses.snoozeDose(dose));
        showChanges(results, () => `snoozed for ${SNOOZE_MINUTES} minutes`);
      }),
  };
}
