import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { nativeFileSharing } from './fileSharing';

const mockContentsByUri = new Map<string, string>();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: jest.fn((parent: string, name: string) => ({
    uri: `${parent}/${name}`,
    exists: mockContentsByUri.size > 0,
    create: jest.fn(),
    delete: () => mockContentsByUri.clear(),
  })),
  File: jest.fn(({ uri }: { uri: string }, name: string) => ({
    uri: `${uri}/${name}`,
    create: jest.fn(),
    write: (content: string) => mockContentsByUri.set(`${uri}/${name}`, content),
  })),
}));

const FILE = { name: 'a.json', mimeType: 'application/json', content: '{}' };

test('shareFile shares a file URI with its type', async () => {
  await nativeFileSharing.shareFile(FILE);

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/shared/a.json', {
    mimeType: 'application/json',
  });
});

test('the temporary file outlasts the share sheet only on Android', async () => {
  await nativeFileSharing.shareFile(FILE);

  expect(mockContentsByUri.size).toBe(Platform.select({ ios: 0, android: 1 }));
});

test('the temporary file is gone 10 minutes after the share', async () => {
  await nativeFileSharing.shareFile(FILE);

  jest.advanceTimersByTime(600_000);

  expect(mockContentsByUri.size).toBe(0);
});

test("an earlier share's timer does not delete the file of a later share", async () => {
  await nativeFileSharing.shareFile(FILE);
  jest.advanceTimersByTime(599_000);
  await nativeFileSharing.shareFile(FILE);

  jest.advanceTimersByTime(1000);

  expect(mockContentsByUri.size).toBe(Platform.select({ ios: 0, android: 1 }));
});

test('deleteTemporaryFiles deletes what a share left', async () => {
  await nativeFileSharing.shareFile(FILE);

  await nativeFileSharing.deleteTemporaryFiles();

  expect(mockContentsByUri.size).toBe(0);
});
