import type { HealthKind } from './healthSample';
import type { ImportSettings } from './importSettings';

export interface SampleCounts {
  /** Every sample that the health app returned, including known and rejected ones. */
  readCount: number;
  addedCount: number;
  rejectedCount: number;
}

export const ZERO_COUNTS: SampleCounts = { readCount: 0, addedCount: 0, rejectedCount: 0 };

/** The current or last import of this process. */
export interface ImportRun {
  status: 'idle' | 'running' | 'completed' | 'failed';
  countsByKind: Partial<Record<HealthKind, SampleCounts>>;
  deniedKinds: HealthKind[];
}

export const IDLE_RUN: ImportRun = { status: 'idle', countsByKind: {}, deniedKinds: [] };

export function sumSampleCounts(counts: SampleCounts[]): SampleCounts {
  return counts.reduce(
    (sum, { readCount, addedCount, rejectedCount }) => ({
      readCount: sum.readCount + readCount,
      addedCount: sum.addedCount + addedCount,
      rejectedCount: sum.rejectedCount + rejectedCount,
    }),
    ZERO_COUNTS,
  );
}

export type ImportOutcome =
  | 'running'
  | 'nothingSelected'
  | 'failed'
  /** Every selected kind is denied. */
  | 'denied'
  | 'disabled'
  /** No selected kind has ever returned a sample. On iOS a denial looks the same. */
  | 'empty'
  | 'upToDate';

export interface RunSummary extends SampleCounts {
  outcome: ImportOutcome;
  hasDeniedKind: boolean;
}

function getOutcome(
  run: ImportRun,
  { isEnabled, kinds, checkpoints }: ImportSettings,
): ImportOutcome {
  if (run.status === 'running') return 'running';
  if (kinds.length === 0) return 'nothingSelected';
  if (run.status === 'failed') return 'failed';
  if (kinds.every((kind) => run.deniedKinds.includes(kind))) return 'denied';
  if (!isEnabled) return 'disabled';
  return kinds.some((kind) => checkpoints[kind] !== undefined) ? 'upToDate' : 'empty';
}

export function summarizeRun(run: ImportRun, settings: ImportSettings): RunSummary {
  return {
    ...sumSampleCounts(Object.values(run.countsByKind)),
    outcome: getOutcome(run, settings),
    hasDeniedKind: settings.kinds.some((kind) => run.deniedKinds.includes(kind)),
  };
}
