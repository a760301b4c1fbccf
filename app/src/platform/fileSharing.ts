export interface SharedFile {
  /** With its extension, from which iOS derives the type. */
  name: string;
  mimeType: string;
  /** A string is written as UTF-8. */
  content: string | Uint8Array;
}

export interface FileSharing {
  /** Opens the share sheet on a temporary copy of `file`. A cancellation also resolves. */
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the copies that earlier shares left. They are not encrypted. */
  deleteTemporaryFiles(): Promise<void>;
}
