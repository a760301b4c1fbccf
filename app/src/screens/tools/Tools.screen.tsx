import { CALCULATOR_TEXTS } from '@content/calculatorTexts';
import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';

import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionHeading } from '@/components/SectionHeading';
import { WarningSignsRow } from '@/components/WarningSignsRow';
import { CALCULATOR_KINDS } from '@/domain/calculators/calculation';
import { CALCULATOR_APPEARANCES } from '@/theme/scoreAppearance';

import { Fib4HeroCard } from './components/Fib4HeroCard';

export function ToolsScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen header={<TabHeader title="Tools" caption="Understand your numbers" />}>
      <Fib4HeroCard />
      <SectionHeading>Check your risk</SectionHeading>
      <ListGroup>
        {CALCULATOR_KINDS.map((kind) => {
          const { label, icon, tone } = CALCULATOR_APPEARANCES[kind];
          return (
            <ListRow
              key={kind}
              icon={icon}
              tone={tone}
              title={label}
              description={CALCULATOR_TEXTS[kind].summary}
              onPress={() => navigation.navigate('Calculator', { kind })}
            />
          );
        })}
        <ListRow
          icon={ClipboardList}
          tone="orange"
          title="Risk screener"
          description="Your chance of fatty liver"
          onPress={() => navigation.navigate('Screener')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={History}
          tone="blue"
          title="Calculation history"
          description="The results you’ve saved"
          onPress={() => navigation.navigate('History')}
        />
        <WarningSignsRow />
      </ListGroup>
    </Screen>
  );
}
