import type { BundledFiles } from '@/platform/bundledFiles';

export interface FakeBundledFiles extends BundledFiles {}

export function createFakeBundledFiles(): FakeBundledFiles {
  return {};
}
