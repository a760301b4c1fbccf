import type { Profile } from '../profile/profile';
import { getNextUpdatedAt } from '../records/record';

const OPTIONAL_FIELDS = ['birthYear', 'sex', 'heightCm'] as const;

/**
 * Returns `preferred` with the optional values that only `other` has, as an edit that wins over
 * both. Returns undefined if there is no such value.
 */
export function fillProfile(preferred: Profile, other: Profile, now: Date): Profile | undefined {
  const fields = OPTIONAL_FIELDS.filter(
    (field) => preferred[field] === null && other[field] !== null,
  );
  if (fields.length === 0) return undefined;
  return {
    ...preferred,
    ...Object.fromEntries(fields.map((field) => [field, other[field]])),
    updatedAt: getNextUpdatedAt(now, [preferred.updatedAt, other.updatedAt].sort()[1]),
  };
}
