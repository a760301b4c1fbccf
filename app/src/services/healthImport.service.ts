import { createStore } from 'zustand/vanilla';

import { getMonth } from '@/domain/dates/localDate';
import { createCorrections } from '@/domain/healthImport/corrections';
import {
  convertSample,
  HEALTH_KINDS,
  type HealthKind,
  type ImportedMeasurement,
} from '@/domain/healthImport/healthSample';
import {
  IDLE_RUN,
  sumSampleCounts,
  ZERO_COUNTS,
  type ImportRun,
} from '@/domain/healthImport/importRun';
import {
  getReadStartTime,
  type ImportScope,
  type ImportSettings,
} from '@/domain/healthImport/importSettings';
import type { Adapters } from '@/platform/adapters';
import type { HealthApp } from '@/platform/healthApp';
import type { Database } from '@/storage/database';
import { createMeasurementRecordSet } from '@/storage/measurementRecordSet';
import type { Observable } from '@/storage/observable';
import { createTimeSlicer } from '@/storage/timeSlicer';

export interface HealthImportService {
  healthApp: Pick<HealthApp, 'name' | 'consumePrivacyRequest' | 'getAvailability' | 'open'>;
  run: Observable<ImportRun>;
  /** Asks for permission, enables importing and reads the whole history. Failures go to `run`. */
  importAll(): Promise<void>;
  /** Selecting a kind while importing is enabled asks for its permission and imports it. */
  setKindSelected(kind: HealthKind, isSelected: boolean): void;
  /** Stops a running import after its current page. Imported measurements stay. */
  disable(): void;
  /** While enabled, imports recent samples now and on each foreground. Returns the stop function. */
  start(): () => void;
}

interface HealthImportDependencies extends Pick<Adapters, 'appLifecycle' | 'clock' | 'healthApp'> {
  database: Database;
}

export function createHealthImportService({
  appLifecycle,
  clock,
  database,
  healthApp,
}: HealthImportDependencies): HealthImportService {
  const runStore = createStore<ImportRun>(() => IDLE_RUN);
  const getSettings = database.healthImportSettings.getSnapshot;

  function updateSettings(changes: Partial<ImportSettings>): void {
    database.healthImportSettings.setValue({ ...getSettings(), ...changes });
  }

  async function saveCorrections(kind: HealthKind, drafts: ImportedMeasurement[]): Promise<void> {
    const months = new Set(drafts.map(({ localDate }) => getMonth(localDate)));
    const storedMeasurements = [...months].flatMap(database.measurements[kind].listMonth);
    const corrections = createCorrections(storedMeasurements, drafts);
    if (corrections.length > 0) {
      await database.records.merge(createMeasurementRecordSet(corrections));
    }
  }

  /** `insertMissing` looks for a new id in every month, and would read them all in one blocking step. */
  async function loadMonths(kind: HealthKind): Promise<void> {
    const yieldIfDue = createTimeSlicer();
    for (const month of database.measurements[kind].listMonths()) {
      database.measurements[kind].listMonth(month);
      await yieldIfDue();
    }
  }

  async function importKind(kind: HealthKind, scope: ImportScope): Promise<void> {
    const now = clock.getNow();
    const checkpoint = now.toISOString();
    const startTime = getReadStartTime(getSettings(), { kind, scope, now });
    const allDrafts: ImportedMeasurement[] = [];
    let counts = ZERO_COUNTS;
    let pageToken: string | undefined;

    do {
      const { samples, nextPageToken } = await healthApp.readSamplePage({
        kind,
        startTime,
        pageToken,
      });
      if (pageToken === undefined && samples.length > 0) await loadMonths(kind);
      // Deleting all data also resets `isEnabled`, so no page is written to the erased store.
      if (!getSettings().isEnabled) return;

      const options = { healthAppName: healthApp.name, now: clock.getNow() };
      const drafts = samples.flatMap((sample) => convertSample(sample, options) ?? []);
      allDrafts.push(...drafts);
      const pageCounts = {
        readCount: samples.length,
        addedCount: database.measurements[kind].insertMissing(drafts),
        rejectedCount: samples.length - drafts.length,
      };
      counts = sumSampleCounts([counts, pageCounts]);
      runStore.setState({ countsByKind: { ...runStore.getState().countsByKind, [kind]: counts } });
      pageToken = nextPageToken;
    } while (pageToken !== undefined);

    await saveCorrections(kind, allDrafts);

    // An empty read may be a concealed denial, whose history must be read once it is lifted.
    if (counts.readCount > 0) {
      updateSettings({ checkpoints: { ...getSettings().checkpoints, [kind]: checkpoint } });
    }
  }

  async function importSelectedKinds(scope: ImportScope): Promise<void> {
    const { kinds } = getSettings();
    if (scope === 'full') await healthApp.requestReadPermission(kinds);
    const permittedKinds = await healthApp.listPermittedKinds();
    const readableKinds = kinds.filter((kind) => permittedKinds.includes(kind));
    runStore.setState({ deniedKinds: kinds.filter((kind) => !permittedKinds.includes(kind)) });
    if (readableKinds.length === 0) return;

    if (scope === 'full') updateSettings({ isEnabled: true });
    // A kind that fails on every read must not block the kinds after it.
    const errors: unknown[] = [];
    for (const kind of readableKinds) {
      if (!getSettings().isEnabled) break;
      await importKind(kind, scope).catch((error: unknown) => errors.push(error));
    }
    if (errors.length > 0) throw errors[0];
    if (getSettings().isEnabled) updateSettings({ lastImportAt: clock.getNow().toISOString() });
  }

  async function runImport(scope: ImportScope): Promise<void> {
    if (runStore.getState().status === 'running') return;
    runStore.setState({ ...IDLE_RUN, status: 'running' });
    try {
      await importSelectedKinds(scope);
      runStore.setState({ status: 'completed' });
    } catch (error) {
      console.warn('The health import failed', error);
      runStore.setState({ status: 'failed' });
    }
  }

  async function importRecentIfEnabled(): Promise<void> {
    try {
      if (!getSettings().isEnabled || (await healthApp.getAvailability()) !== 'available') return;
      await runImport('recent');
    } catch (error) {
      console.warn('Starting the health import failed', error);
    }
  }

  return {
    healthApp,
    run: { getSnapshot: runStore.getState, subscribe: runStore.subscribe },
    importAll: () => runImport('full'),

    setKindSelected(kind, isSelected) {
      const { isEnabled, kinds } = getSettings();
      updateSettings({
        kinds: HEALTH_KINDS.filter((other) =>
          other === kind ? isSelected : kinds.includes(other),
        ),
      });
      if (isEnabled && isSelected) void runImport('full');
    },

    disable() {
      updateSettings({ isEnabled: false });
      if (runStore.getState().status !== 'running') runStore.setState(IDLE_RUN);
    },

    start() {
      void importRecentIfEnabled();
      return appLifecycle.addForegroundListener(() => void importRecentIfEnabled());
    },
  };
}
