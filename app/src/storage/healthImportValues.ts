export interface HealthImportValues {}

export function createHealthImportValues(_: unknown): HealthImportValues {
  return {};
}
