import { createHash } from 'node:crypto';
import path from 'node:path';

export const PDF_PATH = path.join(__dirname, '../../assets/recipe-guide.pdf');
export const MANIFEST_PATH = path.join(__dirname, '../../assets/recipe-guide.manifest.json');

/** Ties the committed PDF to the HTML from which it was printed. */
export interface GuideManifest {
  htmlSha256: string;
  pdfSha256: string;
}

export function hashSha256(content: string | Uint8Array): string {
  return createHash('sha256').update(content).digest('hex');
}
