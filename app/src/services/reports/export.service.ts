import { toLocalDate, type LocalMonth } from '@/domain/dates/localDate';
import {
  BLOOD_TEST_COLUMNS,
  createBloodTestRows,
  createMeasurementRow,
  formatCsv,
  formatCsvFile,
  formatCsvRow,
  MEASUREMENT_COLUMNS,
} from '@/domain/export/csvExport';
import { formatExportFile } from '@/domain/export/exportFile';
import { compareByTakenAt, type Measurement } from '@/domain/measurements/measurement';
import { EMPTY_PROFILE, PROFILE_ID } from '@/domain/profile/profile';
import { compareIsoStrings } from '@/domain/records/record';
import { splitProgress, type ProgressOptions } from '@/storage/progress';
import { createStoreTimeSlicer } from '@/storage/timeSlicer';

import type { ReportDependencies } from './reportDependencies';

/** Each call opens the share sheet on an unencrypted file. */
export interface ExportService {
  shareJson(options?: ProgressOptions): Promise<void>;
  shareMeasurementsCsv(options?: ProgressOptions): Promise<void>;
  shareBloodTestsCsv(): Promise<void>;
}

export function createExportService({
  clock,
  connection,
  database,
  fileSharing,
}: ReportDependencies): ExportService {
  function shareCsv(subject: string, content: string): Promise<void> {
    return fileSharing.shareFile({
      name: `sorrel-${subject}-${toLocalDate(clock.getNow())}.csv`,
      mimeType: 'text/csv',
      content,
    });
  }

  /** Returns the measurements as they are at one instant, oldest month first. */
  async function readMeasurementsByMonth(
    { onProgress }: ProgressOptions,
    yieldToUi: () => Promise<void>,
  ): Promise<Measurement[][]> {
    const collections = Object.values(database.measurements);
    const listMonths = (): LocalMonth[] =>
      [...new Set(collections.flatMap((collection) => collection.listMonths()))].sort();
    const listMonth = (month: LocalMonth): Measurement[] =>
      collections.flatMap((collection) => collection.listMonth(month));

    const months = listMonths();
    for (const [index, month] of months.entries()) {
      listMonth(month);
      onProgress?.((index + 1) / months.length);
      await yieldToUi();
    }
    // From the cache and without yielding, so that a record that changes month appears exactly once.
    return listMonths().map(listMonth);
  }

  return {
    async shareJson(options) {
      const { recordSet } = await database.records.readSnapshot(options);
      const now = clock.getNow();
      const yieldToUi = createStoreTimeSlicer(connection);
      const chunks: string[] = [];
      for (const chunk of formatExportFile(recordSet, database.visitDetails.getSnapshot(), now)) {
        chunks.push(chunk);
        await yieldToUi();
      }
      await fileSharing.shareFile({
        name: `sorrel-export-${toLocalDate(now)}.json`,
        mimeType: 'application/json',
        content: chunks.join(''),
      });
    },

    async shareMeasurementsCsv(options) {
      const [loading, formatting] = splitProgress(options);
      const yieldToUi = createStoreTimeSlicer(connection);
      const months = await readMeasurementsByMonth(loading, yieldToUi);
      const { units } = database.profiles.findById(PROFILE_ID) ?? EMPTY_PROFILE;
      const rowTexts: string[] = [];
      for (const [index, measurements] of months.entries()) {
        measurements.sort(
          (first, second) =>
            compareIsoStrings(first.localDate, second.localDate) || compareByTakenAt(first, second),
        );
        for (const measurement of measurements) {
          rowTexts.push(formatCsvRow(createMeasurementRow(measurement, units)));
        }
        formatting.onProgress?.((index + 1) / months.length);
        await yieldToUi();
      }
      await shareCsv('measurements', formatCsvFile(MEASUREMENT_COLUMNS, rowTexts));
    },

    async shareBloodTestsCsv() {
      const rows = database.bloodTests.listAll().flatMap(createBloodTestRows);
      await shareCsv('blood-tests', formatCsv(BLOOD_TEST_COLUMNS, rows));
    },
  };
}
