import type { FilePicker, PickedFile } from '@/platform/filePicker';

export interface FakeFilePicker extends FilePicker {
  /** Sets the file that the next `pickFile` call returns. Without one, the call is cancelled. */
  setNextFile(content: string | Uint8Array, options?: { byteCount?: number }): void;
}

export function createFakeFilePicker(): FakeFilePicker {
  let nextFile: PickedFile | null = null;
  return {
    setNextFile(content, { byteCount } = {}) {
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      nextFile = {
        byteCount: byteCount ?? bytes.length,
        readBytes: async () => bytes,
        readText: async () =>
          typeof content === 'string' ? content : new TextDecoder().decode(bytes),
        deleteCopy: () => undefined,
      };
    },
    async pickFile() {
      const file = nextFile;
      nextFile = null;
      return file;
    },
  };
}
