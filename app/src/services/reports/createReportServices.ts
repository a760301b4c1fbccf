export interface ReportServices {}

export function createReportServices(_: unknown): ReportServices {
  return {};
}
