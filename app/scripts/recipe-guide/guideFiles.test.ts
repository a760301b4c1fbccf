import { readFileSync, statSync } from 'node:fs';

import { hashSha256, MANIFEST_PATH, PDF_PATH, type GuideManifest } from './guideFiles';
import { renderGuideDocument } from './guideHtml';

const manifest: GuideManifest = JSON.parse(readFileSync(MANIFEST_PATH, 'utf8'));

test('the PDF was printed from the current inputs (if not, run `npm run generate:recipe-guide`)', () => {
  expect(hashSha256(renderGuideDocument())).toBe(manifest.htmlSha256);
});

test('the PDF is the one that the manifest describes', () => {
  expect(hashSha256(readFileSync(PDF_PATH))).toBe(manifest.pdfSha256);
});

test('the PDF is smaller than 3 MB', () => {
  expect(statSync(PDF_PATH).size).toBeLessThan(3_000_000);
});
