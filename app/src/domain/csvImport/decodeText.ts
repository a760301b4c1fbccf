import { strFromU8 } from 'fflate';

import { CsvImportError } from './csvImportError';
import type { Steps } from './steps';

// Expo's TextDecoder supports only UTF-8, so the two Windows encodings are decoded here.

/** The characters of bytes 0x80 to 0x9F, where Windows-1252 differs from Latin-1. */
const WINDOWS_1252_CHARACTERS = '€\ufffd‚ƒ„…†‡ˆ‰Š‹Œ\ufffdŽ\ufffd\ufffd‘’“”•–—˜™š›œ\ufffdžŸ';
const BINARY_CONTENT_PATTERN = /^%PDF|[\u0000-\u0008]/;
/** Even, so that no chunk ends inside a UTF-16 code unit. */
const CHUNK_BYTE_COUNT = 16 * 1024;

export interface DecodedText {
  text: string;
  /** True if the bytes are not Unicode. Another code page than Windows-1252 garbles notes. */
  isEncodingAssumed: boolean;
}

type ChunkDecoder = (chunk: Uint8Array, isLast: boolean) => string;

function decodeUtf16(bytes: Uint8Array, isLittleEndian: boolean): string {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  return Array.from({ length: Math.floor(bytes.length / 2) }, (_, index) =>
    String.fromCharCode(view.getUint16(index * 2, isLittleEndian)),
  ).join('');
}

function decodeWindows1252(bytes: Uint8Array): string {
  const latin1Text = strFromU8(bytes, true);
  return latin1Text.replace(/[\u0080-\u009f]/g, (character) =>
    WINDOWS_1252_CHARACTERS.charAt(character.charCodeAt(0) - 0x80),
  );
}

function* decodeChunks(bytes: Uint8Array, decodeChunk: ChunkDecoder): Steps<string> {
  const texts: string[] = [];
  for (let start = 0; start < bytes.length; start += CHUNK_BYTE_COUNT) {
    const end = start + CHUNK_BYTE_COUNT;
    const text = decodeChunk(bytes.subarray(start, end), end >= bytes.length);
    if (BINARY_CONTENT_PATTERN.test(text))
      throw new CsvImportError('notText', 'bytes has binary content');
    texts.push(text);
    yield start / bytes.length;
  }
  return texts.join('');
}

/** Returns null if `bytes` has no UTF-16 byte-order mark and is not valid UTF-8. */
function* decodeUnicode(bytes: Uint8Array): Steps<string | null> {
  const isLittleEndian = bytes[0] === 0xff && bytes[1] === 0xfe;
  if (isLittleEndian || (bytes[0] === 0xfe && bytes[1] === 0xff))
    return yield* decodeChunks(bytes.subarray(2), (chunk) => decodeUtf16(chunk, isLittleEndian));

  const decoder = new TextDecoder('utf-8', { fatal: true });
  try {
    return yield* decodeChunks(bytes, (chunk, isLast) =>
      decoder.decode(chunk, { stream: !isLast }),
    );
  } catch (error) {
    if (error instanceof CsvImportError) throw error;
    return null;
  }
}

/** Throws a CsvImportError for a binary file, such as a workbook. */
export function* decodeText(bytes: Uint8Array): Steps<DecodedText> {
  const unicodeText = yield* decodeUnicode(bytes);
  const text = unicodeText ?? (yield* decodeChunks(bytes, decodeWindows1252));
  return { text, isEncodingAssumed: unicodeText === null };
}
