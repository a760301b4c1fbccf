import type { StaticScreenProps } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/layout/Header';
import { ListScreen } from '@/components/layout/ListScreen';
import { SectionHeading } from '@/components/SectionHeading';
import { isAdviceCurrent } from '@/domain/measurements/adviceWindow';
import type { Measurement, MeasurementKind } from '@/domain/measurements/measurement';
import { useNow } from '@/stores/clock';
import { useServices } from '@/stores/useServices';
import { useSnapshot } from '@/stores/useSnapshot';
import { MEASUREMENT_APPEARANCES } from '@/theme/measurementAppearance';

import { AlcoholAdvice } from './components/AlcoholAdvice';
import { ChartSection } from './components/ChartSection';
import { FlagNotices } from './components/FlagNotices';
import { MeasurementRow } from './components/MeasurementRow';
import { useMeasurementStatus } from './hooks/useMeasurementStatus';
import { MeasurementSheet } from './Measurement.sheet';

const PAGE_SIZE = 50;

const EMPTY_TEXTS: Record<MeasurementKind, string> = {
  weight: 'Weigh yourself at the same time of day to see your trend and your BMI.',
  bp: 'Sit quietly for a few minutes first, then add both numbers from your monitor.',
  glucose: 'Add readings from your meter. A note such as “before breakfast” helps later.',
  alcohol: 'Pick your drinks, and Sorrel works out the units for you.',
  hr: 'Add your resting pulse from a monitor or watch, or count it for a minute.',
};

export function MeasurementScreen({
  route,
}: StaticScreenProps<{ kind: MeasurementKind }>): ReactElement {
  const { kind } = route.params;
  const { label, icon, tone } = MEASUREMENT_APPEARANCES[kind];
  const status = useMeasurementStatus(kind);
  const now = useNow();
  const advisedFlags = status && isAdviceCurrent(status.latest, now) ? status.flags : [];
  const [sheet, setSheet] = useState<{ saved?: Measurement } | null>(null);
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const collection = useSnapshot(useServices().database.measurements[kind]);
  const measurements = useMemo(() => collection.listNewest(rowLimit), [collection, rowLimit]);

  return (
    <>
      <ListScreen
        header={<Header title={label} />}
        footer={
          <Button label={`Add ${label.toLowerCase()}`} icon={Plus} onPress={() => setSheet({})} />
        }
        items={measurements}
        renderRow={(measurement) => (
          <MeasurementRow
            measurement={measurement}
            onPress={() => setSheet({ saved: measurement })}
          />
        )}
        onEndReached={() => setRowLimit(measurements.length + PAGE_SIZE)}
      >
        {status ? (
          <>
            {/* Only advice that can need action at once moves the chart down. */}
            <FlagNotices flags={advisedFlags.filter((flag) => flag.linksToWarningSigns)} />
            <ChartSection status={status} />
            <FlagNotices flags={advisedFlags.filter((flag) => !flag.linksToWarningSigns)} />
          </>
        ) : (
          <EmptyState icon={icon} tone={tone} title="No entries yet" body={EMPTY_TEXTS[kind]} />
        )}
        {kind === 'alcohol' && !status?.flags.length && <AlcoholAdvice />}
        {status && <SectionHeading>Entries</SectionHeading>}
      </ListScreen>
      {sheet && <MeasurementSheet kind={kind} saved={sheet.saved} onClose={() => setSheet(null)} />}
    </>
  );
}
