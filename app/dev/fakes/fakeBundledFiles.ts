import type { BundledFileName, BundledFiles } from '@/platform/bundledFiles';

export type FakeBundledFiles = BundledFiles;

/** Each file contains its own name, so a test can tell which one was read. */
export function createFakeBundledFiles(): FakeBundledFiles {
  return {
    readBytes: async (name: BundledFileName) => new TextEncoder().encode(name),
    readBase64: async (name: BundledFileName) => btoa(name),
  };
}
