import { groupItems } from '../lists/groupItems';
import type { Measurement } from '../measurements/measurement';
import { EPOCH_UPDATED_AT, getNextUpdatedAt } from '../records/record';
import type { ImportedMeasurement } from './healthSample';

/** An import sets `updatedAt` to the epoch and each correction adds 1 ms. A user's edit is later. */
const EARLIEST_USER_EDIT_AT = '1971-01-01T00:00:00.000Z';

/**
 * Returns a corrected copy of each stored measurement whose value the health app has changed.
 * `drafts` must hold every page of a read. A copy wins the merge against the earlier value, and
 * loses against a user's edit or deletion on any device.
 */
export function createCorrections(
  storedMeasurements: Measurement[],
  drafts: ImportedMeasurement[],
): Measurement[] {
  const draftsById = groupItems(drafts, ({ id }) => id);
  return storedMeasurements.flatMap((stored) => {
    const candidates = draftsById.get(stored.id) ?? [];
    const latestDraft = candidates.at(-1);
    if (latestDraft === undefined || stored.updatedAt >= EARLIEST_USER_EDIT_AT) return [];
    // The note names the health app. Two apps that round differently would correct each other forever.
    if (latestDraft.note !== stored.note) return [];
    // Samples of the same second share an id, and their order differs between devices.
    if (candidates.some(({ value1 }) => value1 === stored.value1)) return [];

    const updatedAt = getNextUpdatedAt(new Date(EPOCH_UPDATED_AT), stored.updatedAt);
    return { ...stored, value1: latestDraft.value1, updatedAt };
  });
}
