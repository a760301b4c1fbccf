import { ExportDataScreen } from './ExportData.screen';
import { ReportPreviewScreen } from './ReportPreview.screen';
import { ReportsScreen } from './Reports.screen';

export const REPORT_ROUTES = {
  ExportData: ExportDataScreen,
  ReportPreview: ReportPreviewScreen,
  Reports: ReportsScreen,
};
