import { createFakeBundledFiles, type FakeBundledFiles } from '../fakes/fakeBundledFiles';

export function createBrowserBundledFiles(): FakeBundledFiles {
  return createFakeBundledFiles();
}
