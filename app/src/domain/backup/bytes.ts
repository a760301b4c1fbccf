export function concatenateBytes(parts: readonly Uint8Array[]): Uint8Array<ArrayBuffer> {
  const result = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    result.set(part, offset);
    offset += part.length;
  }
  return result;
}

export function encodeHex(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export function decodeHex(text: string): Uint8Array {
  return Uint8Array.from(text.match(/../g) ?? [], (pair) => parseInt(pair, 16));
}

/** Returns a size such as "12 KB" or "1.4 MB", in the decimal units that phones use. */
export function formatByteCount(byteCount: number): string {
  const kilobyteCount = Math.max(1, Math.round(byteCount / 1000));
  return kilobyteCount < 1000
    ? `${kilobyteCount}\u00a0KB`
    : `${(kilobyteCount / 1000).toFixed(1)}\u00a0MB`;
}
