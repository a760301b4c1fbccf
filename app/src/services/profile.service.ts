import type { Preferences } from '@/domain/profile/preferences';
import { EMPTY_PROFILE, PROFILE_ID, type ProfileFields } from '@/domain/profile/profile';
import type { Clock } from '@/platform/clock';
import type { Database } from '@/storage/database';

export interface ProfileService {
  /** Creates the profile if it is absent, which completes onboarding. */
  updateProfile(changes: Partial<ProfileFields>): void;
  updatePreferences(changes: Partial<Preferences>): void;
  acceptDisclaimer(): void;
  /** Stores the unit of each lab field, by field id, as that field's default. */
  saveLabUnits(unitIds: Record<string, string>): void;
}

export function createProfileService({
  clock,
  database,
}: {
  clock: Clock;
  database: Database;
}): ProfileService {
  function updatePreferences(changes: Partial<Preferences>): void {
    database.preferences.setValue({ ...database.preferences.getSnapshot(), ...changes });
  }

  return {
    updatePreferences,

    updateProfile(changes) {
      const profile = database.profiles.findById(PROFILE_ID) ?? EMPTY_PROFILE;
      database.profiles.save({ ...profile, ...changes, id: PROFILE_ID });
    },

    acceptDisclaimer() {
      updatePreferences({ disclaimerAcceptedAt: clock.getNow().toISOString() });
    },

    saveLabUnits(unitIds) {
      const { labUnitIds } = database.preferences.getSnapshot();
      updatePreferences({ labUnitIds: { ...labUnitIds, ...unitIds } });
    },
  };
}
