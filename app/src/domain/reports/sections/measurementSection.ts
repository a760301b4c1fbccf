import type { ChartData } from '../../charts/chartData';
import { countRangeDays } from '../../charts/chartPeriod';
import { createMeasurementChart, getMeasurementLabel } from '../../charts/measurementChart';
import { getMonth } from '../../dates/localDate';
import { groupItems } from '../../lists/groupItems';
import type { MeasurementKind } from '../../measurements/measurement';
import {
  calculateAverage,
  formatMeasurement,
  getMeasurementUnit,
  sumValues,
} from '../../measurements/measurementDisplay';
import { formatCount } from '../../text/formatCount';
import type { ReportSection, ReportTable } from '../report';
import { listMeasurements, type FlaggedMeasurement, type ReportContext } from '../reportRecords';

/** A longer period has one row per month, so that its report stays readable. */
const MAX_ITEMIZED_DAY_COUNT = 366;

function createEntryTable(
  { dateFormatter, profile }: ReportContext,
  kind: MeasurementKind,
  entries: FlaggedMeasurement[],
): ReportTable {
  return {
    columns: [
      { label: 'Date', width: 15 },
      { label: 'Time', width: 11 },
      { label: getMeasurementLabel(kind), width: 17, isValue: true },
      { label: 'Flag', width: 16, isValue: true },
      { label: 'Note', width: 41 },
    ],
    rows: entries.map((entry) => [
      dateFormatter.formatDate(entry.localDate),
      dateFormatter.formatTime(entry.localTime),
      formatMeasurement(entry, profile.units),
      entry.flags.map(({ label }) => (kind === 'alcohol' ? `${label} week` : label)).join(', '),
      entry.note ?? '',
    ]),
  };
}

/** Returns the average, or for alcohol the total, then the lowest and the highest entry. */
function listStatistics(
  { profile: { units } }: ReportContext,
  entries: FlaggedMeasurement[],
): string[] {
  const sortedEntries = [...entries].sort((first, second) => first.value1 - second.value1);
  const lowest = sortedEntries[0]!;
  const aggregate =
    lowest.kind === 'alcohol'
      ? { ...lowest, value1: sumValues(entries) }
      : calculateAverage(entries, units)!;
  return [aggregate, lowest, sortedEntries.at(-1)!].map((value) => formatMeasurement(value, units));
}

function createMonthTable(
  context: ReportContext,
  kind: MeasurementKind,
  entries: FlaggedMeasurement[],
): ReportTable {
  return {
    columns: [
      { label: 'Month', width: 15 },
      { label: 'Entries', width: 11 },
      {
        label: `${kind === 'alcohol' ? 'Total' : 'Average'} ${getMeasurementLabel(kind).toLowerCase()}`,
        width: 25,
        isValue: true,
      },
      { label: 'Lowest', width: 19 },
      { label: 'Highest', width: 19 },
      { label: 'Flagged', width: 11, isValue: true },
    ],
    rows: [...groupItems(entries, ({ localDate }) => getMonth(localDate))].map(([month, group]) => [
      context.dateFormatter.formatShortMonth(month),
      String(group.length),
      ...listStatistics(context, group),
      String(group.filter(({ flags }) => flags.length > 0).length || ''),
    ]),
  };
}

/** Adds the unit to the legend, because a printed chart cannot show a value on touch. */
function createChart(
  { range, dateFormatter, profile: { units } }: ReportContext,
  kind: MeasurementKind,
  measurements: FlaggedMeasurement[],
): ChartData {
  const chart = createMeasurementChart({ kind, measurements, range, units, dateFormatter });
  if (kind === 'alcohol') return chart;
  const { symbol, minor } = getMeasurementUnit(kind, units);
  const unitText = minor ? `${symbol} and ${minor.symbol}` : symbol;
  const legend = `${getMeasurementLabel(kind)} in ${unitText}. ${chart.legend ?? ''}`.trim();
  return { ...chart, legend };
}

export function createMeasurementSection(
  context: ReportContext,
  kind: MeasurementKind,
): ReportSection | null {
  const entries = listMeasurements(context, kind);
  if (entries.length === 0) return null;

  const isItemized = countRangeDays(context.range) <= MAX_ITEMIZED_DAY_COUNT;
  const [aggregate, lowest, highest] = listStatistics(context, entries);
  const statistics =
    kind === 'alcohol'
      ? `${formatCount(entries.length, 'entry', 'entries')}, ${aggregate} in all.`
      : `${formatCount(entries.length, 'reading')}. Average ${aggregate}, lowest ${lowest}, highest ${highest}${kind === 'bp' ? ' (by systolic)' : ''}.`;
  return {
    id: kind,
    caption: isItemized ? statistics : `${statistics} Shown by month.`,
    chart: createChart(context, kind, entries),
    table: (isItemized ? createEntryTable : createMonthTable)(context, kind, entries),
  };
}
