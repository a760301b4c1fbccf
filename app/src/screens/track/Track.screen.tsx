import { useNavigation } from '@react-navigation/native';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import Lock from 'lucide-react-native/icons/lock';
import TestTube from 'lucide-react-native/icons/test-tube';
import type { ReactElement } from 'react';

import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { StatusChip } from '@/components/StatusChip';
import { MEASUREMENT_KINDS } from '@/domain/measurements/measurement';
import { useIsPro } from '@/stores/useIsPro';
import { useServices } from '@/stores/useServices';
import { useSnapshot } from '@/stores/useSnapshot';

import { SummaryCard } from './components/SummaryCard';

export function TrackScreen(): ReactElement {
  const navigation = useNavigation();
  const { database, dateFormatter } = useServices();
  const isPro = useIsPro();
  const latestTest = useSnapshot(database.bloodTests).findLatest();

  return (
    <Screen header={<TabHeader title="Track" caption="Last 30 days" />}>
      <ListGroup>
        <ListRow
          icon={TestTube}
          tone="danger"
          title="Blood tests"
          description={
            latestTest
              ? `Latest: ${dateFormatter.formatDate(latestTest.localDate)}`
              : 'Keep your lab results together'
          }
          onPress={() => navigation.navigate('BloodTests')}
        />
      </ListGroup>
      {MEASUREMENT_KINDS.map((kind) => (
        <SummaryCard key={kind} kind={kind} />
      ))}
      <ListGroup>
        <ListRow
          icon={ChartSpline}
          title="Insights"
          description="Your long-term trends"
          trailing={!isPro && <StatusChip icon={Lock} label="Pro" tone="accent" />}
          onPress={() => navigation.navigate('Insights')}
        />
      </ListGroup>
    </Screen>
  );
}
