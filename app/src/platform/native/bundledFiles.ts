import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { BUNDLED_ASSETS } from '../bundledAssets';
import type { BundledFileName, BundledFiles } from '../bundledFiles';

async function openFile(name: BundledFileName): Promise<File> {
  // A release build downloads nothing: iOS returns a bundle path, and Android copies the resource
  // to the cache.
  const { localUri } = await Asset.fromModule(BUNDLED_ASSETS[name]).downloadAsync();
  if (localUri === null) throw new Error(`Bundled file "${name}" has no localUri`);
  return new File(localUri);
}

export const nativeBundledFiles: BundledFiles = {
  readBytes: async (name) => (await openFile(name)).bytes(),
  readBase64: async (name) => (await openFile(name)).base64(),
};
