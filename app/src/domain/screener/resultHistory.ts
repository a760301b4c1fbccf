import type { Calculation } from '../calculators/calculation';
import { compareIsoStrings } from '../records/record';
import type { ScreenerResult } from './screenerResult';

export type SavedResult = Calculation | ScreenerResult;

export function isScreenerResult(result: SavedResult): result is ScreenerResult {
  return 'questionnaireVersion' in result;
}

/** Returns both kinds in one list: the latest date first, and within a date the latest save first. */
export function mergeSavedResults(
  calculations: readonly Calculation[],
  screenerResults: readonly ScreenerResult[],
): SavedResult[] {
  return [...calculations, ...screenerResults]
    .sort(
      (first, second) =>
        compareIsoStrings(first.localDate, second.localDate) ||
        compareIsoStrings(first.createdAt, second.createdAt),
    )
    .reverse();
}
