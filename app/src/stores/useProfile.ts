import type { Preferences } from '@/domain/profile/preferences';
import { EMPTY_PROFILE, PROFILE_ID, type ProfileFields } from '@/domain/profile/profile';

import { useServices } from './useServices';
import { useSnapshot } from './useSnapshot';

export function useProfile(): ProfileFields {
  return useSnapshot(useServices().database.profiles).findById(PROFILE_ID) ?? EMPTY_PROFILE;
}

export function usePreferences(): Preferences {
  return useSnapshot(useServices().database.preferences);
}

export function useIsOnboarded(): boolean {
  const profiles = useSnapshot(useServices().database.profiles);
  const { disclaimerAcceptedAt } = usePreferences();
  return disclaimerAcceptedAt !== null && profiles.findById(PROFILE_ID) !== undefined;
}
