import type { FilePicker } from '@/platform/filePicker';

export interface FakeFilePicker extends FilePicker {}

export function createFakeFilePicker(): FakeFilePicker {
  return {};
}
