export interface PrintedDocument {
  /** With the extension ".pdf". */
  name: string;
  /**
   * A whole document with a `head` element, its fonts and images inline, and no scripts. The
   * adapter sets the paper size of the device's region and the margins, so it declares neither.
   */
  html: string;
}

export interface Printing {
  /**
   * Renders `document` to a temporary PDF and opens the share sheet. A cancellation also resolves.
   * `FileSharing.deleteTemporaryFiles` deletes what an interrupted call left.
   */
  sharePdf(document: PrintedDocument): Promise<void>;
}
