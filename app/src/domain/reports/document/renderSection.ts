import type { DateFormatter } from '../../dates/dateFormatter';
import { html, type Html } from '../../html/html';
import type { ReportColumn, ReportSection, ReportTable } from '../report';
import { getSectionTitle } from '../reportTexts';
import { renderChart } from './renderChart';

const MAX_BLOCK_ROW_COUNT = 12;

function renderBlock(columns: ReportColumn[], rows: string[][]): Html {
  const totalWidth = columns.reduce((sum, { width }) => sum + width, 0);
  const headers = columns.map(
    ({ label, unit, width }) =>
      html`<th style="width: ${(100 * width) / totalWidth}%">${label}<span>${unit}</span></th>`,
  );
  const renderCell = (cell: string, index: number): Html =>
    html`<td class="${columns[index]?.isValue && 'value'}">${cell}</td>`;
  return html`<div class="unbroken">
    <table>
      <thead>
        <tr>
          ${headers}
        </tr>
      </thead>
      <tbody>
        ${rows.map(
          (cells) =>
            html`<tr>
              ${cells.map(renderCell)}
            </tr>`,
        )}
      </tbody>
    </table>
  </div>`;
}

/**
 * Splits a table into blocks of about equal size that each have the header and stay on one page.
 * The print renderer of iOS cannot be relied on to repeat a `thead`.
 */
function renderBlocks({ columns, rows }: ReportTable): Html[] {
  const blockCount = Math.ceil(rows.length / MAX_BLOCK_ROW_COUNT);
  const getStartIndex = (blockIndex: number): number =>
    Math.round((blockIndex * rows.length) / blockCount);
  return Array.from({ length: blockCount }, (_, index) =>
    renderBlock(columns, rows.slice(getStartIndex(index), getStartIndex(index + 1))),
  );
}

export function renderSection(
  { id, caption, chart, table }: ReportSection,
  dateFormatter: DateFormatter,
): Html {
  const title = getSectionTitle(id);
  const [firstBlock, ...otherBlocks] = renderBlocks(table);
  const isShort = otherBlocks.length === 0;
  return html`<section class="${isShort && 'unbroken'}">
    <div class="unbroken">
      <h2>${title}</h2>
      <p class="muted">${caption}</p>
      ${chart ? renderChart(chart, dateFormatter) : firstBlock}
    </div>
    ${chart && firstBlock} ${otherBlocks}
  </section>`;
}
