export interface PickedFile {
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
  /** Decodes the file as UTF-8. */
  readText(): Promise<string>;
  /** Deletes the unencrypted copy that the picker made, if any. The original is not touched. */
  deleteCopy(): void;
}

export interface FilePicker {
  /** Opens the system's file picker. Resolves to null on a cancellation, and rejects on an error. */
  pickFile(): Promise<PickedFile | null>;
}
