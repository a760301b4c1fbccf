import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FilePicker } from '../filePicker';

export const nativeFilePicker: FilePicker = {
  async pickFile() {
    // No type filter: Android's storage providers report several MIME types for a JSON or CSV file.
    const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
    if (!file) return null;
    return {
      byteCount: file.size,
      readBytes: () => file.bytes(),
      readText: () => file.text(),
      deleteCopy() {
        // iOS returns a copy. On Android, `file` is the user's original.
        if (Platform.OS === 'ios') file.delete();
      },
    };
  },
};
