import type { HealthApp } from '@/platform/healthApp';

import type { StringStorage } from './stringStorage';

export interface FakeHealthApp extends HealthApp {}

export function createFakeHealthApp(_: { storage: StringStorage }): FakeHealthApp {
  return {};
}
