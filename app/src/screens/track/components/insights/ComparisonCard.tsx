import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useMemo, type ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { getPreviousRange } from '@/domain/charts/chartPeriod';
import { isInRange, type DateRange } from '@/domain/dates/localDate';
import {
  comparePeriods,
  type InsightTopic,
  type PeriodRecords,
} from '@/domain/insights/periodComparison';
import { preventBreaksAfterNumbers } from '@/domain/text/preventBreaksAfterNumbers';
import { useProfile } from '@/stores/useProfile';
import { useScores } from '@/stores/useScores';
import { useServices } from '@/stores/useServices';
import { useSnapshot } from '@/stores/useSnapshot';
import { ACTION_APPEARANCES, type Appearance } from '@/theme/actionAppearance';
import { MEASUREMENT_APPEARANCES } from '@/theme/measurementAppearance';
import { CALCULATOR_APPEARANCES } from '@/theme/scoreAppearance';

const TOPIC_APPEARANCES: Record<InsightTopic, Omit<Appearance, 'label'>> = {
  habits: { icon: CalendarCheck, tone: 'success' },
  alcoholFree: ACTION_APPEARANCES.alcoholFree,
  alcohol: MEASUREMENT_APPEARANCES.alcohol,
  weight: MEASUREMENT_APPEARANCES.weight,
  bp: MEASUREMENT_APPEARANCES.bp,
  glucose: MEASUREMENT_APPEARANCES.glucose,
  fib4: CALCULATOR_APPEARANCES.fib4,
};

export function ComparisonCard({
  range: { startDate, endDate },
}: {
  range: DateRange;
}): ReactElement {
  const { database } = useServices();
  const { units } = useProfile();
  const actionLogs = useSnapshot(database.actionLogs);
  const weights = useSnapshot(database.measurements.weight);
  const bloodPressures = useSnapshot(database.measurements.bp);
  const glucoseReadings = useSnapshot(database.measurements.glucose);
  const alcoholEntries = useSnapshot(database.measurements.alcohol);
  const fib4Scores = useScores('fib4');

  const insights = useMemo(() => {
    function readRecords(range: DateRange): PeriodRecords {
      return {
        actionLogs: actionLogs.listRange(range),
        weights: weights.listRange(range),
        bloodPressures: bloodPressures.listRange(range),
        glucoseReadings: glucoseReadings.listRange(range),
        alcoholEntries: alcoholEntries.listRange(range),
        fib4Scores: fib4Scores.filter(({ localDate }) => isInRange(localDate, range)),
      };
    }
    const range = { startDate, endDate };
    return comparePeriods(readRecords(range), readRecords(getPreviousRange(range)), units);
  }, [
    actionLogs,
    alcoholEntries,
    bloodPressures,
    endDate,
    fib4Scores,
    glucoseReadings,
    startDate,
    units,
    weights,
  ]);

  return (
    <ListGroup>
      {insights.length === 0 && (
        <ListRow
          icon={CalendarCheck}
          tone="muted"
          title="Nothing to compare yet"
          description="Log habits and measurements, and a summary appears here"
        />
      )}
      {insights.map(({ topic, statement, comparison }) => (
        <ListRow
          key={topic}
          icon={TOPIC_APPEARANCES[topic].icon}
          tone={TOPIC_APPEARANCES[topic].tone}
          title={preventBreaksAfterNumbers(statement)}
          description={comparison}
        />
      ))}
    </ListGroup>
  );
}
