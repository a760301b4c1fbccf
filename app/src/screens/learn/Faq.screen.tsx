import { DISCLAIMER_LINE } from '@content/disclaimer';
import { CATEGORY_TEXTS, FAQ_GROUPS, FAQ_ITEMS } from '@content/library';
import type { StaticScreenProps } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';

import { Footnote } from '@/components/Footnote';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ListGroup } from '@/components/ListGroup';
import { SectionHeading } from '@/components/SectionHeading';
import { CATEGORY_IDS } from '@/domain/learn/article';

import { FaqRow } from './components/FaqRow';
import { VoiceStatusBar } from './components/VoiceStatusBar';
import { useRemainingAnswerCount } from './hooks/useRemainingAnswerCount';
import { useVoiceAnswers } from './hooks/useVoiceAnswers';

/** The item with `faqId` moves to the top, expanded. */
export function FaqScreen({ route }: StaticScreenProps<{ faqId?: string }>): ReactElement {
  const voiceAnswers = useVoiceAnswers();
  const remainingCount = useRemainingAnswerCount();
  const selectedItem = FAQ_ITEMS.find(({ id }) => id === route.params.faqId);
  const isSpeaking = voiceAnswers.activeFaqId !== null;
  const rowProps = { voiceAnswers, isVoiceLocked: remainingCount === 0 };

  return (
    <Screen
      header={<Header title="Common questions" />}
      footer={
        (isSpeaking || Number.isFinite(remainingCount)) && (
          <VoiceStatusBar
            remainingCount={remainingCount}
            isSpeaking={isSpeaking}
            onStop={voiceAnswers.stopAnswer}
          />
        )
      }
    >
      {selectedItem && (
        <ListGroup>
          <FaqRow item={selectedItem} isInitiallyExpanded {...rowProps} />
        </ListGroup>
      )}
      {CATEGORY_IDS.map((categoryId) => (
        <Fragment key={categoryId}>
          <SectionHeading>{CATEGORY_TEXTS[categoryId].title}</SectionHeading>
          <ListGroup>
            {FAQ_GROUPS[categoryId].items
              .filter((item) => item !== selectedItem)
              .map((item) => (
                <FaqRow key={item.id} item={item} {...rowProps} />
              ))}
          </ListGroup>
        </Fragment>
      ))}
      <Footnote>{DISCLAIMER_LINE}</Footnote>
    </Screen>
  );
}
