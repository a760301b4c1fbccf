import { File } from 'expo-file-system';

import { nativeUploadFiles } from './uploadFiles';

function createPart(bytes: number[]) {
  return nativeUploadFiles.createPart(Uint8Array.from(bytes)) as { uri: string; type: string };
}

test('createPart replaces the file of an interrupted upload', () => {
  createPart([1, 2, 3]);

  const { uri, type } = createPart([4]);

  expect([[...new File(uri).bytesSync()], type]).toEqual([[4], 'application/octet-stream']);
});

test('deletePart removes the file, and can be repeated', () => {
  const { uri } = createPart([1]);

  nativeUploadFiles.deletePart();
  nativeUploadFiles.deletePart();

  expect(new File(uri).exists).toBe(false);
});
