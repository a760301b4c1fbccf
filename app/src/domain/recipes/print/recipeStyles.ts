import { createFontFaces, type EmbeddedFonts } from '../../html/fontFaces';

/** The colors are the light theme's. A `tone-*` class sets the color of a chapter. */
const RECIPE_CSS = `
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { font: 11.5pt/1.4 Figtree, sans-serif; color: #10201c; }
ul, ol { list-style: none; }
.muted { color: #55645f; }
.picture { display: block; width: 100%; }

.tone-accent { --tone: #0a6b59; --tint: #e2edeb; }
.tone-success { --tone: #176f38; --tint: #e3eee7; }
.tone-blue { --tone: #1561c0; --tint: #e3ecf7; }
.tone-orange { --tone: #a84a00; --tint: #f9ebdf; }
.tone-violet { --tone: #6740c8; --tint: #ede8f8; }
.tone-brown { --tone: #7d5230; --tint: #f3ebe2; }
.tone-pink { --tone: #b4235f; --tint: #f8e5ec; }

.eyebrow { color: var(--tone); font-size: 10.5pt; font-weight: 700; }
.recipe header { display: flex; align-items: center; gap: 18pt; padding: 18pt 18pt 18pt 22pt; border-radius: 20pt; background: var(--tint); }
.recipe header > div { flex: 1; }
.recipe header .picture { width: 152pt; flex: none; }
.recipe h2 { margin: 3pt 0 6pt; font-size: 24pt; line-height: 1.1; }
.recipe h3 { margin-bottom: 6pt; color: var(--tone); font-size: 13pt; }
.recipe .facts { display: flex; gap: 20pt; margin-top: 10pt; }
.recipe .facts b, .recipe .nutrition b { display: block; font-size: 13pt; line-height: 1.25; white-space: nowrap; }
.recipe .facts span, .recipe .nutrition span { font-size: 9.5pt; white-space: nowrap; }

.recipe .columns { display: flex; gap: 24pt; margin: 16pt 0 14pt; }
.recipe .ingredients { width: 47%; flex: none; }
.recipe .ingredients li { display: flex; gap: 8pt; padding: 3pt 0; border-top: 0.5pt solid #dbe3df; font-size: 10.5pt; line-height: 1.3; break-inside: avoid; }
.recipe .ingredients b { width: 40pt; flex: none; white-space: nowrap; }
.recipe .steps li { display: flex; gap: 9pt; margin-bottom: 11pt; break-inside: avoid; }
.recipe .steps b { width: 18pt; height: 18pt; flex: none; border-radius: 50%; background: var(--tone); color: #fff; font-size: 10pt; line-height: 18pt; text-align: center; }

.recipe .nutrition { padding: 11pt 16pt; border-radius: 14pt; background: #f1f5f3; break-inside: avoid; }
.recipe .nutrition h3 { margin-bottom: 3pt; font-size: 10.5pt; }
.recipe .nutrition ul { display: flex; justify-content: space-between; }
.recipe .nutrition p { margin-top: 7pt; padding-top: 6pt; border-top: 0.5pt solid #c9d4cf; font-size: 10pt; }
.small-print { margin-top: 8pt; color: #55645f; font-size: 8.5pt; }
`;

export function createRecipeCss(fonts: EmbeddedFonts): string {
  return createFontFaces(fonts) + RECIPE_CSS;
}
