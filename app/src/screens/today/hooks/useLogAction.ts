import { useRunWrite } from '@/components/feedback/useRunWrite';
import { useShowToast } from '@/components/feedback/useShowToast';
import type { LocalDate } from '@/domain/dates/localDate';
import type { ActionTypeId } from '@/domain/habits/actionLog';
import { useServices } from '@/stores/useServices';
import { ACTION_APPEARANCES } from '@/theme/actionAppearance';

const REFUSAL_MESSAGES = {
  alreadyLogged: 'This day already counts as alcohol-free',
  alcoholRecorded: 'You logged alcohol on this day',
};

/** Returns a function that logs an action, today by default, and offers to undo it. */
export function useLogAction(): (actionTypeId: ActionTypeId, localDate?: LocalDate) => void {
  const { database, habits, haptics } = useServices();
  const runWrite = useRunWrite();
  const showToast = useShowToast();

  return (actionTypeId, localDate) =>
    runWrite(() => {
      const result = habits.logAction(actionTypeId, localDate);
      if (result.status !== 'logged') {
        showToast(REFUSAL_MESSAGES[result.status]);
        return;
      }
      haptics.playSuccess();
      showToast(`${ACTION_APPEARANCES[actionTypeId].label} logged`, {
        undo: () => database.actionLogs.remove(result.log),
      });
    });
}
