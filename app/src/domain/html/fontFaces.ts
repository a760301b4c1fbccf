/** TrueType files as base64. */
export interface EmbeddedFonts {
  regular: string;
  bold: string;
}

function createFontFace(weight: number, base64: string): string {
  return `@font-face { font-family: Figtree; font-weight: ${weight}; src: url(data:font/ttf;base64,${base64}); }`;
}

/** Returns the CSS that embeds Figtree in a printed document. */
export function createFontFaces({ regular, bold }: EmbeddedFonts): string {
  return createFontFace(400, regular) + createFontFace(700, bold);
}
