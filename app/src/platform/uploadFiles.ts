import type { BackupUpload } from '@sorrel/api-client';

/** Turns bytes into a part of a multipart form. One upload runs at a time. */
export interface UploadFiles {
  /** Replaces the previous part. */
  createPart(bytes: Uint8Array<ArrayBuffer>): BackupUpload['archive'];
  /** Deletes the part's temporary file, if there is one. */
  deletePart(): void;
}
