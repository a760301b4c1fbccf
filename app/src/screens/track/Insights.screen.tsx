import type { ReactElement } from 'react';

import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { useIsPro } from '@/stores/useIsPro';

import { InsightsContent } from './components/insights/InsightsContent';
import { InsightsOffer } from './components/insights/InsightsOffer';

export function InsightsScreen(): ReactElement {
  return (
    <Screen header={<Header title="Insights" />}>
      {useIsPro() ? <InsightsContent /> : <InsightsOffer />}
    </Screen>
  );
}
