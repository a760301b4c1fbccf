import type { ChartData } from '../../charts/chartData';
import { createPositionScale } from '../../charts/timeSeries';
import { MEASURED_FIELD_IDS, type BloodTest } from '../../labs/bloodTest';
import { LAB_FIELDS } from '../../labs/labFields';
import { formatCount } from '../../text/formatCount';
import { formatQuantity, getDisplayParts, getUnit } from '../../units/quantity';
import type { ReportSection } from '../report';
import type { ReportContext } from '../reportRecords';

const MIN_ALT_AXIS_SPAN = 20;

/** Returns null for fewer than two values, which show no trend. */
function createAltChart(
  { range, dateFormatter }: ReportContext,
  tests: BloodTest[],
): ChartData | null {
  const results = tests.flatMap(({ localDate, values: { alt } }) =>
    alt === null ? [] : [{ localDate, alt }],
  );
  if (results.length < 2) return null;

  const unit = getUnit(LAB_FIELDS.alt);
  const getPosition = createPositionScale(range);
  const labels = results.map(({ localDate, alt }) => ({
    title: formatQuantity(alt, unit),
    caption: dateFormatter.formatDate(localDate),
  }));
  return {
    shape: 'line',
    range,
    series: [
      results.map(({ localDate, alt }) => ({ position: getPosition(localDate), value: alt })),
    ],
    thresholds: [],
    minAxisSpan: MIN_ALT_AXIS_SPAN,
    legend: `ALT in ${unit.symbol}`,
    summary: `ALT chart: ${labels.map(({ title, caption }) => `${title} on ${caption}`).join('; ')}.`,
    formatAxisValue: String,
    getPointLabel: (index) => labels[index]!,
  };
}

/** A field has a column if any test has its value, in the unit of the latest such test. */
export function createBloodTestSection(context: ReportContext): ReportSection | null {
  const tests = context.records.bloodTests.listRange(context.range);
  if (tests.length === 0) return null;

  const fields = MEASURED_FIELD_IDS.flatMap((id) => {
    const latestTest = tests.findLast(({ values }) => values[id] !== null);
    return latestTest ? [{ id, unit: getUnit(LAB_FIELDS[id], latestTest.unitIds[id]) }] : [];
  });
  return {
    id: 'bloodTests',
    caption: `${formatCount(tests.length, 'test')}, copied from lab reports.`,
    chart: createAltChart(context, tests),
    table: {
      columns: [
        { label: 'Date', width: 5 },
        ...fields.map(({ id, unit }) => ({
          label: LAB_FIELDS[id].label,
          unit: unit.symbol,
          width: 4,
          isValue: true,
        })),
      ],
      rows: tests.map(({ localDate, values }) => [
        context.dateFormatter.formatDate(localDate),
        ...fields.map(({ id, unit }) =>
          values[id] === null ? '' : getDisplayParts(values[id], unit)[0].text,
        ),
      ]),
    },
  };
}
