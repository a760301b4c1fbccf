import { createFakeFilePicker, type FakeFilePicker } from '../fakes/fakeFilePicker';

export function createBrowserFilePicker(): FakeFilePicker {
  return createFakeFilePicker();
}
