import { toLocalDate } from '@/domain/dates/localDate';
import { MEASUREMENT_KINDS } from '@/domain/measurements/measurement';
import { compareIsoStrings } from '@/domain/records/record';
import type { Services } from '@/services/createServices';

import { createRandom } from './random';
import { createHabitLogs } from './sampleHabits';
import { createMeasurements } from './sampleMeasurements';
import { createProfile } from './samplePerson';
import { createReminders } from './sampleReminders';
import { createBloodTests, createCalculations, createScreenerResults } from './sampleResults';
import { createSupplyCounts } from './sampleSupplies';
import { createTimeline } from './timeline';

const SEED = 20_140_917;

/**
 * Writes `yearCount` years of one person's records, about 7,000 a year, up to the clock's time.
 * The store must be open and hold no records. The same time yields the same values.
 */
export function loadSampleData(
  { clock, database, profile }: Pick<Services, 'clock' | 'database' | 'profile'>,
  { yearCount }: { yearCount: number },
): void {
  const now = clock.getNow();
  const timeline = createTimeline(yearCount, now, createRandom(SEED));

  const bloodTests = createBloodTests(timeline);
  database.bloodTests.saveMany(bloodTests);
  database.calculations.saveMany(createCalculations(timeline, bloodTests));
  database.screenerResults.saveMany(createScreenerResults(timeline));
  for (const kind of MEASUREMENT_KINDS) {
    database.measurements[kind].saveMany(createMeasurements(timeline, kind));
  }

  const { versions, events, medicationLogs } = createReminders(timeline);
  database.adherenceEvents.saveMany(events);
  versions.forEach((version) => database.reminderVersions.save(version));
  createSupplyCounts(now).forEach((count) => database.supplyEntries.save(count));

  // A day's logs are listed in insertion order.
  database.actionLogs.saveMany(
    [...createHabitLogs(timeline), ...medicationLogs].sort((first, second) =>
      compareIsoStrings(first.loggedAt, second.loggedAt),
    ),
  );

  profile.acceptDisclaimer();
  profile.updatePreferences({ hasSeenWithdrawalWarning: true });
  profile.updateProfile(createProfile(toLocalDate(now)));
}
