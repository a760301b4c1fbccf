import { File, Paths } from 'expo-file-system';

import type { UploadFiles } from '../uploadFiles';

const FILE_NAME = 'backup-upload.bin';

// React Native cannot build a Blob from bytes, so its FormData takes a file.
export const nativeUploadFiles: UploadFiles = {
  createPart(bytes) {
    const file = new File(Paths.cache, FILE_NAME);
    file.create({ overwrite: true });
    file.write(bytes);
    return { uri: file.uri, name: FILE_NAME, type: 'application/octet-stream' };
  },

  deletePart() {
    const file = new File(Paths.cache, FILE_NAME);
    if (file.exists) file.delete();
  },
};
