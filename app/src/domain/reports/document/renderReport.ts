import { DISCLAIMER_LINE } from '@content/disclaimer';

import type { DateFormatter } from '../../dates/dateFormatter';
import type { EmbeddedFonts } from '../../html/fontFaces';
import { createStyleElement, html } from '../../html/html';
import type { Report } from '../report';
import { formatEmptySections, REPORT_TEXTS } from '../reportTexts';
import { renderSection } from './renderSection';
import { renderSummary } from './renderSummary';
import { createReportStyles } from './reportStyles';

/** Returns a self-contained HTML document: the summary page, then the sections. */
export function renderReport(
  { facts, period, summary, sections, emptySectionIds }: Report,
  { fonts, dateFormatter }: { fonts: EmbeddedFonts; dateFormatter: DateFormatter },
): string {
  const identity = facts.map(
    ({ label, value }) =>
      html`<div>
        <dt class="muted small">${label}</dt>
        <dd>${value}</dd>
      </div>`,
  );
  const emptySections = emptySectionIds.length > 0 && formatEmptySections(emptySectionIds);
  // The print renderer of iOS omits the page footer, so the disclaimer also closes the details.
  const details = html`<div class="details">
    ${sections.map((section) => renderSection(section, dateFormatter))}
    <p class="notice">${DISCLAIMER_LINE}</p>
  </div>`;

  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${REPORT_TEXTS.title}</title>
        ${createStyleElement(createReportStyles(fonts))}
      </head>
      <body>
        <div class="summary">
          <header>
            <div>
              <h1>${REPORT_TEXTS.title}</h1>
              <p class="period">${period}</p>
            </div>
            <dl class="identity">${identity}</dl>
          </header>
          ${renderSummary(summary)}
          <div class="notice">
            <p>${emptySections}</p>
            <p>${REPORT_TEXTS.source}</p>
            <p>${DISCLAIMER_LINE}</p>
          </div>
        </div>
        ${sections.length > 0 && details}
      </body>
    </html>`.markup;
}
