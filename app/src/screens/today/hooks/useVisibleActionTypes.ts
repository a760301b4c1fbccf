import { ACTION_TYPE_IDS, type ActionTypeId } from '@/domain/habits/actionLog';
import { useProfile } from '@/stores/useProfile';

export function useVisibleActionTypes(): ActionTypeId[] {
  const { hiddenActionTypeIds } = useProfile();
  return ACTION_TYPE_IDS.filter((id) => !hiddenActionTypeIds.includes(id));
}
