import type { HealthApp } from '../healthApp';

export function createNativeHealthApp(): HealthApp {
  return {};
}
