import { toLocalDate } from '@/domain/dates/localDate';
import {
  BLOOD_TEST_COLUMNS,
  createBloodTestRows,
  createMeasurementRow,
  formatCsv,
  MEASUREMENT_COLUMNS,
  type CsvRow,
} from '@/domain/export/csvExport';
import { formatExportFile } from '@/domain/export/exportFile';
import { compareByTakenAt } from '@/domain/measurements/measurement';
import { EMPTY_PROFILE, PROFILE_ID } from '@/domain/profile/profile';
import { compareIsoStrings } from '@/domain/records/record';
import type { ProgressOptions } from '@/storage/recordSetStore';
import { createTimeSlicer } from '@/storage/timeSlicer';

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
  function shareCsv(subject: string, columns: string[], rows: CsvRow[]): Promise<void> {
    return fileSharing.shareFile({
      name: `sorrel-${subject}-${toLocalDate(clock.getNow())}.csv`,
      mimeType: 'text/csv',
      content: formatCsv(columns, rows),
    });
  }

  return {
    async shareJson(options) {
      const { recordSet } = await database.records.readSnapshot(options);
      const now = clock.getNow();
      await fileSharing.shareFile({
        name: `sorrel-export-${toLocalDate(now)}.json`,
        mimeType: 'application/json',
        content: formatExportFile(recordSet, database.visitDetails.getSnapshot(), now),
      });
    },

    async shareMeasurementsCsv({ onProgress } = {}) {
      const { units } = database.profiles.findById(PROFILE_ID) ?? EMPTY_PROFILE;
      const collections = Object.values(database.measurements);
      const months = [...new Set(collections.flatMap(({ listMonths }) => listMonths()))].sort();
      const store = connection.getStore();
      const yieldIfDue = createTimeSlicer();
      const rows: CsvRow[] = [];
      for (const [index, month] of months.entries()) {
        const measurements = collections
          .flatMap(({ listMonth }) => listMonth(month))
          .sort(
            (first, second) =>
              compareIsoStrings(first.localDate, second.localDate) ||
              compareByTakenAt(first, second),
          );
        rows.push(...measurements.map((measurement) => createMeasurementRow(measurement, units)));
        onProgress?.((index + 1) / months.length);
        await yieldIfDue();
        if (connection.getStore() !== store)
          throw new Error('The store was erased during the export');
      }
      await shareCsv('measurements', MEASUREMENT_COLUMNS, rows);
    },

    async shareBloodTestsCsv() {
      const rows = database.bloodTests.listAll().flatMap(createBloodTestRows);
      await shareCsv('blood-tests', BLOOD_TEST_COLUMNS, rows);
    },
  };
}
