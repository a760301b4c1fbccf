import { useNavigation } from '@react-navigation/native';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import FileText from 'lucide-react-native/icons/file-text';
import TestTube from 'lucide-react-native/icons/test-tube';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { MEASUREMENT_KINDS } from '@/domain/measurements/measurement';
import { useIsPro } from '@/stores/useIsPro';
import { useIsLargeText } from '@/theme/useIsLargeText';

import { ShortcutTile } from './components/ShortcutTile';
import { SummaryCard } from './components/SummaryCard';

export function TrackScreen(): ReactElement {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const isLargeText = useIsLargeText();

  return (
    <Screen header={<TabHeader title="Track" caption="Last 30 days" />}>
      <View className={isLargeText ? 'gap-2' : 'flex-row gap-2.5'}>
        <ShortcutTile
          icon={TestTube}
          tone="danger"
          label="Blood tests"
          onPress={() => navigation.navigate('BloodTests')}
        />
        <ShortcutTile
          icon={ChartSpline}
          tone="accent"
          label="Insights"
          isLocked={!isPro}
          onPress={() => navigation.navigate('Insights')}
        />
        <ShortcutTile
          icon={FileText}
          tone="blue"
          label="Reports"
          onPress={() => navigation.navigate('Reports')}
        />
      </View>
      {MEASUREMENT_KINDS.map((kind) => (
        <SummaryCard key={kind} kind={kind} />
      ))}
    </Screen>
  );
}
