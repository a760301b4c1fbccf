import { Asset } from 'expo-asset';

import { BUNDLED_ASSETS } from '@/platform/bundledAssets';
import type { BundledFileName, BundledFiles } from '@/platform/bundledFiles';

async function readBytes(name: BundledFileName): Promise<Uint8Array> {
  const { uri } = Asset.fromModule(BUNDLED_ASSETS[name]);
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

/** Reads the app's real assets from the server that hosts the preview. */
export function createBrowserBundledFiles(): BundledFiles {
  return {
    readBytes,
    async readBase64(name) {
      const bytes = await readBytes(name);
      return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
    },
  };
}
