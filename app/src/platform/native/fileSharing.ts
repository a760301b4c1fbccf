import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileSharing } from '../fileSharing';

function getTemporaryDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

async function deleteTemporaryFiles(): Promise<void> {
  const directory = getTemporaryDirectory();
  if (directory.exists) directory.delete();
}

export const nativeFileSharing: FileSharing = {
  deleteTemporaryFiles,

  async shareFile({ name, mimeType, content }) {
    await deleteTemporaryFiles();
    const directory = getTemporaryDirectory();
    directory.create();
    const file = new File(directory, name);
    file.create();
    file.write(content);
    try {
      await shareAsync(file.uri, { mimeType });
    } finally {
      // On Android the receiving app can read the file after `shareAsync` has resolved, so the
      // file stays until the next share or launch.
      if (Platform.OS === 'ios') await deleteTemporaryFiles();
    }
  },
};
