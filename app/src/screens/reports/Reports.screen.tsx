import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Eye from 'lucide-react-native/icons/eye';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { PeriodSelector, type PeriodPreset } from '@/components/charts/PeriodSelector';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionHeading } from '@/components/SectionHeading';
import { getPeriodRange, type ChartPeriod } from '@/domain/charts/chartPeriod';
import { FREE_REPORT_DAY_COUNT, SECTION_IDS, type SectionId } from '@/domain/reports/reportOptions';
import { findFirstRecordDate } from '@/domain/reports/reportRecords';
import { useToday } from '@/stores/clock';
import { useIsPro } from '@/stores/useIsPro';
import { useServices } from '@/stores/useServices';

import { ReportHeroCard } from './components/ReportHeroCard';
import { SectionChooser } from './components/SectionChooser';
import { VisitDetailsCard } from './components/VisitDetailsCard';

const FREE_PERIOD: ChartPeriod = { kind: 'trailing', dayCount: FREE_REPORT_DAY_COUNT };
const PRESETS: PeriodPreset[] = [
  { value: 30, label: '30 days' },
  { value: FREE_REPORT_DAY_COUNT, label: '90 days' },
  { value: 365, label: 'Year' },
  { value: 'all', label: 'All' },
];

export function ReportsScreen(): ReactElement {
  const navigation = useNavigation();
  const { database } = useServices();
  const isPro = useIsPro();
  const [selectedPeriod, setSelectedPeriod] = useState<ChartPeriod>(FREE_PERIOD);
  const [selectedSectionIds, setSelectedSectionIds] = useState<readonly SectionId[]>(SECTION_IDS);

  const period = isPro ? selectedPeriod : FREE_PERIOD;
  const sectionIds = isPro ? selectedSectionIds : SECTION_IDS;
  const firstDate = isPro ? findFirstRecordDate(database) : undefined;
  const range = getPeriodRange(period, useToday(), firstDate);
  const hasSection = sectionIds.length > 0;

  return (
    <Screen
      header={<Header title="Reports" />}
      footer={
        <Button
          label={hasSection ? 'Preview report' : 'Choose at least one section'}
          icon={hasSection ? Eye : undefined}
          isDisabled={!hasSection}
          onPress={() => navigation.navigate('ReportPreview', { options: { range, sectionIds } })}
        />
      }
    >
      <ReportHeroCard range={range} />
      <PeriodSelector
        presets={PRESETS}
        period={period}
        range={range}
        firstDate={firstDate}
        freeDayCount={FREE_REPORT_DAY_COUNT}
        onChange={setSelectedPeriod}
      />
      <VisitDetailsCard />
      <SectionHeading>What’s included</SectionHeading>
      <SectionChooser sectionIds={sectionIds} onChange={setSelectedSectionIds} />
      <ListGroup>
        <ListRow
          icon={Download}
          tone="blue"
          title="Export and import"
          description="Your records as files"
          onPress={() => navigation.navigate('ExportData')}
        />
      </ListGroup>
    </Screen>
  );
}
