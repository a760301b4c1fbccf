import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileSharing, SharedFile } from '../fileSharing';

const SHARED_DIRECTORY_NAME = 'shared';
/** expo-print writes its output to this directory of the cache. */
const PRINT_DIRECTORY_NAME = 'Print';
/** On Android the receiving app can read the file after `shareAsync` has resolved. */
const ANDROID_RETENTION_MILLISECONDS = 10 * 60 * 1000;

let deletionTimer: ReturnType<typeof setTimeout> | undefined;

async function deleteTemporaryFiles(): Promise<void> {
  clearTimeout(deletionTimer);
  for (const name of [SHARED_DIRECTORY_NAME, PRINT_DIRECTORY_NAME]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}

/** Android suspends timers in the background, and runs an overdue one on the return. */
function scheduleDeletion(): void {
  deletionTimer = setTimeout(() => {
    deleteTemporaryFiles().catch((error: unknown) =>
      console.warn('Deleting temporary files failed', error),
    );
  }, ANDROID_RETENTION_MILLISECONDS);
}

/** Opens the share sheet on a file in the cache, which `createFile` must create. */
export async function shareTemporaryFile(
  { name, mimeType }: Omit<SharedFile, 'content'>,
  createFile: (file: File) => Promise<void>,
): Promise<void> {
  await deleteTemporaryFiles();
  const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
  directory.create();
  const file = new File(directory, name);
  try {
    await createFile(file);
    await shareAsync(file.uri, { mimeType });
  } catch (error) {
    await deleteTemporaryFiles();
    throw error;
  }
  if (Platform.OS === 'android') scheduleDeletion();
  else await deleteTemporaryFiles();
}

export const nativeFileSharing: FileSharing = {
  deleteTemporaryFiles,

  shareFile: (sharedFile) =>
    shareTemporaryFile(sharedFile, async (file) => {
      file.create();
      file.write(sharedFile.content);
    }),
};
