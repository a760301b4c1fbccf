import { html, type Html, type HtmlValue } from '../../html/html';
import type {
  FlagSummary,
  MedicineSummary,
  ReportFact,
  ReportSummary,
  ScoreSummary,
} from '../report';
import { REPORT_TEXTS } from '../reportTexts';

function renderScore({ name, result }: ScoreSummary): Html {
  if (!result) {
    return html`<div class="score">
      <div>
        <h3>${name}</h3>
        <p class="muted">${REPORT_TEXTS.noScore}</p>
      </div>
    </div>`;
  }
  const { value, band, tone, date, inputs, notes } = result;
  const inputItems = inputs.map(
    (input, index) => html`<span>${input}${index < inputs.length - 1 && ' ·'}</span> `,
  );
  return html`<div class="score">
    <div>
      <h3>${name}</h3>
      <p class="result"><strong>${value}</strong><span class="band ${tone}">${band}</span></p>
      <p class="small">${date}</p>
    </div>
    <div class="inputs">
      <p>${inputItems}</p>
      <p class="muted">${notes.join('. ')}</p>
    </div>
  </div>`;
}

function renderFlag({ title, detail, isUrgent }: FlagSummary): Html {
  return html`<li>
    <strong>${title} ${isUrgent && html`<span class="band danger">Urgent</span>`}</strong>
    <span>${detail}</span>
  </li>`;
}

function renderMedicine({ name, schedule, percentage, takenCount }: MedicineSummary): Html {
  return html`<li>
    <strong>${name}</strong>
    <span>${schedule}</span>
    <span>${percentage !== null && html`<strong>${percentage}</strong> · `}${takenCount}</span>
  </li>`;
}

function renderTiles(facts: ReportFact[]): Html {
  const tiles = facts.map(
    ({ label, value, caption }) =>
      html`<div>
        <p class="small">${label}</p>
        <strong>${value}</strong>
        <p class="muted small">${caption}</p>
      </div>`,
  );
  return html`<div class="tiles">${tiles}</div>`;
}

function renderRows(rows: Html[], emptyText: string): Html {
  return rows.length > 0
    ? html`<ul class="rows">
        ${rows}
      </ul>`
    : html`<p class="muted">${emptyText}</p>`;
}

function renderMedicines(medicines: MedicineSummary[]): Html {
  const note = html`<p class="muted small">${REPORT_TEXTS.unmarkedDoses}</p>`;
  return html`${renderRows(medicines.map(renderMedicine), REPORT_TEXTS.noMedicines)}
  ${medicines.length > 0 && note}`;
}

function renderAlcohol(facts: ReportFact[]): Html {
  return facts.length > 0
    ? html`${renderTiles(facts)}
        <p class="muted small">${REPORT_TEXTS.alcoholUnit}</p>`
    : html`<p class="muted">${REPORT_TEXTS.noAlcohol}</p>`;
}

/** Returns null, without the heading, if there is no `content`. */
function renderPart(title: string, content: HtmlValue): Html | null {
  return content
    ? html`<div class="unbroken">
        <h2>${title}</h2>
        ${content}
      </div>`
    : null;
}

export function renderSummary({
  scores,
  flags,
  latestReadings,
  medicines,
  alcohol,
  questions,
}: ReportSummary): Html {
  const questionItems = questions.map((question) => html`<li>${question}</li>`);
  const parts = [
    renderPart(
      REPORT_TEXTS.scores,
      scores && html`<div class="scores">${scores.map(renderScore)}</div>`,
    ),
    renderPart(
      REPORT_TEXTS.flags,
      flags && renderRows(flags.map(renderFlag), REPORT_TEXTS.noFlags),
    ),
    renderPart(REPORT_TEXTS.medicines, medicines && renderMedicines(medicines)),
    renderPart(REPORT_TEXTS.alcohol, alcohol && renderAlcohol(alcohol)),
    renderPart(
      REPORT_TEXTS.questions,
      questions.length > 0 &&
        html`<ol class="questions">
          ${questionItems}
        </ol>`,
    ),
    renderPart(
      REPORT_TEXTS.latestReadings,
      latestReadings.length > 0 && renderTiles(latestReadings),
    ),
  ];
  return html`${parts}`;
}
