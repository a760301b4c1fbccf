import type { FilePicker } from '@/platform/filePicker';

export interface FakeFilePicker extends FilePicker {
  /** Sets the file that the next `pickFile` call returns. Without one, the call is cancelled. */
  setNextFile(text: string, options?: { byteCount?: number }): void;
}

export function createFakeFilePicker(): FakeFilePicker {
  let nextFile: { text: string; byteCount: number } | null = null;
  return {
    setNextFile(text, { byteCount = new TextEncoder().encode(text).length } = {}) {
      nextFile = { text, byteCount };
    },
    async pickFile() {
      if (!nextFile) return null;
      const { text, byteCount } = nextFile;
      nextFile = null;
      return { byteCount, readText: async () => text, deleteCopy: () => undefined };
    },
  };
}
