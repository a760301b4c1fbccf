import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';

import type { StringStorage } from '../fakes/stringStorage';

const MIN_COMPRESSED_LENGTH = 2048;
const COMPRESSED_PREFIX = 'deflate:';
/** Makes fflate convert between one byte and one character. */
const IS_LATIN_1 = true;

function encodeValue(value: string): string {
  if (value.length < MIN_COMPRESSED_LENGTH && !value.startsWith(COMPRESSED_PREFIX)) return value;
  return COMPRESSED_PREFIX + strFromU8(deflateSync(strToU8(value), { level: 3 }), IS_LATIN_1);
}

function decodeValue(text: string): string {
  if (!text.startsWith(COMPRESSED_PREFIX)) return text;
  return strFromU8(inflateSync(strToU8(text.slice(COMPRESSED_PREFIX.length), IS_LATIN_1)));
}

/**
 * Keeps the entries of one fake device in localStorage. Long values are compressed, so that ten
 * years of records fit its quota of about 5 MB.
 */
export function createBrowserStorage(deviceName: string): StringStorage {
  const prefix = `sorrel/${deviceName}/`;
  return {
    get(key) {
      const text = localStorage.getItem(prefix + key);
      return text === null ? undefined : decodeValue(text);
    },
    set: (key, value) => localStorage.setItem(prefix + key, encodeValue(value)),
    delete: (key) => localStorage.removeItem(prefix + key),
    keys: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}
