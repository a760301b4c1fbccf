export interface Cryptography {
  getRandomBytes(byteCount: number): Uint8Array;
  /** Returns a version 4 UUID. */
  createUuid(): string;
  /** Returns the SHA-256 digest of `text` in hexadecimal. */
  hashSha256(text: string): Promise<string>;
}
