import { strFromU8 } from 'fflate';

import { CsvImportError } from './csvImportError';

// Expo's TextDecoder supports only UTF-8, so the two Windows encodings are decoded here.

/** The characters of bytes 0x80 to 0x9F, where Windows-1252 differs from Latin-1. */
const WINDOWS_1252_CHARACTERS = '€\ufffd‚ƒ„…†‡ˆ‰Š‹Œ\ufffdŽ\ufffd\ufffd‘’“”•–—˜™š›œ\ufffdžŸ';
const BINARY_CONTENT_PATTERN = /^%PDF|[\u0000-\u0008]/;

export interface DecodedText {
  text: string;
  /** True if the bytes are not Unicode. Another code page than Windows-1252 garbles notes. */
  isEncodingAssumed: boolean;
}

function decodeUtf16(bytes: Uint8Array, isLittleEndian: boolean): string {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  return Array.from({ length: Math.floor(bytes.length / 2) }, (_, index) =>
    String.fromCharCode(view.getUint16(index * 2, isLittleEndian)),
  ).join('');
}

/** Returns null if `bytes` has no UTF-16 byte-order mark and is not valid UTF-8. */
function decodeUnicode(bytes: Uint8Array): string | null {
  if (bytes[0] === 0xff && bytes[1] === 0xfe) return decodeUtf16(bytes.subarray(2), true);
  if (bytes[0] === 0xfe && bytes[1] === 0xff) return decodeUtf16(bytes.subarray(2), false);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

function decodeWindows1252(bytes: Uint8Array): string {
  const latin1Text = strFromU8(bytes, true);
  return latin1Text.replace(/[\u0080-\u009f]/g, (character) =>
    WINDOWS_1252_CHARACTERS.charAt(character.charCodeAt(0) - 0x80),
  );
}

/** Throws a CsvImportError for a binary file, such as a workbook. */
export function decodeText(bytes: Uint8Array): DecodedText {
  const unicodeText = decodeUnicode(bytes);
  const text = unicodeText ?? decodeWindows1252(bytes);
  if (BINARY_CONTENT_PATTERN.test(text))
    throw new CsvImportError('notText', 'bytes has binary content');
  return { text, isEncodingAssumed: unicodeText === null };
}
