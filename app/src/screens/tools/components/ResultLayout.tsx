import { CALCULATOR_ARTICLE_IDS } from '@content/articleLinks';
import { CALCULATOR_TEXTS, CAUTION_TEXTS, getBandText } from '@content/calculatorTexts';
import { DISCLAIMER_LINE } from '@content/disclaimer';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { BulletList } from '@/components/BulletList';
import { DetailCard } from '@/components/DetailCard';
import { Footnote } from '@/components/Footnote';
import { VeryHighEnzymeNotice } from '@/components/labs/VeryHighEnzymeNotice';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ArticleRow } from '@/components/learn/ArticleRow';
import { ListGroup } from '@/components/ListGroup';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { listCautions, type CautionId } from '@/domain/calculators/cautions';

import { PreviousScoreCard } from './PreviousScoreCard';
import { ScoreCard } from './ScoreCard';

/** These change how the score must be read, so they appear above it. */
const LEADING_CAUTION_IDS: CautionId[] = ['veryHighEnzyme', 'under35'];

interface ResultLayoutProps extends ComponentProps<typeof ScoreCard> {
  headerActions?: ReactNode;
  footer?: ReactNode;
}

export function ResultLayout({
  score,
  labUnitIds,
  headerActions,
  footer,
}: ResultLayoutProps): ReactElement {
  const cautionIds = listCautions(score);
  return (
    <Screen
      header={
        <Header
          title={`Your ${CALCULATOR_TEXTS[score.kind].name} result`}
          actions={headerActions}
        />
      }
      footer={footer}
    >
      {cautionIds.includes('veryHighEnzyme') && <VeryHighEnzymeNotice />}
      {cautionIds.includes('under35') && <Notice {...CAUTION_TEXTS.under35} />}
      <ScoreCard score={score} labUnitIds={labUnitIds} />
      <Footnote>{DISCLAIMER_LINE}</Footnote>
      <PreviousScoreCard score={score} />
      <DetailCard icon={Stethoscope} title="What to ask your doctor">
        <BulletList items={getBandText(score).questions} />
      </DetailCard>
      <ListGroup>
        <ArticleRow articleId={CALCULATOR_ARTICLE_IDS[score.kind]} />
      </ListGroup>
      <DetailCard icon={Lightbulb} tone="warning" title="Good to know">
        {cautionIds
          .filter((id) => !LEADING_CAUTION_IDS.includes(id))
          .map((id) => (
            <View key={id}>
              <Text className="font-medium">{CAUTION_TEXTS[id].title}</Text>
              <Text variant="caption">{CAUTION_TEXTS[id].body}</Text>
            </View>
          ))}
      </DetailCard>
    </Screen>
  );
}
