import { BAND_LABELS, CALCULATOR_TEXTS } from '@content/calculatorTexts';
import { getQuestionnaire } from '@content/screener/questionnaires';

import { CALCULATOR_KINDS } from '../../calculators/calculation';
import { formatScore } from '../../calculators/scoreDisplay';
import { listScores } from '../../calculators/scoreHistory';
import { createFib4Chart } from '../../charts/fib4Chart';
import { compareIsoStrings } from '../../records/record';
import { formatCount } from '../../text/formatCount';
import type { ReportSection } from '../report';
import type { ReportContext } from '../reportRecords';
import { describeScreenerResult, listScoreInputs } from '../scoreSummaries';

const INPUT_SEPARATOR = ' · ';

export function createScoreSection(context: ReportContext): ReportSection | null {
  const { records, range, profile, dateFormatter } = context;
  const calculations = records.calculations.listRange(range);
  const bloodTests = records.bloodTests.listRange(range);
  const scores = CALCULATOR_KINDS.flatMap((kind) => listScores(kind, calculations, bloodTests));

  const results = [
    ...scores.map((score) => ({
      localDate: score.localDate,
      name: CALCULATOR_TEXTS[score.kind].name,
      value: formatScore(score),
      band: BAND_LABELS[score.band],
      inputs: listScoreInputs(score, profile.units),
    })),
    ...records.screenerResults.listRange(range).map((result) => ({
      ...describeScreenerResult(context, result),
      localDate: result.localDate,
      name: getQuestionnaire(result.questionnaireVersion).title,
    })),
  ].sort((first, second) => compareIsoStrings(first.localDate, second.localDate));
  if (results.length === 0) return null;

  const fib4Scores = scores.filter(({ kind }) => kind === 'fib4');
  return {
    id: 'scores',
    caption: `${formatCount(results.length, 'result')}. A score is an estimate, not a diagnosis.`,
    chart: fib4Scores.length > 1 ? createFib4Chart(fib4Scores, range, dateFormatter) : null,
    table: {
      columns: [
        { label: 'Date', width: 13 },
        { label: 'Score', width: 13 },
        { label: 'Result', width: 21, isValue: true },
        { label: 'Inputs', width: 53 },
      ],
      rows: results.map(({ localDate, name, value, band, inputs }) => [
        dateFormatter.formatDate(localDate),
        name,
        `${value}, ${band.toLowerCase()}`,
        inputs.join(INPUT_SEPARATOR),
      ]),
    },
  };
}
