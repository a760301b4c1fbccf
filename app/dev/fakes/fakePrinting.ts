import type { Printing } from '@/platform/printing';

export interface FakePrinting extends Printing {}

export function createFakePrinting(): FakePrinting {
  return {};
}
