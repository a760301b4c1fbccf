import { DISCLAIMER_LINE } from '@content/disclaimer';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import TestTube from 'lucide-react-native/icons/test-tube';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useRunWrite } from '@/components/feedback/useRunWrite';
import { useShowToast } from '@/components/feedback/useShowToast';
import { Footnote } from '@/components/Footnote';
import { IconButton } from '@/components/IconButton';
import { VeryHighEnzymeNotice } from '@/components/labs/VeryHighEnzymeNotice';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ArticleRow } from '@/components/learn/ArticleRow';
import { ListGroup } from '@/components/ListGroup';
import { SectionHeading } from '@/components/SectionHeading';
import { hasVeryHighEnzyme } from '@/domain/calculators/cautions';
import { MEASURED_FIELD_IDS, type BloodTest } from '@/domain/labs/bloodTest';
import { useServices } from '@/stores/useServices';
import { useSnapshot } from '@/stores/useSnapshot';

import { ScoreRow } from './components/bloodTests/ScoreRow';
import { ValueRow } from './components/bloodTests/ValueRow';

export function BloodTestScreen({ route }: StaticScreenProps<{ id: string }>): ReactElement {
  const navigation = useNavigation();
  const { database, dateFormatter } = useServices();
  const runWrite = useRunWrite();
  const showToast = useShowToast();
  const tests = useSnapshot(database.bloodTests).listAll();
  const index = tests.findIndex(({ id }) => id === route.params.id);
  const test = tests[index];

  function deleteTest(deletedTest: BloodTest): void {
    runWrite(() => {
      database.bloodTests.remove(deletedTest);
      showToast('Blood test deleted', { undo: () => database.bloodTests.save(deletedTest) });
      navigation.goBack();
    });
  }

  if (!test) {
    return (
      <Screen header={<Header title="Blood test" />}>
        <EmptyState
          icon={TestTube}
          tone="danger"
          title="This test was deleted"
          body="It’s no longer part of your record."
        >
          <Button
            label="See your blood tests"
            onPress={() => navigation.navigate('BloodTests', undefined, { pop: true })}
          />
        </EmptyState>
      </Screen>
    );
  }

  const { values, unitIds, localDate } = test;
  const editButton = (
    <IconButton
      icon={Pencil}
      accessibleLabel="Edit blood test"
      onPress={() => navigation.navigate('BloodTestForm', { saved: test })}
    />
  );
  return (
    <Screen header={<Header title={dateFormatter.formatDate(localDate)} actions={editButton} />}>
      {hasVeryHighEnzyme(values) && <VeryHighEnzymeNotice />}
      <ListGroup>
        <ScoreRow kind="fib4" test={test} />
        <ScoreRow kind="apri" test={test} />
      </ListGroup>
      <SectionHeading>Results</SectionHeading>
      <ListGroup>
        {MEASURED_FIELD_IDS.map((fieldId) => {
          const value = values[fieldId];
          return (
            value !== null && (
              <ValueRow
                key={fieldId}
                fieldId={fieldId}
                value={value}
                unitId={unitIds[fieldId]}
                earlierTests={tests.slice(0, index)}
              />
            )
          );
        })}
      </ListGroup>
      <Footnote>{`Normal ranges differ between labs, so use the ones on your report. ${DISCLAIMER_LINE}`}</Footnote>
      <ListGroup>
        <ArticleRow articleId="liver-blood-tests" />
      </ListGroup>
      <Button label="Delete blood test" variant="dangerText" onPress={() => deleteTest(test)} />
    </Screen>
  );
}
