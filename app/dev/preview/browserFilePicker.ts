import { createFakeFilePicker, type FakeFilePicker } from '../fakes/fakeFilePicker';

function openFileDialog(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

/** Opens the browser's file dialog, unless a file was set with `setNextFile`. */
export function createBrowserFilePicker(): FakeFilePicker {
  const filePicker = createFakeFilePicker();
  return {
    ...filePicker,
    async pickFile() {
      const presetFile = await filePicker.pickFile();
      if (presetFile) return presetFile;
      const file = await openFileDialog();
      if (!file) return null;
      return {
        byteCount: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
        readText: () => file.text(),
        deleteCopy: () => undefined,
      };
    },
  };
}
