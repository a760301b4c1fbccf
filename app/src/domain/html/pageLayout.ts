import { createStyleElement } from './html';

/** In points. */
export interface PaperSize {
  width: number;
  height: number;
}

const A4: PaperSize = { width: 595, height: 842 };
const LETTER: PaperSize = { width: 612, height: 792 };
export const PAGE_MARGIN_POINTS = 40;

const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** `regionCode` is an ISO 3166-1 alpha-2 code. */
export function getPaperSize(regionCode: string | null | undefined): PaperSize {
  return regionCode && LETTER_REGION_CODES.includes(regionCode) ? LETTER : A4;
}

/** Adds the size and margins as an `@page` rule to `markup`, which must have a `head` element. */
export function addPageRule(markup: string, { width, height }: PaperSize): string {
  const rule = `@page { size: ${width}pt ${height}pt; margin: ${PAGE_MARGIN_POINTS}pt; }`;
  return markup.replace('</head>', `${createStyleElement(rule).markup}</head>`);
}
