import { checkByteCount, CsvImportError } from '@/domain/csvImport/csvImportError';
import { decodeText, type DecodedText } from '@/domain/csvImport/decodeText';
import { createDeduplicator } from '@/domain/csvImport/deduplication';
import {
  parseMeasurementsCsvInSteps,
  type CsvAmbiguity,
  type CsvCorrections,
  type CsvLayout,
  type RejectedRow,
} from '@/domain/csvImport/parseMeasurementsCsv';
import { getMonth } from '@/domain/dates/localDate';
import { groupItems } from '@/domain/lists/groupItems';
import {
  MEASUREMENT_KINDS,
  type Measurement,
  type MeasurementKind,
} from '@/domain/measurements/measurement';
import type { Tombstone } from '@/domain/records/record';
import type { RecordSet } from '@/domain/records/recordSet';
import type { Clock } from '@/platform/clock';
import type { FilePicker } from '@/platform/filePicker';
import type { Database } from '@/storage/database';
import { STORE_FORMAT_VERSION } from '@/storage/encryptedStore';
import type { ProgressOptions } from '@/storage/recordSetStore';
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
  pickFile(): Promise<DecodedText | null>;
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

function getCollectionName(kind: MeasurementKind): string {
  return `measurements.${kind}`;
}

function createRecordSet(measurements: Measurement[]): RecordSet {
  const collections: RecordSet['collections'] = {};
  for (const [kind, records] of groupItems(measurements, (measurement) => measurement.kind)) {
    const recordsByMonth = groupItems(records, ({ localDate }) => getMonth(localDate));
    collections[getCollectionName(kind)] = Object.fromEntries(recordsByMonth);
  }
  return { formatVersion: STORE_FORMAT_VERSION, collections };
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
      Object.values(collections[getCollectionName(kind)] ?? {}).flat(),
    ) as (Measurement | Tombstone)[];
  }

  return {
    async pickFile() {
      const file = await filePicker.pickFile();
      if (!file) return null;
      try {
        checkByteCount(file.byteCount);
        const bytes = await file.readBytes().catch((cause: unknown) => {
          throw new CsvImportError('unreadable', 'readBytes failed', { cause });
        });
        // A storage provider can report no size.
        checkByteCount(bytes.length);
        return decodeText(bytes);
      } finally {
        file.deleteCopy();
      }
    },

    async createPreview(text, corrections = {}, { onProgress } = {}) {
      const yieldIfDue = createTimeSlicer();
      const steps = parseMeasurementsCsvInSteps(text, corrections, clock.getNow());
      let step = steps.next();
      for (; !step.done; step = steps.next()) {
        onProgress?.(step.value / 2);
        await yieldIfDue();
      }
      if ('ambiguity' in step.value) {
        return { ...step.value, newMeasurements: [], duplicateCount: 0, rejectedRows: [] };
      }

      const { layout, measurements, rejectedRows } = step.value;
      const createRecordIfNew = createDeduplicator(await listStoredEntries());
      const newMeasurements: Measurement[] = [];
      for (const [index, measurement] of measurements.entries()) {
        const record = createRecordIfNew(measurement);
        if (record) newMeasurements.push(record);
        onProgress?.((1 + index / measurements.length) / 2);
        await yieldIfDue();
      }
      const duplicateCount = measurements.length - newMeasurements.length;
      return { layout, newMeasurements, duplicateCount, rejectedRows };
    },

    async saveMeasurements(measurements, { onProgress } = {}) {
      const recordSet = await database.records.parse(createRecordSet(measurements), {
        onProgress: (fraction) => onProgress?.(fraction / 2),
      });

      const alcoholIntakes = measurements.filter(
        ({ kind, value1 }) => kind === 'alcohol' && value1 > 0,
      );
      let replacedAlcoholFreeDayCount = 0;
      for (const date of new Set(alcoholIntakes.map(({ localDate }) => localDate))) {
        if (habits.removeAlcoholFreeLogs(date).length > 0) replacedAlcoholFreeDayCount += 1;
      }

      // Unlike `saveMany`, a merge keeps each `updatedAt` and never overwrites a tombstone.
      const { addedCount } = await database.records.merge(recordSet, {
        onProgress: (fraction) => onProgress?.((1 + fraction) / 2),
      });
      return { addedCount, replacedAlcoholFreeDayCount };
    },
  };
}
