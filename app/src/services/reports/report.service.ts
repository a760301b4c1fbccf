import { toLocalDate } from '@/domain/dates/localDate';
import { EMPTY_PROFILE, PROFILE_ID } from '@/domain/profile/profile';
import { createReport } from '@/domain/reports/createReport';
import { renderReport } from '@/domain/reports/document/renderReport';
import type { Report } from '@/domain/reports/report';
import { getFreeReportOptions, type ReportOptions } from '@/domain/reports/reportOptions';
import {
  listIntervalRanges,
  readInterval,
  type ReportInterval,
} from '@/domain/reports/reportRecords';
import type { ProgressOptions } from '@/storage/progress';
import { createTimeSlicer } from '@/storage/timeSlicer';

import type { ReportDependencies } from './reportDependencies';

export interface ReportService {
  /** Without Pro, `options` is replaced with the free report's. Rejects once `signal` is aborted. */
  buildReport(
    options: ReportOptions,
    control?: ProgressOptions & { signal?: AbortSignal },
  ): Promise<Report>;
  /** Opens the share sheet on the report's PDF. */
  shareReport(report: Report): Promise<void>;
}

export function createReportService({
  bundledFiles,
  clock,
  database,
  dateFormatter,
  locale,
  printing,
  pro,
}: ReportDependencies): ReportService {
  return {
    async buildReport(requestedOptions, { onProgress, signal } = {}) {
      const now = clock.getNow();
      const options = pro.isPro() ? requestedOptions : getFreeReportOptions(toLocalDate(now));

      const yieldIfDue = createTimeSlicer();
      async function yieldToUi(): Promise<void> {
        await yieldIfDue();
        if (signal?.aborted) throw new Error('buildReport was aborted');
      }

      const ranges = listIntervalRanges(options.range);
      const intervals: ReportInterval[] = [];
      for (const range of ranges) {
        intervals.push(readInterval(database, range, now));
        onProgress?.(intervals.length / ranges.length);
        await yieldToUi();
      }

      const context = {
        ...options,
        records: database,
        intervals,
        profile: database.profiles.findById(PROFILE_ID) ?? EMPTY_PROFILE,
        now,
        dateFormatter,
        firstWeekday: locale.firstWeekday,
      };
      return createReport(context, database.visitDetails.getSnapshot(), yieldToUi);
    },

    async shareReport(report) {
      const [regular, bold] = await Promise.all([
        bundledFiles.readBase64('regularFont'),
        bundledFiles.readBase64('boldFont'),
      ]);
      await printing.sharePdf({
        name: `sorrel-report-${toLocalDate(clock.getNow())}.pdf`,
        html: renderReport(report, { fonts: { regular, bold }, dateFormatter }),
      });
    },
  };
}
