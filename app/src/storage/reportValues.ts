export interface ReportValues {}

export function createReportValues(_: unknown): ReportValues {
  return {};
}
