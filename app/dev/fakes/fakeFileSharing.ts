import type { FileSharing, SharedFile } from '@/platform/fileSharing';

export interface FakeFileSharing extends FileSharing {
  /** Every file that reached the share sheet, oldest first. */
  sharedFiles: SharedFile[];
}

export function createFakeFileSharing(onShare?: (file: SharedFile) => void): FakeFileSharing {
  const sharedFiles: SharedFile[] = [];
  return {
    sharedFiles,
    async shareFile(file) {
      sharedFiles.push(file);
      onShare?.(file);
    },
    deleteTemporaryFiles: async () => undefined,
  };
}
