import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FilePicker } from '../filePicker';

// expo-file-system has a picker too, but it reports every error as a cancellation.
export const nativeFilePicker: FilePicker = {
  async pickFile() {
    // No type filter: Android's storage providers report several MIME types for a JSON or CSV file.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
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
