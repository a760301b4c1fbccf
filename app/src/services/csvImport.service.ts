import { checkByteCount, CsvImportError } from '@/domain/csvImport/csvImportError';
import { decodeText, type DecodedText } from '@/domain/csvImport/decodeText';
import { listNewMeasurements } from '@/domain/csvImport/deduplication';
import {
  parseMeasurementsCsvInSteps,
  type CsvAmbiguity,
  type CsvCorrections,
  type CsvLayout,
  type RejectedRow,
} from '@/domain/csvImport/parseMeasurementsCsv';
import { scaleSteps, type Steps } from '@/domain/csvImport/steps';
import { MEASUREMENT_KINDS, type Measurement } from '@/domain/measurements/measurement';
import type { Tombstone } from '@/domain/records/record';
import type { Clock } from '@/platform/clock';
import type { FilePicker } from '@/platform/filePicker';
import type { Database } from '@/storage/database';
import {
  createMeasurementRecordSet,
  getMeasurementCollectionName,
} from '@/storage/measurementRecordSet';
import { splitProgress, type ProgressOptions } from '@/storage/progress';
import { createTimeSlicer } from '@/storage/timeSlicer';

import type { HabitService } from './habit.service';

export interface CsvPreview {
  layout: CsvLayout;
  /** While it is set, the lists are empty. */
  ambiguity?: CsvAmbiguity;
  newMeasurements: Measurement[];
  /** Valid readings that are already stored, or were imported and then deleted. */
  duplicateCount: number;
  rejectedRows: RejectedRow[];
}

export interface CsvImportResult {
  addedCount: number;
  /** Days that were logged as alcohol-free, and for which the file has alcohol. */
  replacedAlcoholFreeDayCount: number;
}

export interface CsvImportService {
  /** Resolves to null on a cancellation, and rejects with a CsvImportError. */
  pickFile(options?: ProgressOptions): Promise<DecodedText | null>;
  /** Writes nothing. Rejects with a CsvImportError if `text` holds no table. */
  createPreview(
    text: string,
    corrections?: CsvCorrections,
    options?: ProgressOptions,
  ): Promise<CsvPreview>;
  /** Writes once per kind and month. After a failure, repeating the call completes the import. */
  saveMeasurements(
    measurements: Measurement[],
    options?: ProgressOptions,
  ): Promise<CsvImportResult>;
}

interface CsvImportDependencies {
  clock: Clock;
  database: Database;
  filePicker: FilePicker;
  habits: HabitService;
}

async function runStepsInTimeSlices<Result>(
  steps: Steps<Result>,
  { onProgress }: ProgressOptions = {},
): Promise<Result> {
  const yieldIfDue = createTimeSlicer();
  let step = steps.next();
  for (; !step.done; step = steps.next()) {
    onProgress?.(step.value);
    await yieldIfDue();
  }
  return step.value;
}

export function createCsvImportService({
  clock,
  database,
  filePicker,
  habits,
}: CsvImportDependencies): CsvImportService {
  async function listStoredEntries(): Promise<(Measurement | Tombstone)[]> {
    const { collections } = (await database.records.readSnapshot()).recordSet;
    return MEASUREMENT_KINDS.flatMap((kind) =>
      Object.values(collections[getMeasurementCollectionName(kind)] ?? {}).flat(),
    ) as (Measurement | Tombstone)[];
  }

  return {
    async pickFile(options) {
      const file = await filePicker.pickFile().catch((cause: unknown) => {
        throw new CsvImportError('pickerFailed', 'pickFile failed', { cause });
      });
      if (!file) return null;
      try {
        checkByteCount(file.byteCount);
        options?.onProgress?.(0);
        const bytes = await file.readBytes().catch((cause: unknown) => {
          throw new CsvImportError('unreadable', 'readBytes failed', { cause });
        });
        // A storage provider can report no size.
        checkByteCount(bytes.length);
        return await runStepsInTimeSlices(decodeText(bytes), options);
      } finally {
        file.deleteCopy();
      }
    },

    async createPreview(text, corrections = {}, options = {}) {
      const parseSteps = parseMeasurementsCsvInSteps(text, corrections, clock.getNow());
      const result = await runStepsInTimeSlices(scaleSteps(parseSteps, 0, 0.7), options);
      if ('ambiguity' in result)
        return { ...result, newMeasurements: [], duplicateCount: 0, rejectedRows: [] };

      const { layout, measurements, rejectedRows } = result;
      const deduplicationSteps = listNewMeasurements(measurements, await listStoredEntries());
      const newMeasurements = await runStepsInTimeSlices(
        scaleSteps(deduplicationSteps, 0.7, 1),
        options,
      );
      const duplicateCount = measurements.length - newMeasurements.length;
      return { layout, newMeasurements, duplicateCount, rejectedRows };
    },

    async saveMeasurements(measurements, options) {
      const [validation, merging] = splitProgress(options);
      const recordSet = await database.records.parse(
        createMeasurementRecordSet(measurements),
        validation,
      );

      const alcoholIntakes = measurements.filter(
        ({ kind, value1 }) => kind === 'alcohol' && value1 > 0,
      );
      const yieldIfDue = createTimeSlicer();
      let replacedAlcoholFreeDayCount = 0;
      for (const date of new Set(alcoholIntakes.map(({ localDate }) => localDate))) {
        if (habits.removeAlcoholFreeLogs(date).length > 0) replacedAlcoholFreeDayCount += 1;
        await yieldIfDue();
      }

      // Unlike `saveMany`, a merge keeps each `updatedAt` and never overwrites a tombstone.
      const { addedCount } = await database.records.merge(recordSet, merging);
      return { addedCount, replacedAlcoholFreeDayCount };
    },
  };
}
