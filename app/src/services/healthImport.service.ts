export interface HealthImportService {
  start(): () => void;
}

export function createHealthImportService(_: unknown): HealthImportService {
  return { start: () => () => undefined };
}
