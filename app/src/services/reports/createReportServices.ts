import { createExportService, type ExportService } from './export.service';
import { createImportService, type ImportService } from './import.service';
import { createReportService, type ReportService } from './report.service';
import type { ReportDependencies } from './reportDependencies';

export interface ReportServices extends ReportService, ExportService, ImportService {}

export function createReportServices(dependencies: ReportDependencies): ReportServices {
  return {
    ...createReportService(dependencies),
    ...createExportService(dependencies),
    ...createImportService(dependencies),
  };
}
