import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import TestTube from 'lucide-react-native/icons/test-tube';
import { useMemo, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/layout/Header';
import { ListScreen } from '@/components/layout/ListScreen';
import { ArticleRow } from '@/components/learn/ArticleRow';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { BandedValue } from '@/components/ScoreSummary';
import { formatScore } from '@/domain/calculators/scoreDisplay';
import { getBloodTestScore } from '@/domain/calculators/scoreHistory';
import { MEASURED_FIELD_IDS, type BloodTest } from '@/domain/labs/bloodTest';
import { LAB_FIELDS } from '@/domain/labs/labFields';
import { getDisplayParts, getUnit } from '@/domain/units/quantity';
import { useServices } from '@/stores/useServices';
import { useSnapshot } from '@/stores/useSnapshot';
import { BAND_APPEARANCES } from '@/theme/scoreAppearance';

const SUMMARY_VALUE_COUNT = 2;

function formatSummary({ values, unitIds }: BloodTest): string {
  const texts = MEASURED_FIELD_IDS.flatMap((id) => {
    const value = values[id];
    if (value === null) return [];
    const [{ text }] = getDisplayParts(value, getUnit(LAB_FIELDS[id], unitIds[id]));
    return `${LAB_FIELDS[id].label} ${text}`;
  });
  return texts.slice(0, SUMMARY_VALUE_COUNT).join(' · ');
}

export function BloodTestsScreen(): ReactElement {
  const navigation = useNavigation();
  const { database, dateFormatter } = useServices();
  const bloodTests = useSnapshot(database.bloodTests);
  const tests = useMemo(() => bloodTests.listAll().reverse(), [bloodTests]);

  function renderRow(test: BloodTest): ReactElement {
    const score = getBloodTestScore('fib4', test);
    return (
      <ListRow
        title={dateFormatter.formatDate(test.localDate)}
        description={formatSummary(test)}
        trailing={
          score && (
            <BandedValue {...BAND_APPEARANCES[score.band]} text={`FIB-4 ${formatScore(score)}`} />
          )
        }
        onPress={() => navigation.navigate('BloodTest', { id: test.id })}
      />
    );
  }

  return (
    <ListScreen
      header={<Header title="Blood tests" />}
      footer={
        <Button
          label="Add blood test"
          icon={Plus}
          onPress={() => navigation.navigate('BloodTestForm', {})}
        />
      }
      items={tests}
      renderRow={renderRow}
    >
      {tests.length === 0 && (
        <>
          <EmptyState
            icon={TestTube}
            tone="danger"
            title="No blood tests yet"
            body="Enter a lab report once. Sorrel works out FIB-4 and APRI, and shows each result beside the last ones."
          />
          <ListGroup>
            <ArticleRow articleId="liver-blood-tests" />
          </ListGroup>
        </>
      )}
    </ListScreen>
  );
}
