import { useMemo } from 'react';

import type { CalculatorKind, Score } from '@/domain/calculators/calculation';
import { listScores } from '@/domain/calculators/scoreHistory';

import { useServices } from './useServices';
import { useSnapshot } from './useSnapshot';

/** Returns every score of `kind`, from saved calculations and blood tests, oldest first. */
export function useScores(kind: CalculatorKind): Score[] {
  const { database } = useServices();
  const calculations = useSnapshot(database.calculations);
  const bloodTests = useSnapshot(database.bloodTests);
  return useMemo(
    () => listScores(kind, calculations.listAll(), bloodTests.listAll()),
    [bloodTests, calculations, kind],
  );
}
