import type { ChartData } from '../../charts/chartData';
import { createChartLayout, type AxisMark } from '../../charts/chartLayout';
import {
  DATE_LABEL_ANCHORS,
  getBarWidth,
  getPlotOffset,
  PLOT_MARGIN,
  type Plot,
} from '../../charts/plot';
import type { ChartPoint } from '../../charts/timeSeries';
import type { DateFormatter } from '../../dates/dateFormatter';
import { html, type Html } from '../../html/html';
import { roundToDecimals } from '../../numbers/precision';

const PLOT_SIZE = { width: 466, height: 84 };
const VIEW_BOX = '0 0 515 112';
const DATE_LABEL_Y = 107;
const MAX_BAR_WIDTH = 24;
/** Above this count, dots would merge into the line. */
const MAX_DOT_COUNT = 100;

function getCoordinates(plot: Plot, point: ChartPoint): { x: number; y: number } {
  const { x, y } = getPlotOffset(plot, point);
  return { x: roundToDecimals(x, 1), y: roundToDecimals(y, 1) };
}

function renderMark(plot: Plot, { value, label }: AxisMark, className: string): Html {
  const { x, y } = getCoordinates(plot, { position: 1, value });
  return html`<line class="${className}" x1="${PLOT_MARGIN}" x2="${x}" y1="${y}" y2="${y}" />
    <text class="${className}-label" x="${x + 6}" y="${y + 3}">${label}</text>`;
}

function renderBars(plot: Plot, points: ChartPoint[]): Html[] {
  const width = Math.min(getBarWidth(plot, points.length), MAX_BAR_WIDTH);
  return points.map((point) => {
    const { x, y } = getCoordinates(plot, point);
    const height = PLOT_MARGIN + plot.height - y;
    return html`<rect
      class="mark"
      x="${x - width / 2}"
      y="${y}"
      width="${width}"
      height="${height}"
      rx="1.5"
    />`;
  });
}

function renderLine(plot: Plot, run: ChartPoint[], hasDots: boolean): Html {
  const coordinates = run.map((point) => getCoordinates(plot, point));
  const dots = hasDots || run.length === 1 ? coordinates : [];
  return html`<polyline class="line" points="${coordinates.map(({ x, y }) => `${x},${y} `)}" />
    ${dots.map(({ x, y }) => html`<circle class="mark" cx="${x}" cy="${y}" r="1.6" />`)}`;
}

export function renderChart(chart: ChartData, dateFormatter: DateFormatter): Html {
  const { plot, runsBySeries, ticks, thresholds, dateLabels } = createChartLayout(
    chart,
    PLOT_SIZE,
    dateFormatter,
  );
  const hasDots = chart.series.every((points) => points.length <= MAX_DOT_COUNT);
  const shapes =
    chart.shape === 'bars'
      ? renderBars(plot, chart.series.flat())
      : runsBySeries.flat().map((run) => renderLine(plot, run, hasDots));
  const dates = dateLabels.map((label, index) => {
    const x = PLOT_MARGIN + (plot.width * index) / 2;
    return html`<text x="${x}" y="${DATE_LABEL_Y}" text-anchor="${DATE_LABEL_ANCHORS[index]}"
      >${label}</text
    >`;
  });

  return html`<figure>
    <svg viewBox="${VIEW_BOX}" role="img" aria-label="${chart.summary}">
      ${ticks.map((tick) => renderMark(plot, tick, 'grid'))} ${shapes}
      ${thresholds.map((threshold) => renderMark(plot, threshold, 'threshold'))} ${dates}
    </svg>
    <figcaption class="muted small">${chart.legend}</figcaption>
  </figure>`;
}
