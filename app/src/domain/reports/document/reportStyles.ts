import { DISCLAIMER_LINE } from '@content/disclaimer';

import { createFontFaces, type EmbeddedFonts } from '../../html/fontFaces';

// The colors are the light theme's. No meaning depends on a color or a background, so that the
// pages survive a grayscale printer. Only Chromium prints the margin boxes of `@page`.
const RULES = `
@page {
  @bottom-left { content: "${DISCLAIMER_LINE}"; font: 7pt Figtree, sans-serif; color: #55645f; }
  @bottom-right { content: "Page " counter(page) " of " counter(pages); font: 7pt Figtree, sans-serif; color: #55645f; }
}
:root { --text: #10201c; --muted: #55645f; --accent: #0a6b59; --tint: #f1f5f3; --line: #cfd9d5; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { padding: 0 1pt; font: 9pt/1.3 Figtree, sans-serif; color: var(--text); overflow-wrap: anywhere; }
h1 { font-size: 20pt; line-height: 1.15; letter-spacing: -0.3pt; }
h2 { margin: 9pt 0 3pt; font-size: 11pt; color: var(--accent); break-after: avoid; }
h3 { font-size: 9pt; }
.muted { color: var(--muted); }
.small { font-size: 8pt; }
.unbroken, tr, li { break-inside: avoid; page-break-inside: avoid; }

header { display: flex; justify-content: space-between; align-items: center; gap: 16pt; padding-bottom: 8pt; border-bottom: 1.5pt solid var(--accent); }
header > div:first-child { flex: none; }
.period { font-size: 11pt; font-weight: 700; color: var(--accent); }
.identity { display: flex; gap: 14pt; }
.identity dd { font-weight: 700; font-size: 10pt; }
.identity > div:not(:first-child) { flex: none; }

.scores { display: flex; flex-wrap: wrap; gap: 6pt; }
.score { flex: 1 1 30%; padding: 7pt 9pt; border: 0.75pt solid var(--line); border-radius: 9pt; }
.score:last-child { display: flex; gap: 14pt; flex-basis: 100%; }
.score:last-child > :first-child { flex: 0 0 32%; }
.result { display: flex; flex-wrap: wrap; align-items: center; gap: 0 6pt; }
.result strong { font-size: 19pt; line-height: 1.2; letter-spacing: -0.3pt; }
.band { padding: 1pt 6pt; border: 0.75pt solid; border-radius: 8pt; font-size: 8pt; font-weight: 700; }
.inputs { margin-top: 3pt; font-size: 8pt; }
.inputs span { display: inline-block; }
.success { color: #176f38; }
.warning { color: #8a5200; background: #f1eae0; }
.danger { color: #fff; background: #b42318; border-color: #b42318; }

.tiles { display: flex; gap: 6pt; }
.tiles > div { flex: 1; padding: 4pt 9pt; border-radius: 9pt; background: var(--tint); }
.tiles strong { font-size: 12pt; }
.rows { list-style: none; }
.rows li { display: flex; gap: 10pt; padding: 2pt 0; border-top: 0.5pt solid var(--line); }
.rows li > * { flex: 1; }
.rows li > :first-child { flex: 0 0 44%; }
.questions { padding: 6pt 9pt 6pt 26pt; border: 1pt solid var(--accent); border-radius: 9pt; font-size: 10pt; }
.notice { margin-top: 11pt; font-size: 8pt; color: var(--muted); }

/* Almost a page high, in place of a page break: the sections follow a summary that overflows. */
.summary:not(:last-child) { min-height: 708pt; padding-bottom: 12pt; }
.details h2 { margin: 0 0 1pt; font-size: 14pt; }
section { margin-bottom: 16pt; }
figure { margin-top: 4pt; }
svg { display: block; width: 100%; height: auto; font-size: 8px; fill: var(--muted); }
.grid { stroke: var(--line); stroke-width: 0.5; }
.threshold { stroke: #8a5200; stroke-width: 0.75; stroke-dasharray: 3 3; }
.threshold-label { fill: #8a5200; font-weight: 700; }
.line { fill: none; stroke: var(--accent); stroke-width: 1.25; stroke-linejoin: round; stroke-linecap: round; }
.mark { fill: var(--accent); }
table { width: 100%; margin-top: 5pt; border-collapse: collapse; table-layout: fixed; font-size: 8.5pt; font-variant-numeric: tabular-nums; }
th, td { padding: 1pt 5pt; text-align: left; vertical-align: top; }
th { padding-block: 2.5pt; background: var(--tint); border-bottom: 0.75pt solid var(--muted); font-size: 8pt; }
th span { display: block; font-weight: 400; }
td { border-bottom: 0.5pt solid var(--line); white-space: pre-line; }
td.value { font-weight: 700; }
`;

export function createReportStyles(fonts: EmbeddedFonts): string {
  return createFontFaces(fonts) + RULES;
}
