/** The fonts are Figtree 400 and 700, as TrueType. */
export type BundledFileName = 'regularFont' | 'boldFont' | 'recipeGuide';

/** Reads files that ship inside the app, without a network. */
export interface BundledFiles {
  readBytes(name: BundledFileName): Promise<Uint8Array>;
  /** For a `data:` URL: the print renderer cannot load local files. */
  readBase64(name: BundledFileName): Promise<string>;
}
