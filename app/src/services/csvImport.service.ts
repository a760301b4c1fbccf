export interface CsvImportService {}

export function createCsvImportService(_: unknown): CsvImportService {
  return {};
}
