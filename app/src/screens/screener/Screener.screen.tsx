import { DISCLAIMER_LINE } from '@content/disclaimer';
import { CURRENT_QUESTIONNAIRE } from '@content/screener/questionnaires';
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Ruler from 'lucide-react-native/icons/ruler';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Footnote } from '@/components/Footnote';
import { HeroCard, HeroIntroduction } from '@/components/HeroCard';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';

import { ChecklistIllustration } from './components/ChecklistIllustration';

export function ScreenerScreen(): ReactElement {
  const navigation = useNavigation();
  const { title, introduction, questions } = CURRENT_QUESTIONNAIRE;
  return (
    <Screen
      header={<Header title="Risk screener" />}
      footer={<Button label="Start" onPress={() => navigation.navigate('ScreenerQuestions')} />}
    >
      <HeroCard className="gap-2 p-5 pb-0">
        <HeroIntroduction title={title}>{introduction}</HeroIntroduction>
        <ChecklistIllustration />
      </HeroCard>
      <ListGroup>
        <ListRow
          icon={Timer}
          title="About 2 minutes"
          description={`Up to ${questions.length} short questions`}
        />
        <ListRow
          icon={Ruler}
          tone="orange"
          title="Have a tape measure ready"
          description="You don’t need a blood test"
        />
        <ListRow
          icon={Lock}
          tone="blue"
          title="Worked out on your phone"
          description="You choose whether to save it"
        />
      </ListGroup>
      <Footnote>{DISCLAIMER_LINE}</Footnote>
    </Screen>
  );
}
