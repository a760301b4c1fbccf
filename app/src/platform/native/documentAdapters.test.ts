import { getDocumentAsync } from 'expo-document-picker';
import { getLocales, type Locale } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { nativeFilePicker } from './filePicker';
import { nativeFileSharing } from './fileSharing';
import { nativePrinting } from './printing';

const mockFileUris = new Set<string>();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class MockEntry {
    exists = true;
    uri: string;
    constructor(...parts: (string | MockEntry)[]) {
      this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    }
    create() {}
    delete() {
      for (const uri of mockFileUris) if (uri.startsWith(this.uri)) mockFileUris.delete(uri);
    }
    async move(destination: MockEntry) {
      this.delete();
      mockFileUris.add(destination.uri);
    }
  }
  return { Directory: MockEntry, File: MockEntry, Paths: { cache: 'cache' } };
});

const DOCUMENT = { name: 'report.pdf', html: '<head></head>' };

function setRegion(regionCode: string): void {
  jest.mocked(getLocales).mockReturnValue([{ regionCode } as Locale]);
}

beforeEach(() => {
  jest.resetAllMocks();
  mockFileUris.clear();
  setRegion('GB');
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    mockFileUris.add('cache/Print/1.pdf');
    return { uri: 'cache/Print/1.pdf', numberOfPages: 1 };
  });
});

test.each([
  ['GB', { width: 595, height: 842 }],
  ['US', { width: 612, height: 792 }],
  ['CA', { width: 612, height: 792 }],
])('sharePdf in region %s prints on %j', async (regionCode, expectedSize) => {
  setRegion(regionCode);

  await nativePrinting.sharePdf(DOCUMENT);

  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining(expectedSize));
});

test('sharePdf sets the margins as an option on iOS and as CSS on Android', async () => {
  await nativePrinting.sharePdf(DOCUMENT);

  expect(jest.mocked(printToFileAsync).mock.lastCall?.[0]).toMatchObject(
    Platform.select<object>({
      ios: { html: '<head></head>', margins: { top: 40, right: 40, bottom: 40, left: 40 } },
      android: { html: expect.stringContaining('margin: 40pt') },
    })!,
  );
});

test('sharePdf shares the PDF under its name', async () => {
  await nativePrinting.sharePdf(DOCUMENT);

  expect(shareAsync).toHaveBeenCalledWith('cache/shared/report.pdf', {
    mimeType: 'application/pdf',
  });
});

test('sharePdf keeps the PDF only on Android, where the receiving app reads it later', async () => {
  await nativePrinting.sharePdf(DOCUMENT);

  expect([...mockFileUris]).toEqual(
    Platform.select({ ios: [], android: ['cache/shared/report.pdf'] }),
  );
});

test('sharePdf deletes the PDF when sharing fails', async () => {
  jest.mocked(shareAsync).mockRejectedValue(new Error('unavailable'));

  await expect(nativePrinting.sharePdf(DOCUMENT)).rejects.toThrow('unavailable');
  expect([...mockFileUris]).toEqual([]);
});

test('deleteTemporaryFiles deletes the output of an interrupted print', async () => {
  mockFileUris.add('cache/Print/0.pdf');

  await nativeFileSharing.deleteTemporaryFiles();

  expect([...mockFileUris]).toEqual([]);
});

test('pickFile resolves to null on a cancellation', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: null, canceled: true });

  expect(await nativeFilePicker.pickFile()).toBeNull();
});

test('pickFile rejects if the picker fails', async () => {
  jest.mocked(getDocumentAsync).mockRejectedValue(new Error('No activity found'));

  await expect(nativeFilePicker.pickFile()).rejects.toThrow('No activity found');
});

test('deleteCopy deletes the copy on iOS and keeps the original on Android', async () => {
  mockFileUris.add('picked.json');
  jest.mocked(getDocumentAsync).mockResolvedValue({
    assets: [{ uri: 'picked.json', name: 'picked.json', lastModified: 0 }],
    canceled: false,
  });

  (await nativeFilePicker.pickFile())?.deleteCopy();

  expect([...mockFileUris]).toEqual(Platform.select({ ios: [], android: ['picked.json'] }));
});
