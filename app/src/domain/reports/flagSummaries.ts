import { hasVeryHighEnzyme, listCautions } from '../calculators/cautions';
import { groupItems } from '../lists/groupItems';
import type { FlagId } from '../measurements/flags';
import { MEASUREMENT_KINDS, type MeasurementKind } from '../measurements/measurement';
import { formatMeasurement } from '../measurements/measurementDisplay';
import { formatCount } from '../text/formatCount';
import type { FlagSummary } from './report';
import { listMeasurements, type ReportContext } from './reportRecords';

/** Each title states the flag's rule, which a clinician cannot look up in the app. */
const FLAG_TITLES: Record<FlagId, string> = {
  bpElevated: 'Systolic 140 to 179 or diastolic 90 to 119 mmHg',
  bpVeryHigh: 'Systolic from 180 or diastolic from 120 mmHg',
  glucoseHigh: 'Glucose above 11.1 mmol/L (200 mg/dL)',
  glucoseLow: 'Glucose 3.0 to 3.8 mmol/L (54 to 69 mg/dL)',
  glucoseVeryLow: 'Glucose below 3.0 mmol/L (54 mg/dL)',
  weightLoss: 'Weight down over 5% within 30 days',
  weightGain: 'Weight up over 5% within 30 days',
  weightRapidGain: 'Weight up 2.3 kg (5 lb) or more within 7 days',
  alcoholHigh: 'Alcohol above 14 units in 7 days',
};

function listMeasurementFlags(context: ReportContext, kind: MeasurementKind): FlagSummary[] {
  const entries = listMeasurements(context, kind);
  const occurrences = entries.flatMap((entry) => entry.flags.map((flag) => ({ entry, flag })));
  return [...groupItems(occurrences, ({ flag }) => flag.id).values()].map((group) => {
    const { entry, flag } = group.at(-1)!;
    const date = context.dateFormatter.formatDate(entry.localDate);
    return {
      title: FLAG_TITLES[flag.id],
      detail:
        kind === 'alcohol'
          ? `Most recently in the 7 days to ${date}`
          : `${group.length} of ${formatCount(entries.length, 'reading')}, last on ${date} (${formatMeasurement(entry, context.profile.units)})`,
      isUrgent: flag.severity === 'urgent',
    };
  });
}

/** A calculation is saved without a blood test, so its inputs count too. */
function listEnzymeFlags(context: ReportContext): FlagSummary[] {
  const { records, range, sectionIds, dateFormatter } = context;
  const tests = sectionIds.includes('bloodTests') ? records.bloodTests.listRange(range) : [];
  const calculations = sectionIds.includes('scores') ? records.calculations.listRange(range) : [];
  const latestDate = [
    ...tests.filter(({ values }) => hasVeryHighEnzyme(values)),
    ...calculations.filter((score) => listCautions(score).includes('veryHighEnzyme')),
  ]
    .map(({ localDate }) => localDate)
    .sort()
    .at(-1);
  if (latestDate === undefined) return [];
  const detail = `Most recently in the blood test of ${dateFormatter.formatDate(latestDate)}`;
  return [{ title: 'AST or ALT above 400 U/L', detail, isUrgent: true }];
}

/**
 * Returns the period's flags, the urgent ones first, or null if there are none and the report has
 * neither blood tests nor a measurement that can be flagged.
 */
export function listFlagSummaries(context: ReportContext): FlagSummary[] | null {
  const { sectionIds } = context;
  const kinds = MEASUREMENT_KINDS.filter((kind) => kind !== 'hr' && sectionIds.includes(kind));
  const flags = [
    ...listEnzymeFlags(context),
    ...kinds.flatMap((kind) => listMeasurementFlags(context, kind)),
  ];
  if (flags.length === 0 && kinds.length === 0 && !sectionIds.includes('bloodTests')) return null;
  return [
    ...flags.filter(({ isUrgent }) => isUrgent),
    ...flags.filter(({ isUrgent }) => !isUrgent),
  ];
}
