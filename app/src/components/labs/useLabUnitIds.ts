import { getDefaultLabUnitIds } from '@/domain/labs/labFields';
import { usePreferences, useProfile } from '@/stores/useProfile';

/** Returns the unit last used for each lab field, or else the one that suits the user's glucose unit. */
export function useLabUnitIds(): Record<string, string> {
  const { units } = useProfile();
  const { labUnitIds } = usePreferences();
  return { ...getDefaultLabUnitIds(units.glucose), ...labUnitIds };
}
