import { DISCLAIMER_LINE } from '@content/disclaimer';
import { getQuestionnaire } from '@content/screener/questionnaires';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement, ReactNode } from 'react';

import { BulletList } from '@/components/BulletList';
import { DetailCard } from '@/components/DetailCard';
import { Footnote } from '@/components/Footnote';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ArticleRow } from '@/components/learn/ArticleRow';
import { ListGroup } from '@/components/ListGroup';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { WarningSignsButton } from '@/components/WarningSignsButton';
import type { Draft } from '@/domain/records/record';
import { listCaveats } from '@/domain/screener/scoring';
import type { ScreenerResult } from '@/domain/screener/screenerResult';

import { AnswersCard } from './AnswersCard';
import { HepatitisTestingCard } from './HepatitisTestingCard';
import { LatestFib4Card } from './LatestFib4Card';
import { ScreenerScoreCard } from './ScreenerScoreCard';

interface ScreenerResultLayoutProps {
  result: Draft<ScreenerResult>;
  /** Opens the FIB-4 calculator. */
  calculatorButton: ReactNode;
  headerActions?: ReactNode;
  footer?: ReactNode;
}

/** Takes every text from the questionnaire version that scored `result`. */
export function ScreenerResultLayout({
  result,
  calculatorButton,
  headerActions,
  footer,
}: ScreenerResultLayoutProps): ReactElement {
  const questionnaire = getQuestionnaire(result.questionnaireVersion);
  const { bandTexts, hepatitisTesting, limitations, source } = questionnaire;

  return (
    <Screen header={<Header title={questionnaire.title} actions={headerActions} />} footer={footer}>
      <ScreenerScoreCard questionnaire={questionnaire} result={result} />
      {listCaveats(questionnaire, result.answers).map(({ title, text, linksToWarningSigns }) => (
        <Notice
          key={title}
          tone={linksToWarningSigns ? 'warning' : 'blue'}
          title={title}
          body={text}
        >
          {linksToWarningSigns && <WarningSignsButton leadingSectionId="alcoholWithdrawal" />}
        </Notice>
      ))}
      <Footnote>{DISCLAIMER_LINE}</Footnote>
      <DetailCard icon={Stethoscope} title="What to do next">
        <Text>{bandTexts[result.band].advice}</Text>
        <Text variant="caption">Already had a blood test?</Text>
        {calculatorButton}
      </DetailCard>
      <LatestFib4Card />
      <ListGroup>
        <ArticleRow articleId="fatty-liver" />
      </ListGroup>
      <AnswersCard questionnaire={questionnaire} answers={result.answers} />
      <DetailCard icon={Lightbulb} tone="warning" title={limitations.title}>
        <BulletList items={limitations.items} />
        <Text variant="footnote" selectable>
          Source: {source.citation}
        </Text>
      </DetailCard>
      <HepatitisTestingCard {...hepatitisTesting} />
      <ListGroup>
        <ArticleRow articleId="hepatitis-tests-and-vaccines" />
      </ListGroup>
    </Screen>
  );
}
