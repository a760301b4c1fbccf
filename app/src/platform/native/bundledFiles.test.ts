import { nativeBundledFiles } from './bundledFiles';

const mockDownloadAsync = jest.fn();

jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: mockDownloadAsync }) },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({
    bytes: async () => `bytes of ${uri}`,
    base64: async () => `base64 of ${uri}`,
  })),
}));

test('readBytes reads the asset’s local file', async () => {
  mockDownloadAsync.mockResolvedValue({ localUri: 'file:///cache/guide.pdf' });

  expect(await nativeBundledFiles.readBytes('recipeGuide')).toBe(
    'bytes of file:///cache/guide.pdf',
  );
});

test('readBase64 reads the asset’s local file', async () => {
  mockDownloadAsync.mockResolvedValue({ localUri: 'file:///cache/bold.ttf' });

  expect(await nativeBundledFiles.readBase64('boldFont')).toBe('base64 of file:///cache/bold.ttf');
});

test('a read rejects if the asset has no localUri', async () => {
  mockDownloadAsync.mockResolvedValue({ localUri: null });

  await expect(nativeBundledFiles.readBytes('recipeGuide')).rejects.toThrow(
    '"recipeGuide" has no localUri',
  );
});
